import type { Assessment } from '@/domain/findings';
import { isFilled, type ToolForm } from '@/domain/form';
import type { MethodDef } from '@/domain/methodDef';
import { ATMOSPHERE_KPA } from '@/domain/settings';
import { hasDescribedTwin } from '@/domain/studies';
import type { Values } from '@/domain/toolDef';
import { checkLimits } from './checkLimits';
import { distinct } from './checkRanges';
import { readForm, totalsOneHundred, type FormReading } from './readForm';
import { likelyRanges, shownRows, soundOutputs } from './settleOutputs';
import { blankWorksheet, hasAnswer, workOn, type Worksheet } from './worksheet';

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
  const work = workOn(sheet, (key) => form.inputs.some((input) => input.key === key));
  const outputs = soundOutputs(form, hasAnswer(sheet) ? tool.compute(given, work) : {}, sheet);
  const isAnswered = hasAnswer(sheet);

  const filled = (key: string): boolean => isFilled(form, key);
  const methods = namedMethods(tool.methods(chosen, filled), sheet);
  const constraints = [
    ...methods.flatMap((method) => method.constraints),
    ...(tool.constraints?.(chosen, filled) ?? []),
  ];
  const findings = methods.flatMap((method) => sheet.outside.filter((found) => found.method === method));
  const rows = shownRows(form, outputs, sheet);
  const unchecked = (tool.limits ?? []).filter(({ name, input }) => name && !filled(input));

  const outside = distinct(findings.filter(({ outputKey }) => !outputKey));
  const asides = isAnswered ? distinct([...outside, ...findings]).slice(outside.length) : [];
  // Outside a range there is no likely range to show, but the nearest one still widens "close to".
  const nearest = likelyRanges(sheet.spreads, outputs);
  const shown = Object.entries(nearest).filter(
    ([key]) => outside.length === 0 && !asides.some(({ outputKey }) => outputKey === key),
  );

  const rules = isAnswered ? (tool.limits ?? []) : [];
  const notes = isAnswered ? [...sheet.notes, ...unchecked.map(({ name }) => `${name}: not checked.`)] : [];

  return {
    ...checkLimits(rules, { ...given, ...outputs }, nearest, rows[0]?.key),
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
