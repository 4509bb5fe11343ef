import { flipSign } from './parseNumber';

/** The number in the open field. It is fresh from the field's opening until the first key. */
export interface Visit {
  text: string;
  isFresh: boolean;
  takesMinus: boolean;
}

/** `back`, `clear`, or one character. A hardware keyboard can send any, and the parser judges it. */
export type Key = string;

/** The one rule of typing. */
export function afterKey(visit: Visit, key: Key): Visit {
  const typed = (text: string): Visit => ({ ...visit, text, isFresh: false });
  const sofar = visit.isFresh ? '' : visit.text;
  if (key === 'back') return typed(visit.text.slice(0, -1));
  if (key === 'clear') return typed('');
  if (key === '.' && sofar.includes('.')) return visit;
  // The minus of an exponent is no sign.
  if (key === '-' && !/\de$/i.test(sofar)) return visit.takesMinus ? typed(flipSign(sofar)) : visit;
  return typed(sofar + key);
}

/** A sign or a decimal mark that is still waiting for its digits. */
export const awaitsDigits = (text: string): boolean => /^(-[.,]?|[.,])$/.test(text);
