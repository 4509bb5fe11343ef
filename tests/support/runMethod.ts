import { blankWorksheet, workOn } from '@/calc/engine/worksheet';
import type { RangeFinding } from '@/domain/findings';
import type { Blame, Method } from '@/domain/methodDef';

/** One method on its own: what it returns, and the values outside its ranges. */
export function runMethod<Args, Out, Checked extends string>(
  method: Method<Args, Out, Checked>,
  args: Args,
): { out: Out; outside: RangeFinding[]; refusal: string | undefined } {
  const sheet = blankWorksheet();
  const out = workOn(sheet, () => false).apply(method, args, {} as Blame<Checked, string>);
  return { out, outside: sheet.outside, refusal: sheet.refusal };
}
