import { useState, type ReactElement } from 'react';
import { entryIn, entryOf, isUnused, markOf } from '@/domain/form';
import { isInputFlagged } from '@/domain/result';
import type { InputDef, ToolDef } from '@/domain/toolDef';
import { fieldUnitLabel } from '@/domain/units';
import { editInputs, valuesOf } from '@/state/inputs';
import type { NumberField } from '@/state/openField';
import { currentSettings } from '@/state/settings';
import { currentResult, useTool, useToolResult } from '@/state/toolResult';
import { InputRow, type InputRowProps } from './InputRow';

function fieldOf(tool: ToolDef, input: InputDef): NumberField {
  return {
    input,
    entry: () => entryIn(valuesOf(tool), input, currentSettings().unitSystem),
    edit: (entry) => editInputs(tool, { [input.key]: entry }),
    context: () => currentResult(tool).result.context,
  };
}

type Props = Pick<InputRowProps, 'place' | 'picksUnit'> & { input: InputDef };

/** One field of the open tool, keyed by its input. A key press in another field leaves it alone. */
export function ToolInput({ input, ...rest }: Props): ReactElement {
  const tool = useTool();
  const [field] = useState(() => fieldOf(tool, input));
  const shown = useToolResult(({ form, result }) => {
    const { value, unit } = entryOf(form, input);
    return {
      value,
      unit,
      unitLabel: fieldUnitLabel(input.dimension, unit, result.context),
      error: result.fieldErrors[input.key],
      alternatives: result.alternatives[input.key],
      mark: isUnused(form, input) ? ('unused' as const) : markOf(form, input),
      flagged: isInputFlagged(result, input.key),
    };
  });
  return <InputRow field={field} {...shown} {...rest} />;
}
