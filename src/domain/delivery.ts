import type { Entry, ToolDef, ToolValues } from './toolDef';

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
export interface Delivery {
  /** The one tool that it fills in and opens, or every tool that takes these values. */
  to: readonly ToolDef[];
  parcels: readonly Parcel[];
  /** Why the receiver could not use it. It is then not sent. */
  fault?: string;
}

export function parcelsFor({ inputs, choices = [] }: ToolDef, { parcels }: Delivery): Parcel[] {
  return parcels.filter(({ key }) => [...inputs, ...choices].some((field) => field.key === key));
}

/**
 * The one rule of every hand-off. Whatever an earlier one put there goes, and leaves what it had replaced. The operator's
 * own entries stay, but for the fields that are sent.
 */
export function receive(values: ToolValues, parcels: readonly Parcel[]): ToolValues {
  const next: Record<string, Entry> = {};
  for (const [key, entry] of Object.entries(values)) {
    const own = entry.origin === 'sent' ? entry.replaced : entry;
    if (own) next[key] = own;
  }
  for (const { key, entry } of parcels) {
    const replaced = next[key];
    next[key] = { ...entry, origin: 'sent', ...(replaced && { replaced }) };
  }
  return next;
}
