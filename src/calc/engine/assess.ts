import type { Assessment } from '@/domain/findings';
import { isFilled, type ToolForm } from '@/domain/form';
import type { MethodDef } from '@/domain/methodDef';
import type { Values } from '@/domain/plantLimit';
import { ATMOSPHERE_KPA } from '@/domain/settings';
import { hasDescribedTwin } from '@/domain/studies';
import { checkLimits } from './checkLimits';
import { distinct } from './checkRanges';
import { findRemedy } from './findRemedy';
import { readForm, totalsOneHundred, type FormReading } from './readForm';
import { shownRows } from './settleOutputs';
import { workOut } from './workOut';
import { blankWorksheet, hasAnswer, type Worksheet } from './worksheet';

/** Why the formula must not run, other than a field at fault. */
function obstacle({ settings }: ToolForm, reading: FormReading): string | undefined {
  const { min, max } = ATMOSPHERE_KPA;
  if (!(settings.atmPressureKpa >= min && settings.atmPressureKpa <= max)) {
    return `The local atmospheric pressure in Settings must be ${min} to ${max} kPa.`;
  }
  const isShort = reading.total !== null && !totalsOneHundred(reading.total);
  return isShort && Object.keys(reading.faults).length === 0 ? 'Total must be 100 %' : undefined;
}

function givenTo(form: ToolForm, { inputs, context }: FormReading): Values {
  const given: Record<string, Values[string]> = { atmosphere: context.atmosphere, ...form.chosen };
  for (const { key } of form.inputs) given[key] = inputs[key] ?? null;
  return given;
}

/** The main one first. */
function namedMethods(
  expected: readonly MethodDef[],
  { ran, main = expected[0] }: Worksheet,
): readonly MethodDef[] {
  if (ran.size === 0) return expected;
  return [...new Set(main && ran.has(main) ? [main, ...ran] : ran)];
}

/** Works out a tool's result, in numbers. */
export function assess(form: ToolForm): Assessment {
  const { tool, chosen } = form;
  const reading = readForm(form);
  const sheet = blankWorksheet(reading.faults, obstacle(form, reading));

  const given = givenTo(form, reading);
  const worked = workOut(form, given, sheet);
  const { outputs, values, nearest } = worked;
  const isAnswered = hasAnswer(sheet);

  const setting = tool.remedy && findRemedy(form, tool.remedy, given, worked);
  if (tool.remedy && setting !== undefined) {
    outputs[tool.remedy.output] = setting;
    const note = tool.remedy.note(values, setting !== null);
    if (note) sheet.notes.push(note);
  }

  const filled = (key: string): boolean => isFilled(form, key);
  const methods = namedMethods(tool.methods(chosen, filled), sheet);
  const constraints = [
    ...methods.flatMap((method) => method.constraints),
    ...(tool.constraints?.(chosen, filled) ?? []),
  ];
  const findings = methods.flatMap((method) => sheet.outside.filter((found) => found.method === method));
  const rows = shownRows(form, outputs, sheet);

  const outside = distinct(findings.filter(({ outputKey }) => !outputKey));
  const asides = isAnswered ? distinct([...outside, ...findings]).slice(outside.length) : [];
  const showsRange = (key: string): boolean => rows.some((row) => row.key === key && !row.safeSide);
  const shown = Object.entries(nearest).filter(
    ([key]) => outside.length === 0 && showsRange(key) && !asides.some(({ outputKey }) => outputKey === key),
  );

  const rules = isAnswered ? (tool.limits ?? []) : [];
  const { limits, marks } = checkLimits(rules, values, nearest, rows[0]?.key);
  const unchecked = rules.filter(
    ({ name, input }) => name && !filled(input) && !limits.some(({ rule }) => rule.input === input),
  );
  const notes = isAnswered ? [...sheet.notes, ...unchecked.map(({ name }) => `${name}: not checked.`)] : [];

  return {
    limits,
    marks,
    outputs,
    rows,
    likely: Object.fromEntries(shown),
    nearestLikely: nearest,
    isForSweetGas: sheet.spreads.some(({ fit }) => hasDescribedTwin(fit)),
    spreads: sheet.spreads,
    runs: sheet.runs,
    methods: tool.picksMethod && sheet.ran.size === 0 ? [] : methods,
    constraints: [...new Set(constraints)],
    notes: notes.map((note) => (typeof note === 'string' ? note : note(nearest))),
    error: sheet.refusal ?? null,
    handOffWarning: sheet.handOffWarning,
    outside,
    asides,
    ...reading,
  };
}
