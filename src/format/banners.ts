import type { FlagKind, ResultFlag } from '@/domain/result';

const MOST_BANNERS = 3;

export interface Banner {
  kind: FlagKind;
  heading: string;
  lines: string[];
}

/** The most serious kind leads. Lines that mean the same say so once, after the last of them. */
function rangeBanner(flags: readonly ResultFlag[]): Banner[] {
  const ranked = ['published', 'checked'].flatMap((kind) => flags.filter((flag) => flag.kind === kind));
  const lines = ranked.map(({ finding, meaning, message }, at) =>
    ranked[at + 1]?.meaning === meaning ? finding : message,
  );
  return ranked.slice(0, 1).map(({ kind, heading }) => ({ kind, heading, lines }));
}

/** A banner for each plant limit, then one for all the ranges. Limits that find no room join the last one that did. */
export function bannersOf(flags: readonly ResultFlag[]): Banner[] {
  const ranges = rangeBanner(flags);
  const limits: Banner[] = [];
  for (const { kind, heading, message } of flags) {
    if (kind !== 'limit') continue;
    if (limits.length + ranges.length < MOST_BANNERS) limits.push({ kind, heading, lines: [message] });
    else limits[limits.length - 1]?.lines.push(`${heading}: ${message}`);
  }
  return [...limits, ...ranges];
}
