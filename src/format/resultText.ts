import type { Assessment } from '@/domain/findings';
import { entryOf, markedFields, type ToolForm } from '@/domain/form';
import type { ToolResult } from '@/domain/result';
import { engineUnit } from '@/domain/units';
import { inUserUnits, type Display } from './display';
import { describeFault } from './fieldErrorText';
import { limitFlag } from './limitText';
import { asideNote, rangeFlag } from './rangeText';

function fieldMessages(
  faults: Assessment['faults'],
  display: Display,
): Pick<ToolResult, 'fieldErrors' | 'alternatives'> {
  const fieldErrors: ToolResult['fieldErrors'] = {};
  const alternatives: ToolResult['alternatives'] = {};
  for (const [key, fault] of Object.entries(faults)) {
    const input = display.inputs.find((shown) => shown.key === key);
    const unit = input ? entryOf(display, input).unit : '';
    const message = describeFault(fault, input?.dimension ?? 'unitless', unit, display.context);
    fieldErrors[key] = inUserUnits(message.error, display);
    if (message.alternatives) alternatives[key] = message.alternatives;
  }
  return { fieldErrors, alternatives };
}

/** The one step that puts the engine's findings into the user's words and units. */
export function inWords(
  { faults, outside, asides, limits, spreads, runs, ...assessment }: Assessment,
  form: ToolForm,
): ToolResult {
  const { outputs, rows, likely, methods, context } = assessment;
  const display = { context, ...form };
  const localised = (text: string): string => inUserUnits(text, display);
  const rangeFlags = outside.map((found) => rangeFlag(found, assessment.inputs, display));
  const [headline] = rows;
  return {
    ...assessment,
    ...fieldMessages(faults, display),
    value: (headline && outputs[headline.key]) ?? null,
    unit: headline ? engineUnit(headline.dimension) : '',
    examples: markedFields(form, 'example'),
    lastCase: markedFields(form, 'lastCase'),
    methodId: methods[0]?.id ?? null,
    methodIds: methods.map(({ id }) => id),
    flags: [...limits.map((found) => limitFlag(found, { rows, likely, asides }, display)), ...rangeFlags],
    outOfRange: rangeFlags.map(({ key }) => key),
    constraints: assessment.constraints.map(localised),
    notes: [
      ...asides
        .filter(({ outputKey }) => rows.some(({ key }) => key === outputKey))
        .slice(0, 1)
        .map((found) => asideNote(found, rows, display)),
      ...assessment.notes.map(localised),
    ],
  };
}
