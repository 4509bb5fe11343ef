import { psia, run } from '@tests/support/run';
import { testFieldErrors, testMarks, testNamedMethods, testSlips, testTrends } from '@tests/support/testTool';

test('900 psia and −30 °F to 300 psia at 85 %', () => {
  expect(run('expander', { p1: psia(900), p2: psia(300), efficiency: 85 }).value).toBeCloseTo(-111.8, 1);
  const { outputs } = run('expander', { efficiency: 100 });
  expect(outputs.t2).toBeCloseTo(outputs.t2s, 9);
});

test('an outlet that reads −24 °F has the real −55 °F in its likely range', () => {
  const { value, likely } = run('expander', { p1: 1400, t1: 95, p2: 290, efficiency: 72, sg: 0.57 });
  expect(value).toBeCloseTo(-24, 0);
  expect(likely.t2.low).toBeLessThanOrEqual(-55);
});

test.each([1.25, 1.35])('a k of %d stretches the likely range, and does not move it', (k) => {
  const { low, high } = run('expander', { k: 1.3 }).likely.t2;
  const { value, likely } = run('expander', { k });
  expect(likely.t2).toEqual({
    low: expect.closeTo(Math.min(low, value), 9),
    high: expect.closeTo(Math.max(high, value), 9),
  });
});

test('the defaults leave at −111.9 °F as a real gas, whatever k is typed', () => {
  for (const k of [1.3, 1.25]) expect(run('expander', { k }).outputs.realT2).toBeCloseTo(-111.9, 1);
});

test('where the flash finds nothing, the formula still answers, with no real-gas row', () => {
  const { value, rows, likely } = run('expander', { sg: 1.5 });
  expect([value, rows.map(({ key }) => key), likely]).toEqual([run('expander').value, ['t2', 't2s'], {}]);
});

testNamedMethods('expander', [[{}, ['isentropic', 'soaveFlash']]]);

testFieldErrors('expander', [
  [{ p2: [70, 'barg'] }, 'p2', /below inlet/],
  [{ efficiency: 101 }, 'efficiency', 'Must be at most 100 %.'],
  [{ k: 1 }, 'k', 'Must be at least 1.01.'],
  [{ k: 1.68 }, 'k', 'Must be at most 1.67.'],
]);

testMarks('expander', [
  [{ p2: 100 }, 'pressureRatio', 'p2'],
  [{ t1: -70, sg: 0.69 }, 'inletTpr', 't1'],
  [{ p1: 1150, t1: 35, p2: 800, sg: 0.8 }, 'inletTpr', 't1'],
  [{ t1: -70, p2: 180 }, 't2', 't1'],
  [{ sg: 0.95, t1: 100 }, 'sg', 'sg'],
  [{ efficiency: 0.8 }, 'efficiency', 'efficiency'],
]);

testSlips('expander', [['gravity lighter than methane', { sg: 0.065 }, 'checked', 'sg', { sg: 0.65 }]]);

testTrends('expander', [
  ['p2', 200, 680, 'rises'],
  ['efficiency', 70, 92, 'falls'],
  ['t1', -60, 60, 'rises'],
]);
