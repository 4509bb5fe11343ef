import type { ReactElement } from 'react';
import { entryOf } from '@/domain/form';
import type { InputDef } from '@/domain/tools/types';
import { useOpenTool } from '@/state/openTool';
import { InputRow } from './InputRow';
import type { FieldFocus } from './useFieldFocus';

interface Props {
  input: InputDef;
  focus?: FieldFocus;
  picksUnit?: boolean;
}

/** An input row, fed from an open tool. */
export function ToolInputRow({ input, ...rest }: Props): ReactElement {
  const { form, result, edit } = useOpenTool();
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
