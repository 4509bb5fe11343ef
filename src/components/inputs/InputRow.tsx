import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { flipSign, stepUnit } from '@/calc';
import type { Entry, InputDef, ToolValues } from '@/domain/tools/types';
import { unitDef, type UnitContext } from '@/domain/units';
import { withUnit } from '@/format/display';
import { GAP } from '@/theme/metrics';
import { ActionButton, ButtonRow } from '../ActionButton';
import { Icon } from '../Icon';
import { Touch } from '../Touch';
import { FieldMessage } from './FieldMessage';
import { NumberBox } from './NumberBox';
import { PickerSheet } from './PickerSheet';
import { UnitChip } from './UnitChip';
import type { FieldFocus } from './useFieldFocus';

/** Flat, so that a key press redraws only the rows that it changes. */
interface Props extends Entry, UnitContext {
  input: InputDef;
  error?: string;
  alternatives?: readonly string[];
  flagged?: boolean;
  onEdit: (edits: ToolValues) => void;
  focus?: FieldFocus;
  /** The chip opens a list, and picking from it keeps the number as typed. */
  picksUnit?: boolean;
}

export const InputRow = memo(function InputRow(props: Props): ReactElement {
  const { input, value, unit, atmosphere, span, error, alternatives, flagged, onEdit, focus, picksUnit } =
    props;
  const { key, label, dimension, units } = input;
  const unitLabel = unitDef(dimension, unit).label;
  const lastTyped = useRef<Entry>(undefined);
  const [isPicking, setIsPicking] = useState(false);

  const setText = (text: string): void => {
    lastTyped.current = undefined;
    onEdit({ [key]: { value: text, unit } });
  };
  const nextUnit = (): void => {
    const step = stepUnit(input, { value, unit }, lastTyped.current, { atmosphere, span });
    lastTyped.current = step.typed;
    onEdit({ [key]: step.entry });
  };

  return (
    <View style={styles.stack}>
      <View style={styles.row}>
        <NumberBox
          ref={(field) => focus?.attach(key, field)}
          input={input}
          text={value}
          unitLabel={unitLabel}
          error={error}
          flagged={flagged}
          onChangeText={setText}
          onFocus={() => focus?.focused(key)}
        />
        {units.length > 1 && (
          <View style={styles.keys}>
            {input.signed && (
              <Touch
                testID={`sign-${key}`}
                aria-label={`Plus or minus: ${label}`}
                surface="tonal"
                onPress={() => setText(flipSign(value))}
              >
                <Icon name="plus-minus-variant" />
              </Touch>
            )}
            <UnitChip
              testID={`unit-${key}`}
              of={label}
              unitLabel={unitLabel}
              opensPicker={picksUnit}
              onPress={picksUnit ? () => setIsPicking(true) : nextUnit}
            />
          </View>
        )}
      </View>
      {error && <FieldMessage testID={`error-${key}`} text={error} isError />}
      {alternatives && (
        <ButtonRow>
          {alternatives.map((text) => (
            <ActionButton
              key={text}
              label={withUnit(text, unitLabel)}
              surface="tonal"
              onPress={() => setText(text)}
            />
          ))}
        </ButtonRow>
      )}
      {input.hint && <FieldMessage text={input.hint} />}
      {isPicking && (
        <PickerSheet
          label="Unit"
          options={units.map((id) => ({ id, label: unitDef(dimension, id).label }))}
          selected={unit}
          onSelect={(id) => onEdit({ [key]: { value, unit: id } })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  stack: { gap: GAP.hair },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: GAP.tight },
  keys: { flexDirection: 'row', flexShrink: 1, gap: GAP.tight },
});
