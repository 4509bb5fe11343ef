import { asLastCase, withDefaultsPinned } from './edits';
import type { UnitSystem } from './settings';
import type { Entry, HandOff, ToolDef, ToolValues } from './toolDef';

/** One value that a hand-off sends. */
export interface Parcel {
  /** The receiver's field or choice. */
  key: string;
  entry: Entry;
  /** As the sender knows it. */
  label: string;
  /** Why it is not simply the number on the sender's screen. */
  remark?: string;
}

/** What one destination in the "Use in…" sheet gets. */
export interface Delivery extends Pick<HandOff, 'kind'> {
  /** The one tool that it fills in and opens, or every tool that takes these values. */
  to: readonly ToolDef[];
  parcels: readonly Parcel[];
  /** Why the receiver could not use it. It is then not sent. */
  fault?: string;
}

export function parcelsFor({ inputs, choices = [] }: ToolDef, { parcels }: Delivery): Parcel[] {
  return parcels.filter(({ key }) => [...inputs, ...choices].some((field) => field.key === key));
}

/** A tool's values after a hand-off. This is the one place where either kind is applied. */
export function receive(
  tool: ToolDef,
  values: ToolValues,
  delivery: Delivery,
  system: UnitSystem,
): ToolValues {
  const sent = Object.fromEntries(parcelsFor(tool, delivery).map(({ key, entry }) => [key, entry]));
  // The gas is the same in either unit system, so it leaves the other fields free to follow that.
  const pins = tool.inputs.some(({ key, defaultUnit, siUnit }) => key in sent && defaultUnit !== siUnit);
  const held = pins ? withDefaultsPinned(tool, values, system) : values;
  if (delivery.kind === 'value') return { ...held, ...sent };

  // A figure that stood in for one of the last case's estimates would be wrong for this one.
  const next: Record<string, Entry> = { ...asLastCase(tool, held) };
  for (const { key, role } of tool.inputs) {
    const entry = next[key];
    if (entry?.value.trim() && role === 'estimate') next[key] = { value: '', unit: entry.unit };
  }
  return { ...next, ...sent };
}
