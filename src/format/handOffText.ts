import { parcelsFor, receive, type Delivery, type Parcel } from '@/domain/delivery';
import type { UnitSystem } from '@/domain/settings';
import type { Entry, Mark, ToolDef, ToolValues } from '@/domain/toolDef';
import { unitDef } from '@/domain/units';
import { withUnit } from './display';
import { groupsOf } from './groups';
import { MARK_NAMES } from './markText';

/** One value in the "Use in…" sheet. */
export interface SentLine {
  text: string;
  details: string[];
}

/** A parcel as one tool gets it. */
interface Arrival extends Parcel {
  tool: ToolDef;
  text: string;
  /** What the operator had there, where that differs. */
  replaces?: string;
}

function printEntry({ inputs, choices = [] }: ToolDef, key: string, { value, unit }: Entry): string {
  const input = inputs.find((field) => field.key === key);
  if (input) return value.trim() && withUnit(value.trim(), unitDef(input.dimension, unit).label);
  return choices.find((choice) => choice.key === key)?.options.find(({ id }) => id === value)?.label ?? '';
}

const MARK_REMARKS: Partial<Record<string, string>> = {
  example: 'Still an example.',
  lastCase: 'From the last case.',
} satisfies Record<Mark, string>;

const namesOf = (tools: readonly ToolDef[]): string => tools.map(({ name }) => name).join(', ');

function lineFor(arrivals: readonly [Arrival, ...Arrival[]], everyTool: number): SentLine[] {
  const typed = groupsOf(arrivals, ({ replaces }) => replaces).filter(([{ replaces }]) => replaces);
  const [first] = arrivals;
  if (first.text === '' && typed.length === 0) return [];
  const toolsOf = (some: readonly Arrival[]): string => namesOf(some.map(({ tool }) => tool));
  const details = [
    ...[first.remark, MARK_REMARKS[first.entry.origin ?? '']].flatMap((remark) => remark ?? []),
    ...(first.text !== '' && arrivals.length < everyTool ? [`For ${toolsOf(arrivals)}.`] : []),
    ...typed.map((where) => `Replaces your ${where[0].replaces} in ${toolsOf(where)}.`),
  ];
  return [{ text: `${first.label}: ${first.text || 'emptied'}`, details }];
}

/** Each value once, however many tools get it, with what is emptied, and then what will be marked. */
export function describeDeliveries(
  deliveries: readonly Delivery[],
  valuesOf: (tool: ToolDef) => ToolValues,
  system: UnitSystem,
): SentLine[] {
  const receivers = deliveries.flatMap((delivery) =>
    delivery.to.map((tool) => {
      const [before, parcels] = [valuesOf(tool), parcelsFor(tool, delivery)];
      const after = receive(tool, before, delivery, system);
      const unsent = tool.inputs.flatMap(({ key, label, called }) => {
        const entry = after[key];
        return entry && !parcels.some((parcel) => parcel.key === key) ? { key, label, called, entry } : [];
      });
      return { tool, before, parcels, unsent };
    }),
  );

  const arrivals = receivers.flatMap(({ tool, before, parcels, unsent }) =>
    [...parcels, ...unsent.filter(({ entry }) => entry.value === '')].map((parcel): Arrival => {
      const held = before[parcel.key];
      const text = printEntry(tool, parcel.key, parcel.entry);
      const own =
        held && (held.origin ?? 'lastCase') === 'lastCase' ? printEntry(tool, parcel.key, held) : '';
      return { ...parcel, tool, text, replaces: own === text ? undefined : own };
    }),
  );
  const marked = receivers.flatMap(({ tool, before, unsent }) => {
    const fields = unsent.filter(({ key, entry }) => entry.origin === 'lastCase' && !before[key]?.origin);
    return fields.length > 0 ? `In ${tool.name}: ${fields.map(({ called }) => called).join(', ')}.` : [];
  });
  return [
    ...groupsOf(arrivals, ({ label, text }) => label + text).flatMap((same) =>
      lineFor(same, receivers.length),
    ),
    ...(marked.length > 0 ? [{ text: `Kept, and marked “${MARK_NAMES.lastCase}”`, details: marked }] : []),
  ];
}
