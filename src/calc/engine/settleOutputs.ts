import { RANKINE_OFFSET } from '@/domain/constants';
import type { Assessment, Spread } from '@/domain/findings';
import { isFilled, type ToolForm } from '@/domain/form';
import { likelyRange } from '@/domain/likelyFit';
import { LIKELY_FITS } from '@/domain/studies';
import type { OutputDef } from '@/domain/toolDef';
import { hasAnswer, type Worksheet } from './worksheet';

type Outputs = Assessment['outputs'];

const CANNOT_COMPUTE = 'Cannot compute with these inputs.';

function isPossible(value: number, { dimension, anySign }: OutputDef): boolean {
  const least = anySign ? -Infinity : dimension === 'temperature' ? -RANKINE_OFFSET : 0;
  return Number.isFinite(value) && value >= least;
}

/** Withholds every number that the sheet has said is nonsense, or that is not physically possible. */
export function soundOutputs(form: ToolForm, raw: Readonly<Outputs>, sheet: Worksheet): Outputs {
  const kept = form.outputs.filter(({ standsAlone }) => hasAnswer(sheet) || standsAlone);
  const isSound = kept.every((output) => isPossible(raw[output.key] ?? 0, output));
  if (!isSound && hasAnswer(sheet)) {
    sheet.refusal = CANNOT_COMPUTE;
    sheet.outside = sheet.outside.filter(({ range }) => !(range.key in raw));
  }

  const outputs: Outputs = {};
  for (const { key } of form.outputs) outputs[key] = null;
  if (isSound) for (const { key } of kept) outputs[key] = raw[key] ?? null;
  return outputs;
}

/** With no answer, the rows stay as dashes, so that the result does not jump about while a number is typed. */
export function shownRows(form: ToolForm, outputs: Outputs, sheet: Worksheet): OutputDef[] {
  const filled = (key: string): boolean => isFilled(form, key);
  const rows = form.outputs
    .filter(({ unlisted }) => !unlisted)
    .filter(({ onlyWith = [], onlyWithout = [] }) => onlyWith.every(filled) && !onlyWithout.some(filled))
    .filter(({ key, hiddenAtZero }) =>
      hiddenAtZero ? outputs[key] : outputs[key] !== null || !hasAnswer(sheet),
    )
    .map((row) => ({ ...row, label: sheet.labels[row.key] ?? row.label }));
  return [
    ...rows.filter(({ key }) => key === sheet.headline),
    ...rows.filter(({ key }) => key !== sheet.headline),
  ];
}

export function likelyRanges(spreads: readonly Spread[], outputs: Outputs): Assessment['likely'] {
  const likely: Assessment['likely'] = {};
  for (const { output, fit, at, withError } of spreads) {
    const estimate = outputs[output] ?? null;
    if (estimate !== null) likely[output] = likelyRange(LIKELY_FITS[fit], at, estimate, withError);
  }
  return likely;
}
