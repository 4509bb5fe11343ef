import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InputDef } from '@/domain/toolDef';
import { unitDef } from '@/domain/units';
import { GAP } from '@/theme/metrics';
import { Icon } from '../Icon';
import { Touch } from '../Touch';
import { PickerSheet } from './PickerSheet';
import { UnitChip } from './UnitChip';

interface Props {
  input: InputDef;
  unit: string;
  onFlipSign: () => void;
  onNextUnit: () => void;
  /** Given where the chip opens a list, instead of stepping to the next unit. */
  onPickUnit?: (unit: string) => void;
}

/** The ± key and the unit chip beside a field. */
export const InputKeys = memo(function InputKeys({
  input,
  unit,
  onFlipSign,
  onNextUnit,
  onPickUnit,
}: Props): ReactElement {
  const { key, label, dimension, units, signed } = input;
  const [isPicking, setIsPicking] = useState(false);
  return (
    <View style={styles.keys}>
      {signed && (
        <Touch
          testID={`sign-${key}`}
          aria-label={`Plus or minus: ${label}`}
          surface="tonal"
          onPress={onFlipSign}
        >
          <Icon name="plus-minus-variant" />
        </Touch>
      )}
      <UnitChip
        testID={`unit-${key}`}
        of={label}
        unitLabel={unitDef(dimension, unit).label}
        opensPicker={onPickUnit !== undefined}
        onPress={onPickUnit ? () => setIsPicking(true) : onNextUnit}
      />
      {isPicking && onPickUnit && (
        <PickerSheet
          label="Unit"
          options={units.map((id) => ({ id, label: unitDef(dimension, id).label }))}
          selected={unit}
          onSelect={onPickUnit}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ keys: { flexDirection: 'row', flexShrink: 1, gap: GAP.tight } });
