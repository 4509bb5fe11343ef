const MINUS = '−';

export const ESTIMATE_FIGURES = 3;
export const EXACT_FIGURES = 6;
/** All the digits that a person types, without floating-point noise. */
export const TYPED_FIGURES = 10;

export function roundToFigures(value: number, figures: number): number {
  return Number(value.toPrecision(figures));
}

function assemble(negative: boolean, whole: string, fraction: string): string {
  const grouped = whole.length > 3 ? whole.replace(/\B(?=(\d{3})+$)/g, ',') : whole;
  return (negative ? MINUS : '') + grouped + (fraction && `.${fraction}`);
}

/** Significant figures in plain digits, keeping trailing zeros: 3,370 and 19.0, never 3.37e+3. */
export function toFigures(value: number, figures: number): string {
  if (value === 0) return '0';
  const text = Math.abs(value).toExponential(figures - 1);
  const exponentAt = text.indexOf('e');
  const digits = text.charAt(0) + text.slice(2, exponentAt);
  const point = Number(text.slice(exponentAt + 1)) + 1;
  return point > 0
    ? assemble(value < 0, digits.slice(0, point).padEnd(point, '0'), digits.slice(point))
    : assemble(value < 0, '0', '0'.repeat(-point) + digits);
}

/** Outside these sizes, plain digits are too many to count or to fit a phone's screen. */
const PLAIN = { from: 1e-9, below: 1e13 };

/** At most this many significant figures, without trailing zeros. An extreme value has an exponent: 1.5e-40. */
export function upToFigures(value: number, figures: number): string {
  const size = Math.abs(roundToFigures(value, figures));
  if (size >= PLAIN.below || (size > 0 && size < PLAIN.from))
    return (value < 0 ? MINUS : '') + size.toExponential().replace('+', '');
  const text = toFigures(value, figures);
  return text.includes('.') ? text.replace(/\.?0+$/, '') : text;
}

export function toDecimals(value: number, decimals: number): string {
  const [whole = '', fraction = ''] = Math.abs(value).toFixed(decimals).split('.');
  return assemble(value < 0, whole, fraction);
}

/** Text for an input field: ungrouped, so that it can never be read two ways. */
export function toFieldText(value: number, figures: number): string {
  return String(roundToFigures(value, figures));
}

/** Log systems that drop unusual characters would turn −31 into 31. */
export function withPlainMinus(text: string): string {
  return text.split(MINUS).join('-');
}
