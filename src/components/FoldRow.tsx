import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touch } from './Touch';

interface Props {
  label: string;
  isOpen: boolean;
  onToggle: () => void;
  testID: string;
}

/** A plain row that shows and hides what follows it. */
export function FoldRow({ label, isOpen, onToggle, testID }: Props): ReactElement {
  return (
    <Touch testID={testID} aria-expanded={isOpen} surface="bare" style={styles.row} onPress={onToggle}>
      <AppText type="strong" tone="brandInk" style={styles.label}>
        {label}
      </AppText>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -GAP.tight },
  label: { flex: 1 },
});
