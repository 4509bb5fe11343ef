import { isFilled } from '@/domain/form';
import type { Quantity } from '@/domain/measures';
import type { RangeCondition, RangeKind } from '@/domain/methodDef';
import {
  printShown,
  roundShown,
  showQuantity,
  shownDigits,
  withUnit,
  type Display,
  type Shown,
} from './display';
import { ESTIMATE_FIGURES, EXACT_FIGURES } from './number';

export const RANGE_HEADINGS: Record<RangeKind, string> = {
  published: 'Outside published range',
  checked: 'Outside checked range',
};

export const RANGE_KINDS: Record<RangeKind, string> = { published: 'Published', checked: 'Checked' };

const LIMIT_FIGURES = 4;
const MOST_FIGURES = 12;

interface Compared {
  value: number;
  /** Typed numbers are printed as typed; a method's limit to four figures; an estimate to three. */
  origin: 'typed' | 'limit' | 'estimate';
}

const FIGURES = { typed: EXACT_FIGURES, limit: LIMIT_FIGURES, estimate: ESTIMATE_FIGURES };

export function originOf(key: string, display: Display): Compared['origin'] {
  return isFilled(display, key) ? 'typed' : 'estimate';
}

function printSide(shown: Shown, origin: Compared['origin'], figures: number): string {
  return origin === 'estimate'
    ? withUnit(shownDigits(shown, figures), shown.label)
    : printShown(shown, figures);
}

/**
 * Prints a value and its limit, adding digits until the printed pair compares as the real pair does. Where tenths of a
 * degree cannot tell them apart, the estimate is rounded away from the other.
 */
export function printPair(
  of: Quantity,
  [value, limit]: readonly [Compared, Compared],
  display: Display,
): string[] {
  const a = showQuantity(value.value, of, display);
  const b = showQuantity(limit.value, of, display);
  const order = Math.sign(a.value - b.value);
  for (let least = ESTIMATE_FIGURES; ; least += 1) {
    const aFigures = Math.max(least, FIGURES[value.origin]);
    const bFigures = Math.max(least, FIGURES[limit.origin]);
    const isTied = Math.sign(roundShown(a, aFigures) - roundShown(b, bFigures)) !== order;
    if (isTied && least < (a.inTenths ? EXACT_FIGURES : MOST_FIGURES)) continue;
    if (isTied && a.inTenths) {
      if (limit.origin === 'estimate') b.value -= order / 10;
      else a.value += order / 10;
    }
    return [printSide(a, value.origin, aFigures), printSide(b, limit.origin, bFigures)];
  }
}

export function printLimit(limit: number, of: Quantity, display: Display): string {
  return printShown(showQuantity(limit, of, display), LIMIT_FIGURES);
}

/** " when outlet temperature is under −40 °F", or nothing. */
export function conditionText(when: readonly RangeCondition[], display: Display): string {
  const clauses = when.map((condition) => {
    const label = condition.label.replace(/^[A-Z](?!pr)(?=[a-z]{2})/, (initial) => initial.toLowerCase());
    return `${label} is ${condition.side} ${printLimit(condition.limit, condition, display)}`;
  });
  return clauses.length > 0 ? ` when ${clauses.join(' and ')}` : '';
}
