import { ATMOSPHERE_INPUT } from '@/domain/settings';
import type { Entry } from '@/domain/toolDef';
import { unitContext } from '@/domain/units';
import { checkEntry, parseEntry } from './checkEntry';

/** Edits in a row that build up one text, or that delete it key by key. */
export interface Run {
  isDeleting: boolean;
  /** The kPa in force before the first of them. */
  before: number;
}

/** The run that one more edit belongs to. */
export function runAfter(run: Run | undefined, from: string, to: string, inForce: number): Run {
  const isDeleting = to === from.slice(0, -1);
  const goesOn = run?.isDeleting ? isDeleting : to !== from && to.startsWith(from);
  return run && goesOn ? run : { isDeleting, before: inForce };
}

/** From here up, a number is a barometer's reading in millibars. */
const MILLIBARS = 1000;

/**
 * The atmosphere to keep when its text is refused. After a stray key, that is the last good value: 93 and a stray 5
 * keep 93. But a value that the text only passed through was never meant: 101 on the way to 1013, 10 on the way to
 * 101 in the wrong unit, or 14 while 14.696 is being deleted.
 */
export function lastGood(refused: Entry, run: Run, inForce: number): number {
  const context = unitContext(inForce);
  const parsed = parseEntry(ATMOSPHERE_INPUT, refused);
  const isInOtherUnit =
    ('value' in parsed && parsed.value >= MILLIBARS) ||
    ATMOSPHERE_INPUT.units.some(
      (unit) => 'value' in checkEntry(ATMOSPHERE_INPUT, { ...refused, unit }, context),
    );
  return run.isDeleting || isInOtherUnit ? run.before : inForce;
}
