import { entryOf, type FormFields } from '@/domain/form';
import { unitDef } from '@/domain/units';
import { withUnit } from './display';

/** The fold under the gravity: what is assumed of the gas, or what was entered. */
export function gasSummary(form: FormFields): string {
  const amounts = form.inputs
    .filter(({ inGasFold }) => inGasFold)
    .map((input) => ({ input, ...entryOf(form, input) }));
  if (amounts.every(({ value }) => value.trim() === '')) return 'Assumes typical N2 and CO2, no H2S';
  const parts = amounts.map(({ input: { called, dimension, whenEmpty = '' }, value, unit }) => {
    const label = unitDef(dimension, unit).label.replace(/^\w+%/, '%');
    return `${called} ${value.trim() ? withUnit(value.trim(), label) : whenEmpty.toLowerCase()}`;
  });
  return parts.join(', ');
}
