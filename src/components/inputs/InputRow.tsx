import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { isMinus } from '@/calc/typing/parseNumber';
import type { Mark } from '@/domain/toolDef';
import { GAP } from '@/theme/metrics';
import { FieldMessage } from './FieldMessage';
import { InputKeys } from './InputKeys';
import { NumberBox } from './NumberBox';
import { Readings } from './Readings';
import { useEntryKeys, type EditedEntry } from './useEntryKeys';
import type { FieldFocus } from './useFieldFocus';

/** Flat, so that a key press redraws only the rows that it changes. */
export interface InputRowProps extends EditedEntry {
  unitLabel: string;
  error?: string;
  alternatives?: readonly string[];
  flagged?: boolean;
  mark?: Mark;
  focus?: FieldFocus;
  /** The chip opens a list, and picking from it keeps the number as typed. */
  picksUnit?: boolean;
  /** For a screen with no result bar: the decimal pad of iOS has no Done of its own. */
  hasDoneKey?: boolean;
}

export function InputRow(props: InputRowProps): ReactElement {
  const { input, value, unit, unitLabel, alternatives, flagged, mark, focus, picksUnit, hasDoneKey } = props;
  const field = useRef<TextInput>(null);
  const { visit, unconverted, box, sign, nextUnit, pickUnit, pickReading } = useEntryKeys(props, field);
  // A lone minus is waiting for its digits.
  const error = visit && isMinus(value) ? undefined : props.error;

  useEffect(() => {
    focus?.attach(input.key, field.current);
    return () => focus?.attach(input.key, null);
  }, [focus, input.key]);

  return (
    <View style={styles.stack}>
      <View style={styles.row}>
        <NumberBox
          field={field}
          input={input}
          text={value}
          unitLabel={unitLabel}
          error={error}
          flagged={flagged}
          hasDoneKey={hasDoneKey}
          mark={mark}
          visit={visit}
          keys={box}
          onFocus={() => focus?.focused(input.key)}
        />
        {(input.signed || input.units.length > 1) && (
          <InputKeys
            input={input}
            unit={unit}
            unitLabel={unitLabel}
            onFlipSign={sign}
            onNextUnit={nextUnit}
            onPickUnit={picksUnit ? pickUnit : undefined}
          />
        )}
      </View>
      {error && (
        <FieldMessage
          testID={`error-${input.key}`}
          text={error}
          aside={alternatives && 'Choose at the top'}
          isError
        />
      )}
      {alternatives && (
        <Readings label={input.label} texts={alternatives} unitLabel={unitLabel} onPick={pickReading} />
      )}
      {unconverted && (
        <Readings
          label={input.label}
          verb="Keep "
          texts={[unconverted]}
          unitLabel={unitLabel}
          onPick={pickReading}
        />
      )}
      {input.hint && <FieldMessage text={input.hint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GAP.hair },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: GAP.tight },
});
