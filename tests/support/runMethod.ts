import type { Checked } from '@/calc/readEntry';
import { blankWorksheet, workOn } from '@/calc/worksheet';
import type { Method } from '@/domain/methodDef';

/** One method on its own: what it returns, and the keys of the values outside its ranges. */
export function runMethod<Args, Out, Checked extends string>(
  method: Method<Args, Out, Checked>,
  args: Args,
): { out: Out; outside: string[] } {
  const sheet = blankWorksheet();
  const out = workOn(sheet, () => false).applyFor('', method, args);
  return { out, outside: sheet.outside.map(({ range }) => range.key) };
}
