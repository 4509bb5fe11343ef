import * as fc from 'fast-check';
import { logText } from '@/format/logText';
import { between } from '@tests/support/arbitraries';
import { formOf, psia, run } from '@tests/support/run';
import { testFieldErrors, testMarks, testNamedMethods, testSlips, testTrends } from '@tests/support/testTool';

test('900 psia and −30 °F to 300 psia at 85 %', () => {
  expect(run('expander', { p1: psia(900), p2: psia(300), efficiency: 85 }).outputs.t2).toBeCloseTo(-111.8, 1);
  const { outputs } = run('expander', { efficiency: 100 });
  expect(outputs.t2).toBeCloseTo(outputs.t2s, 9);
});

test('where the formula reads −24 °F the flash leads, and has the real −55 °F in its likely range', () => {
  const { outputs, likely } = run('expander', { p1: 1400, t1: 95, p2: 290, efficiency: 72, sg: 0.57 });
  expect(outputs.t2).toBeCloseTo(-24, 0);
  expect(likely.realT2.low).toBeLessThanOrEqual(-55);
});

const WARM_AND_LEAN = { p1: 1000, t1: 60, p2: 350, sg: 0.58 };

test('far from the flash, the formula is the next row, and every output keeps its meaning', () => {
  const form = formOf('expander', WARM_AND_LEAN);
  const result = run('expander', WARM_AND_LEAN);
  expect(result).toMatchObject({
    value: expect.closeTo(-46, 0),
    outputs: { t2: expect.closeTo(-27.4, 1), realT2: result.value },
    rows: [{ key: 'realT2' }, { key: 't2' }, { key: 't2s' }],
  });
  expect(logText(form, result)).toMatch(
    /Results:\n  Outlet temperature: -46\.\d °F\. Likely.*Method: Soave/s,
  );
});

test('the formula leads exactly where it is in range and within 8 °F of the flash', () => {
  const fields = fc.record({ t1: between(-60, 120), p2: between(120, 750), sg: between(0.56, 0.8) });
  fc.assert(
    fc.property(fields, (typed) => {
      const { value, outputs, outOfRange } = run('expander', typed);
      const isNear = Math.abs(outputs.t2 - outputs.realT2) <= 8;
      expect(value).toBe(isNear && outOfRange.length === 0 ? outputs.t2 : outputs.realT2);
    }),
  );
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

testNamedMethods('expander', [
  [{}, ['isentropic', 'soaveFlash']],
  [WARM_AND_LEAN, ['soaveFlash', 'isentropic']],
  [{ ...WARM_AND_LEAN, k: 1.28 }, ['isentropic', 'soaveFlash']],
]);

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
  ['p2', 200, 680, 'rises', 't2'],
  ['efficiency', 70, 92, 'falls', 't2'],
  ['t1', -60, 60, 'rises', 't2'],
]);
