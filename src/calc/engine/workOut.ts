import type { Assessment } from '@/domain/findings';
import type { ToolForm } from '@/domain/form';
import type { Values } from '@/domain/plantLimit';
import { likelyRanges, soundOutputs } from './settleOutputs';
import { hasAnswer, workOn, type Worksheet } from './worksheet';

export interface WorkedCase {
  sheet: Worksheet;
  outputs: Assessment['outputs'];
  /** What was given, and the outputs. */
  values: Values;
  /** Outside a range there is no likely range to show, but the nearest one still widens "close to". */
  nearest: Assessment['likely'];
}

/** Runs a tool's computation once, unless the sheet already holds a reason not to. */
export function workOut(form: ToolForm, given: Values, sheet: Worksheet): WorkedCase {
  const work = workOn(sheet, (key) => form.inputs.some((input) => input.key === key));
  const outputs = soundOutputs(form, hasAnswer(sheet) ? form.tool.compute(given, work) : {}, sheet);
  return { sheet, outputs, values: { ...given, ...outputs }, nearest: likelyRanges(sheet.spreads, outputs) };
}
