import { isFilled } from '@/domain/form';
import type { Quantity } from '@/domain/measures';
import type { RangeCondition, RangeKind } from '@/domain/methodDef';
import { printShown, showQuantity, withUnit, type Display, type Shown } from './display';
import { ESTIMATE_FIGURES, EXACT_FIGURES, roundToFigures, toFigures } from './number';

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
    ? withUnit(toFigures(shown.value, figures), shown.label)
    : printShown(shown, figures);
}

/** Prints a value and its limit, adding digits until the printed pair compares as the real pair does. */
export function printPair(
  of: Quantity,
  [value, limit]: readonly [Compared, Compared],
  display: Display,
): string[] {
  const a = showQuantity(value.value, of, display);
  const b = showQuantity(limit.value, of, display);
  for (let least = ESTIMATE_FIGURES; ; least += 1) {
    const aFigures = Math.max(least, FIGURES[value.origin]);
    const bFigures = Math.max(least, FIGURES[limit.origin]);
    const gap = roundToFigures(a.value, aFigures) - roundToFigures(b.value, bFigures);
    if (Math.sign(gap) === Math.sign(a.value - b.value) || least === MOST_FIGURES) {
      return [printSide(a, value.origin, aFigures), printSide(b, limit.origin, bFigures)];
    }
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
