import { entryOf } from '@/domain/form';
import type { InputDef } from '@/domain/toolDef';
import type { OpenTool } from '@/state/openTool';
import type { InputRowProps } from './InputRow';

/** What an input row needs from an open tool. */
export function inputRowProps({ form, result, edit }: OpenTool, input: InputDef): InputRowProps {
  const { value, unit } = entryOf(form, input);
  return {
    input,
    value,
    unit,
    atmosphere: result.context.atmosphere,
    span: input.withinSpan ? result.context.span : undefined,
    error: result.fieldErrors[input.key],
    alternatives: result.alternatives[input.key],
    flagged: result.flags.some(({ inputKey }) => inputKey === input.key),
    onEdit: edit,
  };
}
