import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { feelUnitChange } from '@/lib/haptics';
import { GAP } from '@/theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touch, type TouchProps } from '../Touch';

interface Props extends Pick<TouchProps, 'surface' | 'style' | 'servesField'> {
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
  const {
    of,
    unitLabel,
    onPress,
    unitCount,
    opensPicker,
    testID,
    surface = 'tonal',
    style,
    servesField,
  } = props;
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
      // A second tap would undo the first where there are only two units.
      repeats={unitCount > 2 && !opensPicker}
      onPress={press}
      servesField={servesField}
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
