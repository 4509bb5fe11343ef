/**
 * The rule of typing as its sentences put it, sharing nothing with the app. It keeps every key since the field opened,
 * and works the text out from the whole list. A key is a digit, `.`, `-`, `back` or `clear`.
 */
export function textAfter(held: string, keys: readonly string[], takesMinus: boolean): string {
  const live = keys.filter((key) => key !== '-' || takesMinus);
  if (live.length === 0) return held;
  const start = live[0] === 'back' ? held : '';
  let isNegative = start.startsWith('-');
  let digits = [...start.replace('-', '')];
  for (const key of live) {
    if (key === '-') isNegative = !isNegative;
    else if (key === 'clear' || (key === 'back' && digits.length === 0)) [isNegative, digits] = [false, []];
    else if (key === 'back') digits.pop();
    else if (key !== '.' || !digits.includes('.')) digits.push(key);
  }
  return (isNegative ? '-' : '') + digits.join('');
}
