import type { ReactElement } from 'react';
import { entryOf, markOf } from '@/domain/form';
import { isInputFlagged } from '@/domain/result';
import { fieldUnitLabel } from '@/domain/units';
import { editInputs } from '@/state/inputs';
import { currentResult, useToolResult, useTool } from '@/state/toolResult';
import { InputRow, type InputRowProps } from './InputRow';

type Props = Pick<InputRowProps, 'input' | 'focus' | 'picksUnit' | 'hasDoneKey'>;

/** One field of the open tool. A key press in another field leaves it alone. */
export function ToolInput({ input, ...rest }: Props): ReactElement {
  const tool = useTool();
  const field = useToolResult(({ form, result }) => {
    const { value, unit } = entryOf(form, input);
    return {
      value,
      unit,
      unitLabel: fieldUnitLabel(input.dimension, unit, result.context),
      error: result.fieldErrors[input.key],
      alternatives: result.alternatives[input.key],
      mark: markOf(form, input),
      flagged: isInputFlagged(result, input.key),
    };
  });
  return (
    <InputRow
      input={input}
      {...field}
      {...rest}
      onEdit={(edits) => editInputs(tool, edits)}
      getContext={() => currentResult(tool).result.context}
    />
  );
}
