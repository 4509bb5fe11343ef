import { flipSign, isMinus, isNegative } from './parseNumber';

/**
 * One visit to one field. Its digits replace the old ones, and the number is negative exactly when ± was pressed an
 * odd number of times, whatever the field held. A second tap places the caret, and the text is then edited as it stands.
 */
export interface Visit {
  text: string;
  /** What the next digit does: replace the digits, add to their end, or go where the operator put the caret. */
  phase: 'replacing' | 'adding' | 'editing';
  isOdd: boolean;
  wasTapped: boolean;
  isAfterSign: boolean;
  /** What the app must select now. There is none where the platform's own caret is right. */
  selection?: readonly [start: number, end: number];
}

export type Key =
  | { is: 'focus' | 'tap' }
  /** `tail` counts the characters after the caret. */
  | { is: 'sign'; tail: number }
  /** The field's whole text after a key or a paste. */
  | { is: 'typed'; text: string }
  /** The same number written anew, as by the unit chip. */
  | { is: 'restated'; text: string };

/** A minus that this visit has set is left out of the selection, so that it survives the digits typed after it. */
const keptSign = ({ text, isOdd }: Visit): string => (isOdd && text.startsWith('-') ? '-' : '');

function replacing(visit: Visit): Visit {
  return { ...visit, phase: 'replacing', selection: [keptSign(visit).length, visit.text.length] };
}

function withCaret(visit: Visit, tail: number): Visit {
  const at = Math.max(visit.text.length - tail, visit.text.startsWith('-') ? 1 : 0);
  return { ...visit, selection: [at, at] };
}

export function startVisit(text: string): Visit {
  return replacing({ text, phase: 'replacing', isOdd: false, wasTapped: false, isAfterSign: false });
}

function afterTap(visit: Visit): Visit {
  const tapped = { ...visit, wasTapped: true, isAfterSign: false };
  const isFirst = visit.phase === 'replacing' && !visit.wasTapped;
  return isFirst || visit.isAfterSign ? tapped : { ...tapped, phase: 'editing', selection: undefined };
}

function afterSign(visit: Visit, tail: number): Visit {
  const pressed = { ...visit, isOdd: !visit.isOdd };
  if (visit.phase !== 'replacing') return withCaret({ ...pressed, text: flipSign(visit.text) }, tail);
  return replacing(
    isNegative(visit.text) === pressed.isOdd ? pressed : { ...pressed, text: flipSign(visit.text) },
  );
}

/** Where one minus was typed into the text, or -1. The minus of an exponent is no sign. */
function placeOfNewMinus(before: string, after: string): number {
  let at = 0;
  while (at < before.length && before[at] === after[at]) at++;
  const isNew = isMinus(after.charAt(at)) && after.slice(at + 1) === before.slice(at);
  return isNew && !/e/i.test(before.charAt(at - 1)) ? at : -1;
}

/** With no digits left, the field is as it is at the start of a visit. */
function asItStands(visit: Visit, text: string): Visit {
  if (text === '' || text === '-') return replacing({ ...visit, text, isOdd: text === '-' });
  const isOdd = isNegative(text) === isNegative(visit.text) ? visit.isOdd : isNegative(text);
  return { ...visit, text, isOdd, selection: undefined };
}

function afterReplacing(visit: Visit, text: string): Visit {
  const typed = text.startsWith(keptSign(visit)) ? text.slice(keptSign(visit).length) : text;
  if (isMinus(typed) || placeOfNewMinus(visit.text, text) === visit.text.length) return afterSign(visit, 0);
  if (typed === '') return asItStands(visit, text);
  const signed = visit.isOdd ? flipSign(typed) : typed;
  const adding: Visit = {
    ...visit,
    text: signed,
    phase: 'adding',
    isOdd: isNegative(signed),
    selection: undefined,
  };
  return signed === text ? adding : withCaret(adding, 0);
}

function afterTyping(visit: Visit, text: string): Visit {
  if (visit.phase === 'replacing') return afterReplacing(visit, text);
  const at = placeOfNewMinus(visit.text, text);
  return at < 0 ? asItStands(visit, text) : afterSign(visit, visit.text.length - at);
}

export function afterKey(visit: Visit, key: Key): Visit {
  switch (key.is) {
    case 'focus':
      return { ...visit };
    case 'tap':
      return afterTap(visit);
    case 'sign':
      return { ...afterSign(visit, visit.phase === 'editing' ? key.tail : 0), isAfterSign: true };
    case 'typed':
      return afterTyping({ ...visit, isAfterSign: false }, key.text);
    case 'restated':
      return replacing({ ...visit, text: key.text, isAfterSign: false });
  }
}
