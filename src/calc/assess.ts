import { RANKINE_OFFSET } from '@/domain/constants';
import type { Assessment, RangeFinding, Spread } from '@/domain/findings';
import { isFilled, type ToolForm } from '@/domain/form';
import { likelyRange } from '@/domain/likelyFit';
import type { MethodDef } from '@/domain/methodDef';
import { ATMOSPHERE_KPA } from '@/domain/settings';
import { LIKELY_FITS } from '@/domain/studies';
import type { OutputDef, Values } from '@/domain/toolDef';
import { checkLimits } from './checkLimits';
import { readForm, totalsOneHundred, type FormReading } from './readForm';
import { blankWorksheet, workOn, type Worksheet } from './worksheet';

type Outputs = Assessment['outputs'];

const CANNOT_COMPUTE = 'Cannot compute with these inputs.';

const hasFaults = ({ faults }: Pick<Assessment, 'faults'>): boolean => Object.keys(faults).length > 0;

/** Why the formula must not run, other than a field at fault. */
function obstacle({ settings }: ToolForm, reading: FormReading): string | undefined {
  const { min, max } = ATMOSPHERE_KPA;
  if (!(settings.atmPressureKpa >= min && settings.atmPressureKpa <= max)) {
    return `The local atmospheric pressure in Settings must be ${min} to ${max} kPa.`;
  }
  const isShort = reading.total !== null && !totalsOneHundred(reading.total);
  return isShort && !hasFaults(reading) ? 'Total must be 100 %' : undefined;
}

function givenTo(form: ToolForm, { inputs, context }: FormReading): Values {
  const given: Record<string, Values[string]> = { ...form.chosen, atmosphere: context.atmosphere };
  for (const { key } of form.inputs) given[key] = inputs[key] ?? null;
  return given;
}

function isPossible(value: number, { dimension, anySign }: OutputDef): boolean {
  const least = anySign ? -Infinity : dimension === 'temperature' ? -RANKINE_OFFSET : 0;
  return Number.isFinite(value) && value >= least;
}

/** Withholds every number that the sheet has said is nonsense, or that is not physically possible. */
function soundOutputs(form: ToolForm, raw: Readonly<Outputs>, sheet: Worksheet): Outputs {
  const hasAnswer = sheet.refusal === undefined && !hasFaults(sheet);
  const kept = form.outputs.filter(({ standsAlone }) => hasAnswer || standsAlone);
  const isSound = kept.every((output) => isPossible(raw[output.key] ?? 0, output));
  if (!isSound && hasAnswer) {
    sheet.refusal = CANNOT_COMPUTE;
    sheet.outside = sheet.outside.filter(({ range }) => !(range.key in raw));
  }

  const outputs: Outputs = {};
  for (const { key } of form.outputs) outputs[key] = null;
  if (isSound) for (const { key } of kept) outputs[key] = raw[key] ?? null;
  return outputs;
}

/** The main one first. */
function namedMethods(
  expected: readonly MethodDef[],
  { ran, main = expected[0] }: Worksheet,
): readonly MethodDef[] {
  if (ran.size === 0) return expected;
  return [...new Set(main && ran.has(main) ? [main, ...ran] : ran)];
}

/** One cause raises one flag of each kind, however many methods see it. */
function distinct(findings: readonly RangeFinding[]): RangeFinding[] {
  const causes = findings.map(({ range, side, inputKey }) => {
    const { dimension, label } = range.plain?.as ?? range;
    return [range.kind, side, dimension, dimension === 'unitless' ? label : (inputKey ?? label)].join();
  });
  return findings.filter((_, at) => causes.indexOf(causes[at] ?? '') === at);
}

function likelyRanges(spreads: readonly Spread[], outputs: Outputs): Assessment['likely'] {
  const likely: Assessment['likely'] = {};
  for (const { output, fit, at, withError } of spreads) {
    const estimate = outputs[output] ?? null;
    if (estimate !== null) likely[output] = likelyRange(LIKELY_FITS[fit], at, estimate, withError);
  }
  return likely;
}

/** Works out a tool's result, in numbers. */
export function assess(form: ToolForm): Assessment {
  const { tool, chosen } = form;
  const reading = readForm(form);
  const sheet = { ...blankWorksheet(), faults: reading.faults, refusal: obstacle(form, reading) };
  const canRun = sheet.refusal === undefined && !hasFaults(sheet);

  const given = givenTo(form, reading);
  const work = workOn(sheet, (key) => form.inputs.some((input) => input.key === key));
  const outputs = soundOutputs(form, canRun ? tool.compute(given, work) : {}, sheet);
  const hasAnswer = sheet.refusal === undefined && !hasFaults(sheet);

  const filled = (key: string): boolean => isFilled(form, key);
  const methods = namedMethods(tool.methods(chosen, filled), sheet);
  const constraints = [
    ...methods.flatMap((method) => method.constraints),
    ...(tool.constraints?.(chosen, filled) ?? []),
  ];
  const findings = methods.flatMap((method) => sheet.outside.filter((found) => found.method === method));
  const rows = form.outputs
    .filter(({ onlyWith = [], onlyWithout = [] }) => onlyWith.every(filled) && !onlyWithout.some(filled))
    .filter(({ key, hiddenAtZero }) => (hiddenAtZero ? outputs[key] : !hasAnswer || outputs[key] !== null))
    .map((row) => (row.key in sheet.labels ? { ...row, label: sheet.labels[row.key] ?? row.label } : row));
  const unchecked = (tool.limits ?? []).filter(({ name, input }) => name && !filled(input));

  const outside = distinct(findings.filter(({ outputKey }) => !outputKey));
  const asides = hasAnswer ? distinct(findings.filter(({ outputKey }) => outputKey)) : [];
  // Outside a range there is no likely range to show, but the nearest one still widens "close to".
  const nearest = likelyRanges(sheet.spreads, outputs);
  const shown = Object.entries(nearest).filter(
    ([key]) => outside.length === 0 && !asides.some(({ outputKey }) => outputKey === key),
  );

  return {
    ...reading,
    ...checkLimits(hasAnswer ? (tool.limits ?? []) : [], { ...given, ...outputs }, nearest, rows[0]?.key),
    outputs,
    rows,
    likely: Object.fromEntries(shown),
    spreads: sheet.spreads,
    methods,
    constraints: [...new Set(constraints)],
    notes: hasAnswer ? [...sheet.notes, ...unchecked.map(({ name }) => `${name}: not checked.`)] : [],
    error: sheet.refusal ?? null,
    handOffWarning: sheet.handOffWarning,
    outside,
    asides,
  };
}
