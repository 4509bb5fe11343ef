import * as fc from 'fast-check';
import { textAfter } from '@tests/support/entryModel';
import { afterKey, awaitsDigits } from './visit';

const typed = (held, keys, takesMinus = true) =>
  keys.reduce(afterKey, { text: held, isFresh: true, takesMinus }).text;

test.each([
  ['600', '2 0', '20'],
  ['-30', '2 0', '20'],
  ['-30', '- 4 0', '-40'],
  ['80', '4 - 0', '-40'],
  ['80', '4 - - 0', '40'],
  ['0.65', '. 7', '.7'],
  ['80', '1 . 2 . 3', '1.23'],
  ['600', 'back 5', '605'],
  ['-3', 'back back 5', '5'],
  ['600', 'clear', ''],
  // A hardware keyboard's other characters go to the parser, which reads or refuses them.
  ['80', '1 , 2 0 0', '1,200'],
  ['80', '1 e - 2', '1e-2'],
  ['80', '1 x', '1x'],
  ['−40', 'back -', '4'],
])('%s, then %s, is "%s"', (held, keys, text) => {
  expect(typed(held, keys.split(' '))).toBe(text);
});

test('where no value can be negative, minus does nothing, and the number stays fresh', () => {
  expect([typed('0.65', ['-'], false), typed('0.65', ['-', '7', '-'], false)]).toEqual(['0.65', '7']);
});

test('any keys give the model’s text', () => {
  const keys = fc.array(fc.constantFrom(...'0123456789..--', 'back', 'back', 'clear'), { maxLength: 14 });
  fc.assert(
    fc.property(
      fc.constantFrom('', '600', '-30', '0.65', '-'),
      keys,
      fc.boolean(),
      (held, pressed, takesMinus) => {
        expect(typed(held, pressed, takesMinus)).toBe(textAfter(held, pressed, takesMinus));
      },
    ),
    { numRuns: 2000 },
  );
});

test('only a lone sign or decimal mark waits for digits', () => {
  expect(['-', '.', '-.', ',', '', '-5', '..', 'x'].map(awaitsDigits)).toEqual([
    true,
    true,
    true,
    true,
    false,
    false,
    false,
    false,
  ]);
});
