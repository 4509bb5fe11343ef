import * as fc from 'fast-check';
import { between, ordinaryGas } from '@tests/support/arbitraries';
import { handedTo } from '@tests/support/handOver';
import { flagKeys, psia, run } from '@tests/support/run';
import { fieldsIn } from '@tests/support/tableRows';
import {
  testFieldErrors,
  testLimits,
  testMarks,
  testNamedMethods,
  testNoResult,
  testOrdinaryConditions,
  testSlips,
  testTrends,
} from '@tests/support/testTool';
import { readTable } from '../../../reference/table';

// The outlet here is 33.66 °F, and the hydrate estimate 45.8 °F.
const LETDOWN = { p1: psia(1000), t1: 80, p2: psia(300) };

test('1000 psia and 80 °F to 300 psia', () => {
  const { outputs } = run('letdown', LETDOWN);
  expect(outputs.t2).toBeCloseTo(33.661, 3);
  expect(outputs.drop).toBeCloseTo(46.339, 3);
  expect(outputs.mu).toBeCloseTo(46.339 / 700, 5);
  expect(outputs.hydrateEstimate).toBe(run('hydrate', { pressure: psia(300) }).value);
});

test('800 to 400 psig at 60 °F ends 19 °F below the hydrate temperature', () => {
  expect(run('letdown', { p1: 800, t1: 60, p2: 400 })).toMatchObject({
    value: expect.closeTo(31, 0),
    flags: [{ heading: 'Hydrates can form', message: expect.stringMatching('The outlet is 19 °F below it') }],
  });
});

test('a hydrate temperature left from another case hides nothing', () => {
  expect(run('letdown', { p1: 1000, t1: 75, p2: 600, hydrateTemp: 37 }).flags).toMatchObject([
    {
      heading: 'Hydrates can form in wet gas',
      inputKey: 'hydrateTemp',
      finding: expect.stringMatching('is 56.0 °F'),
    },
  ]);
});

test('900 psig and 40 °F let down to 60 psig is about −31 °F, below an MDMT of −20 °F', () => {
  const result = run('letdown', { p1: 900, t1: 40, p2: 60, mdmt: -20 });
  // The real outlet, with some condensation, is about −31 °F. The method leaves that out, and says so.
  expect(Math.abs(result.value + 31)).toBeLessThan(5);
  expect(result.outOfRange).toEqual(['jouleThomson.outletTpr.checked']);
  expect(result.flags[0]).toMatchObject({ kind: 'limit', heading: 'Below your MDMT', inputKey: 'mdmt' });
});

test('an outlet that reads −14 °F, and is −25 °F, does not clear an MDMT of −20 °F', () => {
  const result = run('letdown', { p1: 2000, t1: 34, p2: 900, sg: 0.599, mdmt: -20 });
  expect(result.value).toBeCloseTo(-14, 0);
  expect(flagKeys(result)).toContain('near.mdmt');
  expect(result.likely.t2.low).toBeLessThanOrEqual(-25);
});

test('the hydrate method’s ranges qualify its own row, and not the outlet', () => {
  const result = run('letdown', { p2: 30 });
  expect(result).toMatchObject({
    outOfRange: [],
    notes: expect.arrayContaining([expect.stringMatching(/^Hydrate estimate: outside/)]),
  });
  expect(Object.keys(result.likely)).toEqual(['t2']);
  expect(Object.keys(run('letdown').likely)).toEqual(['t2', 'hydrateEstimate']);
  expect(run('letdown', { ...LETDOWN, t1: 70, sg: 0.57 }).flags[0].message).toMatch(
    'That estimate is outside its checked range.',
  );
});

const HYDRATES = 'Hydrates can form: t1';
const WET = 'Hydrates can form in wet gas: hydrateTemp';
const BELOW_TYPED = 'Below your hydrate temperature: hydrateTemp';
const ICE = 'Water can freeze: t1';
const NEAR_MDMT = 'Close to your MDMT: mdmt';
const { value: outlet, outputs, likely } = run('letdown', LETDOWN);
const clear = Math.min(outlet - 5, likely.t2.low - 2);
const FROZEN = { p1: 900, t1: 45, p2: 30, sg: 0.62 };

