/**
 * The rule of a visit as its sentences put it, sharing nothing with the app. It keeps every key of the visit, and
 * works the text out from the whole list. A key is `tap`, `±`, `-`, a digit or `.`. Every tap lands after the text.
 */
export function textAfter(held: string, keys: readonly string[]): string {
  const secondTap = keys.findIndex((_, at) => placesCaret(keys, at));
  const entered = secondTap < 0 ? keys : keys.slice(0, secondTap);
  const edited = keys.slice(entered.length);

  const digits = digitsIn(entered);
  const isUntouched = digits === '' && pressesIn(entered) === 0;
  const isNegative = isUntouched ? held.startsWith('-') : pressesIn(entered) % 2 === 1;
  const isFlipped = pressesIn(edited) % 2 === 1;
  return (isNegative !== isFlipped ? '-' : '') + (digits || held.replace('-', '')) + digitsIn(edited);
}

export function placesCaret(keys: readonly string[], at: number): boolean {
  const before = keys.slice(0, at);
  return keys[at] === 'tap' && before.at(-1) !== '±' && (before.includes('tap') || digitsIn(before) !== '');
}

const digitsIn = (keys: readonly string[]): string => keys.filter((key) => /^[\d.]$/.test(key)).join('');

const pressesIn = (keys: readonly string[]): number =>
  keys.filter((key) => key === '±' || key === '-').length;
