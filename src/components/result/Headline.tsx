import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { printOutput, type OutputText } from '@/format/outputText';
import { keepUnitsWhole } from '@/format/unbroken';
import { useToolResult, type FormAndResult } from '@/state/toolResult';
import { GAP, NARROW_SCREEN } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';
import type { TypeStep } from '@/theme/typography';
import { AppText } from '../AppText';
import { ResultUnit } from './ResultUnit';

const hasChip = ({ output }: OutputText): boolean => output.units.length > 1;

function printHeadline({ outputs: [main] }: FormAndResult): string {
  if (!main) return '';
  return hasChip(main) ? main.text : printOutput(main);
}

/** A long number is set smaller, to stay whole and beside its unit. */
function typeFor({ length }: string, isTight: boolean): TypeStep {
  const longest = isTight ? { result: 4, display: 6 } : { result: 7, display: 10 };
  return length <= longest.result ? 'result' : length <= longest.display ? 'display' : 'title';
}

function Value({ isTight }: { isTight: boolean }): ReactElement {
  const text = useToolResult(printHeadline);
  return (
    <AppText testID="result-value" type={typeFor(text, isTight)} style={styles.value}>
      {text}
    </AppText>
  );
}

function Likely(): ReactElement | null {
  const { likely, scope } = useToolResult(({ outputs: [main] }) => ({
    likely: main?.likely,
    scope: main?.likelyScope,
  }));
  if (!likely) return null;
  return (
    <AppText testID="result-likely" type="row">
      {keepUnitsWhole(likely)}
      {scope && (
        <AppText type="label" tone="inkQuiet">
          {scope}
        </AppText>
      )}
    </AppText>
  );
}

/** The first output, large, with its likely range. */
export function Headline(): ReactElement | null {
  const main = useToolResult(
    ({ outputs: [row] }) =>
      row && {
        label: row.label,
        chip: hasChip(row) && { output: row.output, unit: row.unit, unitLabel: row.unitLabel },
      },
  );
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN * useTextScale();
  if (!main) return null;
  return (
    <View>
      <AppText type="label" tone="inkQuiet">
        {main.label}
      </AppText>
      <View style={styles.row}>
        <Value isTight={isNarrow && !!main.chip} />
        {main.chip && <ResultUnit testID="result-unit" {...main.chip} />}
      </View>
      <Likely />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: GAP.tight,
  },
  value: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
