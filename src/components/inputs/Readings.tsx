import { useContext, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { withUnit } from '@/format/display';
import { openField, replaceText, useOpenField, type NumberField } from '@/state/openField';
import { GAP } from '@/theme/metrics';
import { AppText } from '../AppText';
import { OverTitle } from '../OverTitle';
import { PageContext } from '../pageRoom';
import { Touch } from '../Touch';

/** What the operator may have meant by a field's number. */
interface PossibleReadings {
  field: NumberField;
  verb?: string;
  texts: readonly string[];
  unitLabel: string;
}

/** Newest last. */
const useReadings = create<readonly (PossibleReadings & { pageId: string })[]>(() => []);

/** Offers them for as long as it is rendered. */
export function Readings(readings: PossibleReadings): null {
  const { pageId } = useContext(PageContext);
  useEffect(() => {
    const offered = { ...readings, pageId };
    useReadings.setState((all) => [...all, offered], true);
    return () => useReadings.setState((all) => all.filter((other) => other !== offered), true);
  }, [readings, pageId]);
  return null;
}

function pick(field: NumberField, text: string): void {
  replaceText(field, text);
  if (useOpenField.getState().field === field) openField(field);
}

/** Shows a page's newest readings over its title. Under their field they would land where the next field was. */
export function ReadingsHost({ isOverHeader }: { isOverHeader: boolean }): ReactElement | null {
  const { pageId } = useContext(PageContext);
  const newest = useReadings((all) => all.filter((readings) => readings.pageId === pageId).pop());
  if (!newest) return null;
  const { field, verb = '', texts, unitLabel } = newest;
  return (
    <OverTitle isOverHeader={isOverHeader} takesRoom>
      <View role="group" aria-label={field.input.label} style={styles.row}>
        {texts.map((text) => (
          <Touch
            key={text}
            aria-label={verb + withUnit(text.trim(), unitLabel)}
            surface="solid"
            style={styles.button}
            servesField
            onPress={() => pick(field, text)}
          >
            <AppText type="compactStrong" tone="onBrand" style={styles.text}>
              {verb + withUnit(text.trim(), unitLabel)}
            </AppText>
            <AppText type="compact" tone="onBrand" style={styles.text}>
              {field.input.called}
            </AppText>
          </Touch>
        ))}
      </View>
    </OverTitle>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP.tight },
  button: { flex: 1, flexDirection: 'column', gap: 0, paddingHorizontal: GAP.hair },
  text: { textAlign: 'center' },
});
