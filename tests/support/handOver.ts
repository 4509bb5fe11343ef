import { deliveriesFrom, evaluateForm, type Delivery } from '@/calc';
import type { ToolId } from '@/calc/tools';
import { formOf, type Fields } from './run';

export function deliveries(from: ToolId, fields: Fields = {}): Delivery[] {
  const form = formOf(from, fields);
  return deliveriesFrom(form, evaluateForm(form));
}

/** What "Use in…" types into another tool. */
export function handedTo(to: ToolId, from: ToolId, fields: Fields = {}): Fields | undefined {
  const delivery = deliveries(from, fields).find((offered) => offered.to.some(({ id }) => id === to));
  if (!delivery) return undefined;
  return Object.fromEntries(
    Object.entries(delivery.edits).map(([key, { value, unit }]) => [key, unit ? [value, unit] : value]),
  );
}
