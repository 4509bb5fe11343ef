import { parcelsFor, type Delivery, type Parcel } from '@/domain/delivery';
import type { Entry, ToolDef, ToolValues } from '@/domain/toolDef';
import { unitDef } from '@/domain/units';
import { withUnit } from './display';
import { groupsOf } from './groups';

/** One value in the "Use in…" sheet. */
export interface SentLine {
  text: string;
  details: string[];
}

/** A parcel as one tool gets it. */
interface Arrival extends Parcel {
  tool: ToolDef;
  text: string;
  /** What the operator typed there, where that differs. */
  replaces?: string;
}

function printEntry({ inputs, choices = [] }: ToolDef, key: string, { value, unit }: Entry): string {
  const input = inputs.find((field) => field.key === key);
  if (input) return value.trim() && withUnit(value.trim(), unitDef(input.dimension, unit).label);
  return choices.find((choice) => choice.key === key)?.options.find(({ id }) => id === value)?.label ?? '';
}

const namesOf = (tools: readonly ToolDef[]): string => tools.map(({ name }) => name).join(', ');

function lineFor(arrivals: readonly [Arrival, ...Arrival[]], everyTool: number): SentLine[] {
  const typed = groupsOf(arrivals, ({ replaces }) => replaces).filter(([{ replaces }]) => replaces);
  const [first] = arrivals;
  if (first.text === '' && typed.length === 0) return [];
  const toolsOf = (some: readonly Arrival[]): string => namesOf(some.map(({ tool }) => tool));
  const details = [
    ...(first.remark ? [first.remark] : []),
    ...(first.text !== '' && arrivals.length < everyTool ? [`For ${toolsOf(arrivals)}.`] : []),
    ...typed.map((where) => `Replaces your ${where[0].replaces} in ${toolsOf(where)}.`),
  ];
  return [{ text: `${first.label}: ${first.text || 'emptied'}`, details }];
}

/** Each value once, however many tools get it, and then what an earlier hand-off left that these will remove. */
export function describeDeliveries(
  deliveries: readonly Delivery[],
  valuesOf: (tool: ToolDef) => ToolValues,
): SentLine[] {
  const receivers = deliveries.flatMap((delivery) =>
    delivery.to.map((tool) => ({ tool, parcels: parcelsFor(tool, delivery) })),
  );
  const arrivals = receivers.flatMap(({ tool, parcels }) =>
    parcels.map((parcel): Arrival => {
      const held = valuesOf(tool)[parcel.key];
      const text = printEntry(tool, parcel.key, parcel.entry);
      const own = held && !held.origin ? printEntry(tool, parcel.key, held) : '';
      return { ...parcel, tool, text, replaces: own === text ? undefined : own };
    }),
  );
  const lines = groupsOf(arrivals, ({ label, text }) => label + text).flatMap((same) =>
    lineFor(same, receivers.length),
  );

  const cleared = receivers.flatMap(({ tool, parcels }) => {
    const isLeftOver = ([key, { origin, value }]: [string, Entry]): boolean =>
      origin === 'sent' && value !== '' && !parcels.some((parcel) => parcel.key === key);
    return Object.entries(valuesOf(tool)).some(isLeftOver) ? [tool] : [];
  });
  return cleared.length > 0
    ? [...lines, { text: 'Values sent earlier are removed', details: [`From ${namesOf(cleared)}.`] }]
    : lines;
}
