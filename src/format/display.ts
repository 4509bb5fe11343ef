import { entryOf, type FormFields } from '@/domain/form';
import { AMOUNT_PATTERN, MEASURES, type Measure, type MeasureId, type Quantity } from '@/domain/measures';
import { resultUnit } from '@/domain/resultUnits';
import { fromEngine, unitDef, type Dimension, type UnitContext } from '@/domain/units';
import { ESTIMATE_FIGURES, upToFigures } from './number';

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
}

export function withUnit(number: string, label: string): string {
  return label ? `${number} ${label}` : number;
}

export function showIn(value: number, dimension: Dimension, unit: string, context: UnitContext): Shown {
  return { value: fromEngine(value, dimension, unit, context), label: unitDef(dimension, unit).label };
}

export function printShown({ value, label }: Shown, figures: number): string {
  return withUnit(upToFigures(value, figures), label);
}

function showResult(value: number, measure: Measure, display: Display): Shown {
  return showIn(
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
    ? showIn(value, of.dimension, entryOf(display, input).unit, display.context)
    : showResult(value, of, display);
}

/** Prints the `amount()` figures of a sentence in the user's units. */
export function inUserUnits(sentence: string, display: Display): string {
  return sentence.replace(AMOUNT_PATTERN, (_, id: MeasureId, value: string) =>
    printShown(showResult(Number(value), MEASURES[id], display), id === 'difference' ? 2 : ESTIMATE_FIGURES),
  );
}
