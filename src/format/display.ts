import { entryOf, type FormFields } from '@/domain/form';
import { AMOUNT_PATTERN, MEASURES, type Measure, type MeasureId, type Quantity } from '@/domain/measures';
import { resultUnit } from '@/domain/resultUnits';
import { fromEngine, unitDef, type Dimension, type UnitContext } from '@/domain/units';
import { ESTIMATE_FIGURES, roundToFigures, toDecimals, toFigures, withoutTrailingZeros } from './number';

/** Everything that decides the units in which a tool's numbers are printed. */
export interface Display extends FormFields {
  context: UnitContext;
  /** Given on a result, whose flags follow the units that it is shown in. */
  outputs?: readonly Measure[];
}

/** A number in the unit that the user sees. */
export interface Shown {
  value: number;
  label: string;
  /** Degrees, worked out and not typed, are printed no finer than a tenth. */
  inTenths?: boolean;
}

export function withUnit(number: string, label: string): string {
  return label ? `${number} ${label}` : number;
}

export function showIn(value: number, dimension: Dimension, unit: string, context: UnitContext): Shown {
  return { value: fromEngine(value, dimension, unit, context), label: unitDef(dimension, unit).label };
}

export function showEstimate(value: number, dimension: Dimension, unit: string, context: UnitContext): Shown {
  return { ...showIn(value, dimension, unit, context), inTenths: /temperature/i.test(dimension) };
}

const stopsAtTenths = ({ value, inTenths }: Shown, figures: number): boolean =>
  !!inTenths && Math.abs(value) < 10 ** (figures - 2);

export function roundShown(shown: Shown, figures: number): number {
  const { value } = shown;
  return stopsAtTenths(shown, figures) ? Number(value.toFixed(1)) : roundToFigures(value, figures);
}

/** With trailing zeros. */
export function shownDigits(shown: Shown, figures: number): string {
  return stopsAtTenths(shown, figures)
    ? toDecimals(roundShown(shown, figures), 1)
    : toFigures(shown.value, figures);
}

export function printShown(shown: Shown, figures: number): string {
  return withUnit(withoutTrailingZeros(shownDigits(shown, figures)), shown.label);
}

function showResult(value: number, measure: Measure, display: Display): Shown {
  return showEstimate(
    value,
    measure.dimension,
    resultUnit(measure, display.values, display.settings),
    display.context,
  );
}

/** In the unit of an output of its kind, or else of the input with its key, or else of the unit system. */
export function showQuantity(value: number, of: Quantity, display: Display): Shown {
  const input = display.inputs.find(({ key, dimension }) => key === of.key && dimension === of.dimension);
  const isShownAsResult = display.outputs?.some(
    ({ dimension, defaultUnit }) => dimension === of.dimension && defaultUnit === of.defaultUnit,
  );
  return input && !isShownAsResult
    ? showEstimate(value, of.dimension, entryOf(display, input).unit, display.context)
    : showResult(value, of, display);
}

/** Prints the `amount()` figures of a sentence in the user's units. */
export function inUserUnits(sentence: string, display: Display): string {
  return sentence.replace(AMOUNT_PATTERN, (_, id: MeasureId, value: string) =>
    printShown(showResult(Number(value), MEASURES[id], display), id === 'difference' ? 2 : ESTIMATE_FIGURES),
  );
}
