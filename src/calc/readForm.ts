import { chosenOption, entryOf, isFilled, type ToolForm } from '@/domain/form';
import type { ToolResult } from '@/domain/result';
import type { InputDef, InputRule } from '@/domain/toolDef';
import { unitContext } from '@/domain/units';
import { insideHeightOf } from './estimators/vessel';
import type { Parsed } from './parseNumber';
import { readEntry } from './readEntry';
import { exceeds, fallsShort, sameButForRounding } from './tolerance';

export type FormReading = Pick<ToolResult, 'inputs' | 'fieldErrors' | 'alternatives' | 'total' | 'context'>;

/** The value to use under a rule, or null if it breaks the rule. */
function obeying(value: number, is: InputRule['is'], other: number): number | null {
  if (is === 'below') return fallsShort(value, other) ? value : null;
  if (is === 'above') return exceeds(value, other) ? value : null;
  if (sameButForRounding(value, other)) return other;
  return value > other === (is === 'atLeast') ? value : null;
}

function readInput(input: InputDef, form: ToolForm, { inputs, context }: FormReading): Parsed {
  const read = readEntry(input, entryOf(form, input), context);
  if ('error' in read) return read;
  let { value } = read;
  for (const { is, other, message } of input.rules ?? []) {
    const otherValue = other === 'atmosphere' ? context.atmosphere : inputs[other];
    const obeyed = otherValue === undefined ? value : obeying(value, is, otherValue);
    if (obeyed === null) return { error: message };
    value = obeyed;
  }
  return { value };
}

/** Reads a tool's fields in order, so that each rule can look at the fields before it. */
export function readForm(form: ToolForm): FormReading {
  const context = unitContext(form.settings.atmPressureKpa);
  const reading: FormReading = { inputs: {}, fieldErrors: {}, alternatives: {}, total: null, context };

  for (const choice of form.tool.choices ?? []) {
    if (!chosenOption(choice, form.chosen))
      reading.fieldErrors[choice.key] = 'Choose one of the listed options.';
  }
  for (const input of form.inputs) {
    if (input.share) reading.total ??= 0;
    if (input.withinSpan) context.span = insideHeightOf(form.chosen, reading.inputs);
    if (!input.required && !isFilled(form, input.key)) continue;
    if (input.replacedBy && isFilled(form, input.replacedBy)) continue;

    const read = readInput(input, form, reading);
    if ('error' in read) {
      reading.fieldErrors[input.key] = read.error;
      if (read.alternatives) reading.alternatives[input.key] = read.alternatives;
    } else {
      reading.inputs[input.key] = read.value;
      if (input.share) reading.total = (reading.total ?? 0) + read.value;
    }
  }
  return reading;
}

export function totalsOneHundred(total: number): boolean {
  return !fallsShort(total, 99.9) && !exceeds(total, 100.1);
}
