import { useContext, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { awaitsDigits } from '@/calc/typing/visit';
import type { Entry } from '@/domain/toolDef';
import { MARK_NAMES, type Tag } from '@/format/markText';
import { drawField, useOpenField, type NumberField } from '@/state/openField';
import { GAP } from '@/theme/metrics';
import { PageContext } from '../pageRoom';
import { FieldChip } from './FieldChip';
import { FieldLabel } from './FieldLabel';
import { FieldMessage } from './FieldMessage';
import { NumberBox } from './NumberBox';
import { Readings } from './Readings';

/** Flat, so that a key press redraws only the rows that it changes. */
export interface InputRowProps extends Pick<Entry, 'value' | 'unit'> {
  field: NumberField;
  /** Its place in the order that Next follows. */
  place?: number;
  unitLabel: string;
  error?: string;
  alternatives?: readonly string[];
  flagged?: boolean;
  mark?: Tag;
  picksUnit?: boolean;
}

export function InputRow(props: InputRowProps): ReactElement {
  const { field, place = 0, value, unit, unitLabel, alternatives, flagged, mark, picksUnit } = props;
  const { input } = field;
  const { pageId } = useContext(PageContext);
  const row = useRef<View>(null);
  useEffect(() => drawField(field, { pageId, place, row }), [field, pageId, place]);

  const isOpen = useOpenField((open) => open.field === field);
  const unconverted = useOpenField(({ converted }) =>
    converted?.field === field && converted.to.value === value && converted.to.unit === unit
      ? converted.from.value
      : undefined,
  );
  const error = isOpen && awaitsDigits(value) ? undefined : props.error;
  const hasChip = input.units.length > 1;
  const name = [input.label, unitLabel, mark && MARK_NAMES[mark].toLowerCase(), error, flagged && 'flagged'];

  return (
    <>
      <View ref={row} collapsable={false}>
        <FieldLabel input={input} mark={mark} flagged={flagged && !error} />
        <View style={styles.row}>
          <NumberBox
            field={field}
            text={value}
            name={name.filter(Boolean).join(', ')}
            unitLabel={hasChip ? undefined : unitLabel}
            state={error ? 'invalid' : flagged ? 'flagged' : undefined}
            isFaint={mark !== undefined}
            isOpen={isOpen}
          />
          {hasChip && <FieldChip field={field} unit={unit} unitLabel={unitLabel} picksUnit={picksUnit} />}
        </View>
        {error && (
          <FieldMessage
            testID={`error-${input.key}`}
            text={error}
            aside={alternatives && 'Choose at the top'}
            isError
          />
        )}
      </View>
      {input.hint && <FieldMessage text={input.hint} />}
      {alternatives && <Readings field={field} texts={alternatives} unitLabel={unitLabel} />}
      {unconverted && <Readings field={field} verb="Keep " texts={[unconverted]} unitLabel={unitLabel} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: GAP.tight },
});
