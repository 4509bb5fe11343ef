import * as fc from 'fast-check';
import { between, ordinaryGas } from '@tests/support/arbitraries';
import { flagKeys, psia, run } from '@tests/support/run';
import { fieldsIn } from '@tests/support/tableRows';
import {
  testFieldErrors,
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
    flags: [
      { heading: 'Hydrates can form', message: expect.stringMatching(/^19 °F below the estimated 50.4 °F/) },
    ],
  });
});

test('a hydrate temperature left from another case hides nothing', () => {
  expect(run('letdown', { p1: 1000, t1: 75, p2: 600, hydrateTemp: 37 }).flags).toMatchObject([
    {
      heading: 'Hydrates can form in wet gas',
      inputKey: 'hydrateTemp',
      finding: expect.stringMatching('estimated 56.0 °F'),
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
