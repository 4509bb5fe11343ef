import { quantity } from '@/domain/measures';
import { checkLimits } from './checkLimits';

const RULE = {
  id: 'floor',
  subject: quantity('t', 'T', 'temperature'),
  against: { key: 'floor', label: 'the floor' },
  flagsWhen: 'below',
  near: { heading: 'Close', ofEstimate: 5, ofRange: 2 },
  input: 'floor',
};

function verdict(rule, t, floor, likely = {}) {
  const [found] = checkLimits([{ ...RULE, ...rule }], { t, floor }, likely, 't').limits;
  return found ? (found.isNear ? 'near' : 'crossed') : 'clear';
}

test.each([
  ['below', ['crossed', 'clear', 'clear']],
  ['atOrBelow', ['crossed', 'crossed', 'clear']],
  ['above', ['clear', 'clear', 'crossed']],
])('"%s", just under, at and just over its limit', (flagsWhen, expected) => {
  expect([39.999, 40, 40.001].map((t) => verdict({ flagsWhen, near: undefined }, t, 40))).toEqual(expected);
});

test.each([
  ['5 °F from the estimate', 35, { t: { low: 39, high: 41 } }],
  ['5 °F from an estimate with no range', 35, {}],
  ['2 °F from the range', 28, { t: { low: 30, high: 41 } }],
])('a limit is close up to %s', (_, floor, likely) => {
  expect([floor, floor - 0.001].map((limit) => verdict({}, 40, limit, likely))).toEqual(['near', 'clear']);
});

test('a limit that is an estimate is taken at the high end of its own range', () => {
  const likely = { floor: { low: 10, high: 38 } };
  expect([40, 40.001].map((t) => verdict({}, t, 30, likely))).toEqual(['near', 'clear']);
});

test.each([
  ['both margins', RULE.near, 47, 45],
  ['the range alone', { heading: 'Close', ofRange: 0 }, 45, 40],
])('an upper limit is close by %s, as a lower one is', (_, near, withRange, without) => {
  const at = (limit, likely) => verdict({ flagsWhen: 'above', near }, 40, limit, likely);
  const likely = { t: { low: 30, high: 45 } };
  expect([at(withRange, likely), at(withRange + 0.001, likely), at(without + 0.001)]).toEqual([
    'near',
    'clear',
    'clear',
  ]);
});

test('a limit left empty, or that does not apply, is not checked', () => {
  expect([verdict({}, -40, null), verdict({ appliesTo: () => false }, 0, 40)]).toEqual(['clear', 'clear']);
});
