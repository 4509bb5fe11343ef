const MINUS = '−';
export const NO_VALUE = '—';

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

/** Outside these powers of ten, plain digits are too many to count or to fit a phone's screen. */
const PLAIN = { from: -9, below: 13 };

/** Significant figures in plain digits, keeping trailing zeros: 3,370 and 19.0. Only an extreme has an exponent: 1.50e-40. */
export function toFigures(value: number, figures: number): string {
  if (value === 0) return '0';
  if (!Number.isFinite(value)) return NO_VALUE;
  const text = Math.abs(value).toExponential(figures - 1);
  const exponentAt = text.indexOf('e');
  const digits = text.charAt(0) + text.slice(2, exponentAt);
  const power = Number(text.slice(exponentAt + 1));
  if (power < PLAIN.from || power >= PLAIN.below) return (value < 0 ? MINUS : '') + text.replace('+', '');
  return power >= 0
    ? assemble(value < 0, digits.slice(0, power + 1).padEnd(power + 1, '0'), digits.slice(power + 1))
    : assemble(value < 0, '0', '0'.repeat(-power - 1) + digits);
}

/** At most this many significant figures, without trailing zeros. */
export function upToFigures(value: number, figures: number): string {
  return withoutTrailingZeros(toFigures(value, figures));
}

export function withoutTrailingZeros(text: string): string {
  return text.replace(/\.0*(?=e|$)|(\.\d*[1-9])0+(?=e|$)/, '$1');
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
