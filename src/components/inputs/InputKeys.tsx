import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InputDef } from '@/domain/toolDef';
import { unitDef } from '@/domain/units';
import { LEAVES_FOCUS } from '@/lib/textField';
import { GAP } from '@/theme/metrics';
import { Icon } from '../Icon';
import { Touch } from '../Touch';
import { PickerSheet } from './PickerSheet';
import { UnitChip } from './UnitChip';

interface Props {
  input: InputDef;
  unit: string;
  unitLabel: string;
  onFlipSign: () => void;
  onNextUnit: () => void;
  /** Given where the chip opens a list, instead of stepping to the next unit. */
  onPickUnit?: (unit: string) => void;
}

/** The ± key and the unit chip beside a field. */
export function InputKeys({
  input,
  unit,
  unitLabel,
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
          toggles
          onPress={onFlipSign}
          {...LEAVES_FOCUS}
        >
          <Icon name="plus-minus-variant" />
        </Touch>
      )}
      {units.length > 1 && (
        <UnitChip
          testID={`unit-${key}`}
          of={label}
          unitLabel={unitLabel}
          unitCount={units.length}
          opensPicker={onPickUnit !== undefined}
          onPress={onPickUnit ? () => setIsPicking(true) : onNextUnit}
        />
      )}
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
}

const styles = StyleSheet.create({ keys: { flexDirection: 'row', flexShrink: 1, gap: GAP.tight } });
