import * as fc from 'fast-check';
import { textAfter } from '@tests/support/entryModel';
import { parseNumber } from './parseNumber';
import { afterKey, startVisit } from './visit';

/** Plays keys into a text input. Anything but `tap`, `tap@n`, `±`, `⌫` and `=text` is typed or pasted whole. */
function play(held, keys) {
  let visit = startVisit(held);
  let [start, end] = visit.selection;
  for (const key of keys) {
    if (key.startsWith('tap')) {
      start = end = Number(key.split('@')[1] ?? visit.text.length);
      visit = afterKey(visit, { is: 'tap' });
    } else if (key === '±') visit = afterKey(visit, { is: 'sign', tail: visit.text.length - end });
    else if (key.startsWith('=')) visit = afterKey(visit, { is: 'restated', text: key.slice(1) });
    else {
      const head =
        key === '⌫'
          ? visit.text.slice(0, start === end ? Math.max(start - 1, 0) : start)
          : visit.text.slice(0, start) + key;
      visit = afterKey(visit, { is: 'typed', text: head + visit.text.slice(end) });
      start = end = head.length;
    }
    [start, end] = visit.selection ?? [start, end];
  }
  return visit.text;
}

test('any keys give what the model of the rule gives', () => {
  const held = fc.constantFrom('', '-', '5', '-5', '60', '-30', '0.65');
  const keys = fc.array(fc.constantFrom('tap', '±', '±', '-', '5', '0', '6', '.'), { maxLength: 12 });
  fc.assert(
    fc.property(held, keys, (text, pressed) => {
      expect(play(text, pressed)).toBe(textAfter(text, pressed));
    }),
    { numRuns: 10 * fc.readConfigureGlobal().numRuns },
  );
});

test.each([
  ['-30', 'tap ±', '-30'],
  ['-30', 'tap ± ±', '30'],
  ['60', 'tap -', '-60'],
  ['60', 'tap 4 0 -', '-40'],
  ['60', 'tap 4 −', '-4'],
  ['60', 'tap -40 ±', '40'],
  ['60', 'tap ± -40', '40'],
  ['60', 'tap ± −40 5', '405'],
  ['60', 'tap ± +40', '-40'],
  ['60', 'tap -60 5', '-605'],
  ['60', 'tap 1 e - 3', '1e-3'],
  ['60', 'tap ± 1 e - 3', '-1e-3'],
  ['60', 'tap 80-100', '80-100'],
  ['60', 'tap ± 4 ⌫ 5', '-5'],
  ['60', 'tap ± ⌫ ⌫ 5', '5'],
  ['-30', 'tap ⌫ 5', '5'],
  ['-30', 'tap tap ⌫ 5', '-35'],
  ['-30', 'tap tap@1 ⌫ 5 ±', '-530'],
  ['600', 'tap tap@1 ± 5', '-6500'],
  ['600', 'tap tap@1 - 5', '-6500'],
  ['600', 'tap tap@1 ± tap 5', '-6500'],
  ['600', 'tap tap@0 ± 5', '-5600'],
  ['10', 'tap =-12.2222 5', '5'],
  ['10', '± =14 tap 5', '-5'],
  ['60', 'tap 4 0 ± =-40 ±', '40'],
])('holding %j, "%s" gives %j', (held, keys, text) => {
  expect(play(held, keys.split(' '))).toBe(text);
});

test.each([' 40 ', '40\n', '+40', '\u200e-40', '− 40', '1 200,5', '1,200.5', '٤٠', '4e-1'])(
  '± negates a pasted %j, pressed before or after it',
  (pasted) => {
    const value = -parseNumber(pasted, false).value;
    expect(parseNumber(play('60', ['±', pasted]), false)).toEqual({ value });
    expect(parseNumber(play('60', ['tap', pasted, '±']), false)).toEqual({ value });
  },
);
