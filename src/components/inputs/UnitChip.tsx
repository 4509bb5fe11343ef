import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { feelUnitChange } from '@/lib/haptics';
import { GAP } from '@/theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touch } from '../Touch';

interface Props {
  /** What the unit belongs to, for a screen reader. */
  of: string;
  unitLabel: string;
  onPress: () => void;
  /** Opens a list, instead of stepping to the next unit. */
  opensPicker?: boolean;
  testID: string;
}

export function UnitChip({ of, unitLabel, onPress, opensPicker, testID }: Props): ReactElement {
  const press = (): void => {
    feelUnitChange();
    onPress();
  };
  return (
    <Touch
      testID={testID}
      aria-label={`${unitLabel}: change the unit of ${of}`}
      surface="tonal"
      style={styles.chip}
      onPress={press}
    >
      <AppText type="row" tone="brandInk" style={styles.label}>
        {unitLabel}
      </AppText>
      <Icon name={opensPicker ? 'chevron-down' : 'autorenew'} size="small" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  chip: { minWidth: 96, flexShrink: 1, gap: GAP.hair, paddingHorizontal: GAP.tight },
  label: { flexShrink: 1 },
});
