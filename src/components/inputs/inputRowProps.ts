import { entryOf } from '@/domain/form';
import type { InputDef } from '@/domain/toolDef';
import { fieldUnitLabel } from '@/domain/units';
import type { OpenTool } from '@/state/openTool';
import type { InputRowProps } from './InputRow';

/** What an input row needs from an open tool. */
export function inputRowProps({ form, result, edit }: OpenTool, input: InputDef): InputRowProps {
  const { value, unit } = entryOf(form, input);
  return {
    input,
    value,
    unit,
    unitLabel: fieldUnitLabel(input.dimension, unit, result.context),
    getContext: () => result.context,
    error: result.fieldErrors[input.key],
    alternatives: result.alternatives[input.key],
    flagged: result.flags.some(({ inputKey }) => inputKey === input.key),
    onEdit: edit,
  };
}
