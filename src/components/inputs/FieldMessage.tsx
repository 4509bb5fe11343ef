import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '@/theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface Props {
  text: string;
  /** A few quiet words at the end of the line. */
  aside?: string;
  isError?: boolean;
  testID?: string;
}

/** A hint or an error under a field. */
export function FieldMessage({ text, aside, isError, testID }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {isError && <Icon name="alert-circle" tone="faultInk" size="medium" />}
      <AppText
        testID={testID}
        type={isError ? 'strong' : 'label'}
        tone={isError ? 'faultInk' : 'inkQuiet'}
        style={styles.text}
      >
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
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.tight, paddingHorizontal: GAP.tight },
  text: { flex: 1 },
  aside: { maxWidth: '45%' },
});
