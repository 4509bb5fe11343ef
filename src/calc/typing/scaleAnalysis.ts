import { entryOf, type ToolForm } from '@/domain/form';
import type { ToolResult } from '@/domain/result';
import type { ToolValues } from '@/domain/toolDef';
import { toFieldText } from '@/format/number';
import { totalsOneHundred } from '../engine/readForm';
import { exceeds, fallsShort } from '../numeric/tolerance';

const FIGURES = 5;

/** Further from 100, a row is more likely missing or mistyped than the laboratory's total off. */
export function canScale({ inputs }: ToolForm, { total, fieldErrors }: ToolResult): boolean {
  const isRead = !inputs.some(({ key, share }) => share && key in fieldErrors);
  return (
    isRead && total !== null && !totalsOneHundred(total) && !fallsShort(total, 95) && !exceeds(total, 105)
  );
}

/** The filled rows of an analysis, scaled to total 100. A row that was an example still is one. */
export function scaledAnalysis(form: ToolForm, { inputs, total }: ToolResult): ToolValues {
  const entries = form.inputs.flatMap((input) => {
    const percent = input.share ? inputs[input.key] : undefined;
    if (percent === undefined || !total) return [];
    return [[input.key, { ...entryOf(form, input), value: toFieldText((100 * percent) / total, FIGURES) }]];
  });
  return Object.fromEntries(entries);
}
