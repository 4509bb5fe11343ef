import { deliveriesFrom, evaluateForm } from '@/calc';
import { TOOLS, type ToolId } from '@/calc/tools';
import { parcelsFor, type Delivery, type Parcel } from '@/domain/delivery';
import { formOf, type Fields } from './run';

export function deliveries(from: ToolId, fields: Fields = {}): Delivery[] {
  const form = formOf(from, fields);
  return deliveriesFrom(form, evaluateForm(form));
}

/** Undefined where "Use in…" does not offer that tool. */
export function parcelsTo(to: ToolId, from: ToolId, fields: Fields = {}): Parcel[] | undefined {
  const delivery = deliveries(from, fields).find(
    (offered) => !offered.fault && offered.to.includes(TOOLS[to]),
  );
  return delivery && parcelsFor(TOOLS[to], delivery);
}

/** What "Use in…" types into another tool. */
export function handedTo(to: ToolId, from: ToolId, fields: Fields = {}): Fields | undefined {
  const entries = parcelsTo(to, from, fields)?.map(({ key, entry: { value, unit } }) => [
    key,
    unit ? [value, unit] : value,
  ]);
  return entries && Object.fromEntries(entries);
}
