import { deliveriesFrom, evaluateForm } from '@/calc';
import { TOOLS, type ToolId } from '@/calc/tools';
import { parcelsFor, receive, type Delivery } from '@/domain/delivery';
import { applyEdits } from '@/domain/edits';
import { buildForm } from '@/domain/form';
import { INITIAL_SETTINGS } from '@/domain/settings';
import type { ToolValues } from '@/domain/toolDef';
import { valuesOf, type Fields } from './run';

export function typeInto(tool: ToolId, values: ToolValues, fields: Fields): ToolValues {
  return applyEdits(TOOLS[tool], values, valuesOf(tool, fields), 'field');
}

/** `held` is what the sender had besides these typed fields. */
export function deliveries(from: ToolId, fields: Fields = {}, held: ToolValues = {}): Delivery[] {
  const form = buildForm(TOOLS[from], { ...held, ...valuesOf(from, fields) }, INITIAL_SETTINGS);
  return deliveriesFrom(form, evaluateForm(form));
}

type Sender = Parameters<typeof deliveries>;

/** Undefined where "Use in…" does not offer that tool. */
export function deliveryTo(to: ToolId, ...sender: Sender): Delivery | undefined {
  return deliveries(...sender).find((offered) => !offered.fault && offered.to.includes(TOOLS[to]));
}

/** The receiver's values afterwards. */
export function sendTo(to: ToolId, values: ToolValues, sender: Sender): ToolValues {
  const delivery = deliveryTo(to, ...sender);
  if (!delivery) throw new Error(`${sender[0]} has nothing to send to ${to}`);
  return receive(TOOLS[to], values, delivery, 'field');
}

/** What "Use in…" types into another tool. */
export function handedTo(to: ToolId, ...sender: Sender): Fields | undefined {
  const delivery = deliveryTo(to, ...sender);
  if (!delivery) return undefined;
  const parcels = parcelsFor(TOOLS[to], delivery);
  return Object.fromEntries(
    parcels.map(({ key, entry: { value, unit } }) => [key, unit ? [value, unit] : value]),
  );
}
