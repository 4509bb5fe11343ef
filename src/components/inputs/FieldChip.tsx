import { useState, type ReactElement } from 'react';
import { unitDef } from '@/domain/units';
import { guardTaps } from '@/lib/tapGuard';
import { leaveField, openField, stepFieldUnit, useOpenField, type NumberField } from '@/state/openField';
import { PickerSheet } from './PickerSheet';
import { UnitChip } from './UnitChip';

interface Props {
  field: NumberField;
  unit: string;
  unitLabel: string;
  /** It opens a list, and picking from that keeps the number as typed. */
  picksUnit?: boolean;
}

/** The unit chip beside a field. */
export function FieldChip({ field, unit, unitLabel, picksUnit }: Props): ReactElement {
  const { key, label, dimension, units } = field.input;
  const [picking, setPicking] = useState<{ wasOpen: boolean }>();
  const press = (): void => {
    const open = useOpenField.getState().field;
    if (picksUnit) {
      leaveField();
      return setPicking({ wasOpen: open !== undefined });
    }
    stepFieldUnit(field);
    // Opening its field can move the page.
    if (useOpenField.getState().field !== open) guardTaps();
  };
  const pick = (id: string): void => {
    if (id !== unit) field.edit({ value: field.entry().value, unit: id });
    if (picking?.wasOpen) openField(field);
  };
  return (
    <>
      <UnitChip
        testID={`unit-${key}`}
        of={label}
        unitLabel={unitLabel}
        unitCount={units.length}
        opensPicker={picksUnit}
        servesField
        onPress={press}
      />
      {picking && (
        <PickerSheet
          label="Unit"
          options={units.map((id) => ({ id, label: unitDef(dimension, id).label }))}
          selected={unit}
          onSelect={pick}
          onClose={() => setPicking(undefined)}
        />
      )}
    </>
  );
}
