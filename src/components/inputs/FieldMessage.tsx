import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '@/theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface Props {
  text: string;
  /** A few quiet words at the end of an error. */
  aside?: string;
  isError?: boolean;
  testID?: string;
}

/** A hint or an error under a field. An error must fit above the keypad with its field, so it grows less with the text size. */
export function FieldMessage({ text, aside, isError, testID }: Props): ReactElement {
  if (!isError)
    return (
      <AppText testID={testID} type="label" tone="inkQuiet" style={styles.hint}>
        {text}
      </AppText>
    );
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" tone="faultInk" size="medium" />
      <AppText testID={testID} type="compactStrong" tone="faultInk" style={styles.text}>
        {text}
      </AppText>
      {aside && (
        <AppText type="compact" tone="inkQuiet" style={styles.aside}>
          {aside}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -GAP.hair },
  error: { flexDirection: 'row', alignItems: 'center', gap: GAP.tight, marginTop: GAP.hair },
  text: { flex: 1 },
  aside: { maxWidth: '45%' },
});
