import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { feelUnitChange } from '@/lib/haptics';
import { LEAVES_FOCUS } from '@/lib/textField';
import { GAP } from '@/theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touch, type TouchProps } from '../Touch';

interface Props extends Pick<TouchProps, 'surface' | 'style'> {
  /** What the unit belongs to, for a screen reader. */
  of: string;
  unitLabel: string;
  onPress: () => void;
  /** How many units it steps through. */
  unitCount: number;
  /** Opens a list, instead of stepping to the next unit. */
  opensPicker?: boolean;
  testID: string;
}

export function UnitChip(props: Props): ReactElement {
  const { of, unitLabel, onPress, unitCount, opensPicker, testID, surface = 'tonal', style } = props;
  const press = (): void => {
    feelUnitChange();
    onPress();
  };
  return (
    <Touch
      testID={testID}
      aria-label={`${unitLabel}: change the unit of ${of}`}
      surface={surface}
      style={[styles.chip, style]}
      toggles={unitCount === 2 && !opensPicker}
      onPress={press}
      {...LEAVES_FOCUS}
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
