import { RANKINE_OFFSET } from '@/domain/constants';
import { buildForm, chosenOption, isFilled, type ToolForm } from '@/domain/form';
import { METHODS } from '@/domain/methods';
import type { Method } from '@/domain/methods/types';
import type { ToolResult } from '@/domain/result';
import { ATMOSPHERE_KPA, type CalcSettings } from '@/domain/settings';
import { TOOLS, type ToolId } from '@/calc/tools';
import type { ChoiceOption, OutputDef, ToolValues } from '@/domain/toolDef';
import { engineUnit } from '@/domain/units';
import { inUserUnits } from '@/format/display';
import type { Estimate } from './estimate';
import { ESTIMATORS } from './estimators';
import { limitFlags } from './limitFlags';
import { rangeFlags } from './rangeFlags';
import { readForm, totalsOneHundred, type FormReading } from './readForm';

const CANNOT_COMPUTE = 'Cannot compute with these inputs.';

const refuse = (refusal?: string): Estimate => ({ outputs: {}, refusal });

/** Why the formula must not run at all. */
function obstacle({ settings }: ToolForm, { fieldErrors, total }: FormReading): Estimate | undefined {
  const { min, max } = ATMOSPHERE_KPA;
  if (!(settings.atmPressureKpa >= min && settings.atmPressureKpa <= max)) {
    return refuse(`The local atmospheric pressure in Settings must be ${min} to ${max} kPa.`);
  }
  if (Object.keys(fieldErrors).length > 0) return refuse();
  return total === null || totalsOneHundred(total) ? undefined : refuse('Total must be 100 %');
}

function isPossible(value: number, { dimension, digits }: OutputDef): boolean {
  if (!Number.isFinite(value)) return false;
  if (digits === 'six' || dimension === 'temperatureDifference' || dimension === 'jtCoefficient') return true;
  return value >= (dimension === 'temperature' ? -RANKINE_OFFSET : 0);
}

function runFormula(form: ToolForm, { inputs, context }: FormReading): Estimate {
  // The tool's definition is what guarantees the keys that its estimator expects.
  const given = { ...form.chosen, ...inputs, atmosphere: context.atmosphere } as never;
  const estimate = ESTIMATORS[form.tool.id]?.(given) ?? refuse();
  const isSound = form.outputs.every((output) => isPossible(estimate.outputs[output.key] ?? 0, output));
  return isSound ? estimate : { ...estimate, ...refuse(CANNOT_COMPUTE) };
}

/** The main one first. Those known without running the formula stay named while a field is invalid. */
function methodsUsed(form: ToolForm, options: readonly ChoiceOption[], estimate: Estimate): Method[] {
  const ids = [
    estimate.mainMethodId ?? options.find(({ methodId }) => methodId)?.methodId ?? form.tool.methodId,
    ...[form.tool, ...options].map(({ alsoUses }) => alsoUses),
    ...form.inputs.map(({ key, estimatedBy }) => (estimatedBy && !isFilled(form, key) ? estimatedBy : null)),
    estimate.alsoUsed,
  ];
  return ids.flatMap((id) => (id ? METHODS[id] : []));
}

const unique = <T>(items: readonly T[]): T[] => [...new Set(items)];

export function evaluateForm(form: ToolForm): ToolResult {
  const reading = readForm(form);
  const display = { ...form, context: reading.context };
  const blocked = obstacle(form, reading);
  const estimate = blocked ?? runFormula(form, reading);

  const options = (form.tool.choices ?? []).flatMap((choice) => chosenOption(choice, form.chosen) ?? []);
  const methods = methodsUsed(form, options, estimate);

  const readings = { ...reading.inputs, ...reading.context, ...estimate.outputs, ...estimate.derived };
  const outside = blocked ? [] : methods.flatMap((method) => rangeFlags(method, readings, display));
  const crossed = blocked ? [] : limitFlags(form.tool.limits ?? [], readings, display);
  const constraints = [
    ...methods.flatMap((method) => method.constraints),
    ...options.flatMap((option) => option.constraint ?? []),
  ];

  const outputs = Object.fromEntries(form.outputs.map(({ key }) => [key, estimate.outputs[key] ?? null]));
  const methodIds = unique(methods.flatMap(({ id, builtFrom = [] }) => [id, ...builtFrom]));
  const [first] = form.outputs;
  return {
    ...reading,
    value: (first && outputs[first.key]) ?? null,
    unit: first ? engineUnit(first.dimension) : '',
    outputs,
    rows: form.outputs.map((row) => ({ ...row, label: estimate.outputLabels?.[row.key] ?? row.label })),
    likely: {},
    marks: [],
    notes: [],
    methods: methodIds.map((id) => METHODS[id]),
    methodId: methods[0]?.id ?? null,
    methodIds,
    flags: [...crossed, ...outside],
    outOfRange: outside.map(({ key }) => key),
    constraints: unique(constraints).map((text) => inUserUnits(text, display)),
    error: estimate.refusal ?? null,
    fieldErrors: { ...reading.fieldErrors, ...estimate.fieldErrors },
    studyId: estimate.studyId ?? null,
  };
}

/** Works out a tool's result from its fields as typed. A missing key takes its default. It never throws. */
export function evaluateTool(toolId: ToolId, values: ToolValues, settings: CalcSettings): ToolResult {
  return evaluateForm(buildForm(TOOLS[toolId], values, settings));
}
