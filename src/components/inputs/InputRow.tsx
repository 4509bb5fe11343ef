import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { flipSign, stepUnit } from '@/calc';
import type { Entry, InputDef, ToolValues } from '@/domain/toolDef';
import { unitDef, type UnitContext } from '@/domain/units';
import { withUnit } from '@/format/display';
import { GAP } from '@/theme/metrics';
import { ActionButton, ButtonRow } from '../ActionButton';
import { FieldMessage } from './FieldMessage';
import { InputKeys } from './InputKeys';
import { NumberBox } from './NumberBox';
import type { FieldFocus } from './useFieldFocus';

/** Flat, so that a key press redraws only the rows that it changes. */
export interface InputRowProps extends Entry, UnitContext {
  input: InputDef;
  error?: string;
  alternatives?: readonly string[];
  flagged?: boolean;
  onEdit: (edits: ToolValues) => void;
  focus?: FieldFocus;
  /** The chip opens a list, and picking from it keeps the number as typed. */
  picksUnit?: boolean;
}

export const InputRow = memo(function InputRow(props: InputRowProps): ReactElement {
  const { input, value, unit, atmosphere, span, error, alternatives, flagged, onEdit, focus, picksUnit } =
    props;
  const { key, dimension, units } = input;
  const unitLabel = unitDef(dimension, unit).label;
  const lastTyped = useRef<Entry>(undefined);

  const setText = (text: string): void => {
    lastTyped.current = undefined;
    onEdit({ [key]: { value: text, unit } });
  };
  const flip = useLatestCallback(() => setText(flipSign(value)));
  const pickUnit = useLatestCallback((id: string) => onEdit({ [key]: { value, unit: id } }));
  const nextUnit = useLatestCallback(() => {
    const step = stepUnit(input, { value, unit }, lastTyped.current, { atmosphere, span });
    lastTyped.current = step.typed;
    onEdit({ [key]: step.entry });
  });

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
          <InputKeys
            input={input}
            unit={unit}
            onFlipSign={flip}
            onNextUnit={nextUnit}
            onPickUnit={picksUnit ? pickUnit : undefined}
          />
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
    </View>
  );
});

const styles = StyleSheet.create({
  stack: { gap: GAP.hair },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: GAP.tight },
});
