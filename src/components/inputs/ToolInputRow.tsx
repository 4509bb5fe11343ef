import type { ReactElement } from 'react';
import { entryOf } from '@/domain/form';
import type { InputDef } from '@/domain/tools/types';
import type { OpenTool } from '@/state/useTool';
import { InputRow } from './InputRow';
import type { FieldFocus } from './useFieldFocus';

interface Props {
  open: OpenTool;
  input: InputDef;
  focus?: FieldFocus;
  picksUnit?: boolean;
}

/** An input row, fed from an open tool. */
export function ToolInputRow({ open: { form, result, edit }, input, ...rest }: Props): ReactElement {
  return (
    <InputRow
      input={input}
      {...entryOf(form, input)}
      atmosphere={result.context.atmosphere}
      span={input.withinSpan ? result.context.span : undefined}
      error={result.fieldErrors[input.key]}
      alternatives={result.alternatives[input.key]}
      flagged={result.flags.some(({ inputKey }) => inputKey === input.key)}
      onEdit={edit}
      {...rest}
    />
  );
}
