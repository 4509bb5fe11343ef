import { isFilled } from '@/domain/form';
import type { Quantity } from '@/domain/measures';
import type { RangeKind, ValidityRange } from '@/domain/methods/types';
import { printShown, showQuantity, withUnit, type Display } from './display';
import { ESTIMATE_FIGURES, EXACT_FIGURES, roundToFigures, toFigures } from './number';

export const RANGE_HEADINGS: Record<RangeKind, string> = {
  published: 'Outside published range',
  checked: 'Outside checked range',
};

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

/** Prints a value and its limit, adding digits until the printed pair compares as the real pair does. */
export function printPair(of: Quantity, pair: readonly [Compared, Compared], display: Display): string[] {
  const sides = pair.map(({ value, origin }) => ({ ...showQuantity(value, of, display), origin }));
  const order = (least: number): number => {
    const [a = 0, b = 0] = sides.map(({ value, origin }) =>
      roundToFigures(value, Math.max(least, FIGURES[origin])),
    );
    return Math.sign(a - b);
  };
  const realOrder = order(MOST_FIGURES);
  let least = ESTIMATE_FIGURES;
  while (order(least) !== realOrder) least += 1;
  return sides.map((side) => {
    const figures = Math.max(least, FIGURES[side.origin]);
    return side.origin === 'estimate'
      ? withUnit(toFigures(side.value, figures), side.label)
      : printShown(side, figures);
  });
}

export function printLimit(limit: number, of: Quantity, display: Display): string {
  return printShown(showQuantity(limit, of, display), LIMIT_FIGURES);
}

/** " when outlet temperature is under −40 °F", or nothing. */
export function conditionText({ when }: ValidityRange, display: Display): string {
  const clauses = when?.map((condition) => {
    const label = condition.label.replace(/^[A-Z](?=[a-z]{3})/, (initial) => initial.toLowerCase());
    return `${label} is ${condition.side} ${printLimit(condition.limit, condition, display)}`;
  });
  return clauses ? ` when ${clauses.join(' and ')}` : '';
}
