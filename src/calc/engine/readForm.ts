import { chosenOption, entryOf, isFilled, isUnused, type ToolForm } from '@/domain/form';
import type { Assessment } from '@/domain/findings';
import type { InputDef, InputRule } from '@/domain/toolDef';
import { unitContext } from '@/domain/units';
import { checkEntry, type Checked } from '../typing/checkEntry';
import { exceeds, fallsShort, sameButForRounding } from '../numeric/tolerance';

export type FormReading = Pick<Assessment, 'inputs' | 'faults' | 'total' | 'context'>;

/** The value to use under a rule, or null if it breaks the rule. */
function obeying(value: number, is: InputRule['is'], other: number): number | null {
  if (is === 'below') return fallsShort(value, other) ? value : null;
  if (is === 'above') return exceeds(value, other) ? value : null;
  if (sameButForRounding(value, other)) return other;
  return value > other === (is === 'atLeast') ? value : null;
}

function readInput(input: InputDef, form: ToolForm, { inputs, faults, context }: FormReading): Checked {
  const read = checkEntry(input, entryOf(form, input), context);
  if (!('value' in read)) return read;
  let { value } = read;
  for (const { is, other, message, ifOtherIsVacuum } of input.rules ?? []) {
    const otherValue = other === 'atmosphere' ? context.atmosphere : inputs[other];
    const obeyed = otherValue === undefined ? value : obeying(value, is, otherValue);
    if (obeyed !== null) value = obeyed;
    else if (ifOtherIsVacuum && (otherValue ?? NaN) < context.atmosphere)
      faults[other] = { error: ifOtherIsVacuum };
    else return { error: message };
  }
  return { value };
}

/** Reads a tool's fields in order, so that each rule can look at the fields before it. */
export function readForm(form: ToolForm): FormReading {
  const context = unitContext(form.settings.atmPressureKpa);
  const reading: FormReading = { inputs: {}, faults: {}, total: null, context };

  for (const choice of form.choices) {
    if (!chosenOption(choice, form.chosen))
      reading.faults[choice.key] = { error: 'Choose one of the listed options.' };
  }
  for (const input of form.inputs) {
    if (input.share) reading.total ??= 0;
    if (input.withinSpan) Object.assign(context, form.tool.frame?.(form.chosen, reading.inputs));
    if (isUnused(form, input) || (!input.required && !isFilled(form, input.key))) continue;

    const read = readInput(input, form, reading);
    if ('value' in read) {
      reading.inputs[input.key] = read.value;
      if (input.share) reading.total = (reading.total ?? 0) + read.value;
    } else reading.faults[input.key] = read;
  }
  return reading;
}

export function totalsOneHundred(total: number): boolean {
  return !fallsShort(total, 99.9) && !exceeds(total, 100.1);
}
