export type Parsed = { value: number } | { error: string; alternatives?: readonly string[] };

const LONGEST_TEXT = 32;

/** Nearly all input, read without the steps below. */
const SIMPLE = /^-?\d{1,15}(\.\d{0,15})?$/;
const MINUS = /^[-−–‑－]/;
const SIGN = new RegExp(`(${MINUS.source}|^\\+)\\s*`);
const INVISIBLE = /[\u200b\u200e\u200f]/g;
/** What parts the cells of a spreadsheet. Unlike a space, it never groups thousands. */
const CELL_BREAK = /[\t-\r\u2028\u2029]/;
const EXPONENT = /e[+-]?\d+$/i;
const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,200": a thousands comma to some people and a decimal comma to others. */
const AMBIGUOUS = /^[1-9]\d{0,2},\d{3}$/;

/** Grouped thousands, as the whole part and any decimals. Tried after PLAIN, so a lone dot or comma never groups. */
const GROUPED = [
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
];

/** Phone keypads in some languages type their own digits. In each of these blocks, zero ends in hex 0. */
function toWesternDigits(text: string): string {
  return text
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[٫．]/g, '.')
    .replace(INVISIBLE, '');
}

function decimalText(digits: string): string | undefined {
  if (PLAIN.test(digits)) return digits.replace(',', '.');
  for (const pattern of GROUPED) {
    const [, whole, fraction = ''] = pattern.exec(digits) ?? [];
    if (whole) return `${whole.replace(/\D/g, '')}.${fraction}`;
  }
  return undefined;
}

function causeOfRefusal(digits: string): string {
  if (/^\d+\s*(['’′]|ft)[\s-]*\d/.test(digits))
    return 'Type feet and inches as one decimal: 12.5 ft for 12 ft 6 in.';
  if (/\d[/⁄]\d|[½¼¾⅛⅜⅝⅞]/.test(digits)) return 'Type a fraction as a decimal: 0.75 for 3/4.';
  if (!/\d/.test(digits)) return 'Enter a number: this has no digits.';
  if (/[^\d.,\s+\-−–]/.test(digits)) return 'Type only the number, with no letters, units or symbols.';
  if (/\d\s*[-−–]\s*\d/.test(digits)) return 'Enter one number, not a range.';
  if (/[+\-−–]/.test(digits)) return 'A number has one sign, at the front.';
  if (/\s/.test(digits)) return 'The gap makes this two numbers. Enter one.';
  return 'Too many dots or commas: use one decimal mark.';
}

/** Reads the whole of a typed number, or says why it cannot. It never guesses, and never uses part of the text. */
export function parseNumber(typed: string, commaIsDecimal: boolean): Parsed {
  if (SIMPLE.test(typed)) return { value: Number(typed) || 0 };
  const text = toWesternDigits(typed).trim();
  if (text === '') return { error: 'Enter a number.' };
  if (CELL_BREAK.test(text)) return { error: 'A tab or line break makes this two numbers. Enter one.' };
  if (text.length > LONGEST_TEXT) return { error: `Too long: use at most ${LONGEST_TEXT} characters.` };

  const sign = MINUS.test(text) ? '-' : '';
  const exponent = EXPONENT.exec(text)?.[0] ?? '';
  const digits = text.replace(SIGN, '').replace(EXPONENT, '');

  if (!commaIsDecimal && AMBIGUOUS.test(digits)) {
    const readings = [digits.replace(',', ''), String(Number(digits.replace(',', '.')))];
    const alternatives = readings.map((reading) => sign + reading + exponent);
    return { error: `${alternatives.join(' or ')}?`, alternatives };
  }
  const decimal = decimalText(digits);
  if (decimal === undefined) return { error: causeOfRefusal(digits) };
  const value = Number(sign + decimal + exponent);
  return Number.isFinite(value) ? { value: value || 0 } : { error: 'This number is too large.' };
}

export function flipSign(typed: string): string {
  const bare = typed.replace(INVISIBLE, '').trim();
  return (MINUS.test(bare) ? '' : '-') + bare.replace(SIGN, '');
}