testLimits('letdown', [
  [{ ...LETDOWN, hydrateTemp: 33.7 }, [BELOW_TYPED, WET]],
  [
    { ...LETDOWN, hydrateTemp: 33.6, mdmt: 28.7 },
    [WET, NEAR_MDMT, 'Close to your hydrate temperature: hydrateTemp'],
  ],
  [{ ...LETDOWN, hydrateTemp: outputs.hydrateEstimate - 4.99 }, [BELOW_TYPED]],
  [{ ...LETDOWN, hydrateTemp: outputs.hydrateEstimate - 5.01 }, [BELOW_TYPED, WET]],
  [{ ...LETDOWN, mdmt: 33.7 }, ['Below your MDMT: mdmt', HYDRATES]],
  [{ ...LETDOWN, mdmt: outlet }, [HYDRATES, NEAR_MDMT]],
  [{ ...LETDOWN, mdmt: clear + 0.01 }, [HYDRATES, NEAR_MDMT]],
  [{ ...LETDOWN, mdmt: clear - 0.01 }, [HYDRATES]],
  [{ ...LETDOWN, t1: 92 }, ['Close to hydrate temperature: t1']],
  [{ ...LETDOWN, t1: 75, hydrateTemp: -10 }, [WET, ICE]],
  [{ ...LETDOWN, hydrateTemp: -10, t1: 120 }, []],
  [FROZEN, ['Colder than ordinary steel’s rating: mdmt', ICE]],
  [{ ...FROZEN, t1: 50 }, [ICE, 'Close to ordinary steel’s rating: mdmt']],
  [{ ...FROZEN, mdmt: -50 }, [ICE]],
  [{ p1: 200, t1: 45, p2: 30 }, ['Close to freezing: t1']],
]);

test('the scale keeps three marks, and drops one that is not flagged first', () => {
  const { marks } = run('letdown', { ...LETDOWN, t1: 75, hydrateTemp: 30, mdmt: -50 });
  expect(marks).toMatchObject([
    { label: 'Hydrates', value: 30, flagged: true },
    { label: 'Estimate', flagged: true },
    { label: 'Ice', value: 32, flagged: true },
  ]);
});

const TABLE = readTable('wide/letdown').map((row) => ({
  fields: fieldsIn(row, { p1: 'p1_psia', t1: 't1_f', p2: 'p2_psia', sg: 'sg' }),
  real: row.number('t2_f'),
}));

test('an MDMT that the real outlet reaches is always flagged', () => {
  const missed = TABLE.filter(({ fields, real }) => {
    const { outOfRange, flags } = run('letdown', { ...fields, mdmt: real });
    return outOfRange.length === 0 && !flags.some(({ key }) => key.endsWith('.mdmt'));
  });
  expect(missed).toEqual([]);
});

testFieldErrors('letdown', [[{ p2: 800 }, 'p2', /below inlet/]]);

testNoResult('letdown', [
  [{ t1: -80 }, 'checked'],
  [{ p1: 10500 }, 'published'],
]);

testMarks('letdown', [
  [{ p1: 2100 }, 'p1', 'p1'],
  [{ t1: 170 }, 't1', 't1'],
  [{ p1: 1500, t1: 30, p2: 100 }, 'outletTpr', 'p2'],
  [{ t1: 40, sg: 0.8 }, 'inletTpr', 't1'],
  [{ p1: 1150, t1: 58, p2: 1100, sg: 0.8 }, 'denseTpr', 't1'],
  [{ p1: 10500 }, 'ppr', 'p1'],
]);

testSlips('letdown', [
  ['gravity lighter than methane', { sg: 0.065 }, 'checked', 'sg', { sg: 0.65 }],
  ['dense gas from gravity alone', { p1: 1150, t1: 35, p2: 1100, sg: 0.8 }, 'checked', 't1', { t1: 100 }],
]);

testNamedMethods('letdown', [[{}, ['jouleThomson', 'sutton', 'kareemHeat', 'kareemZ', 'towlerMokhatab']]]);

test.each(['methanol', 'glycol'])(
  '%s gets the outlet as its coldest point, and the inlet as saturated',
  (to) => {
    const line = handedTo(to, 'letdown', LETDOWN);
    expect(line).toEqual({
      depression: ['', 'degF'],
      pressure: ['300', 'psia'],
      temperature: [expect.stringMatching(/^33\.66/), 'degF'],
      sg: '0.65',
      inletTemp: ['80', 'degF'],
      inletPressure: ['1000', 'psia'],
    });
  },
);

testTrends('letdown', [
  ['p1', 400, 1500, 'falls'],
  ['t1', 50, 160, 'rises'],
  ['p2', 0, 790, 'rises'],
  ['sg', 0.56, 0.75, 'falls'],
]);

testOrdinaryConditions(
  'letdown',
  between(300, 1200).chain((p1) =>
    fc.record({ ...ordinaryGas, p1: fc.constant(p1), t1: between(60, 120), p2: between(50, p1 - 1) }),
  ),
);
