import { flagKeys, psia, run } from '@tests/support/run';
import {
  testFieldErrors,
  testMarks,
  testNamedMethods,
  testNoResult,
  testSlips,
  testTrends,
} from '@tests/support/testTool';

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
  // The real outlet, with some condensation, is about −31 °F.
  expect(Math.abs(result.value + 31)).toBeLessThan(5);
  expect(result.outOfRange).toEqual([]);
  expect(result.flags[0]).toMatchObject({ kind: 'limit', heading: 'Below your MDMT', inputKey: 'mdmt' });
});

test('an outlet that is really −25 °F does not clear an MDMT of −20 °F', () => {
  const result = run('letdown', { p1: 2000, t1: 34, p2: 900, sg: 0.599, mdmt: -20 });
  expect(flagKeys(result)).toContainEqual(expect.stringMatching(/\.mdmt$/));
  expect(result.likely.t2.low).toBeLessThanOrEqual(-25);
});

test.each([
  [{ p1: 3000, t1: 120, p2: 900, sg: 0.68 }, 40.1],
  [{ p1: 1000, t1: 30, p2: 400, sg: 0.72 }, -11.3],
])('%j is flashed, and its range holds CoolProp’s %d °F', (fields, real) => {
  const { value, likely, outputs, outOfRange } = run('letdown', fields);
  expect(Math.abs(value - real)).toBeLessThan(2);
  expect([likely.t2.low < real, real < likely.t2.high, outOfRange]).toEqual([true, true, []]);
  expect(outputs.mu).toBeCloseTo((fields.t1 - value) / (fields.p1 - fields.p2), 9);
});

test('the hydrate estimate has the range that Hydrate gives at the outlet pressure', () => {
  const gas = { sg: 0.6 };
  expect(run('letdown', { ...gas, p1: 3000, p2: 300 }).likely.hydrateEstimate).toEqual(
    run('hydrate', { ...gas, pressure: 300 }).likely.hydrateTemp,
  );
});

test('under a range flag the outlet still has a nearest range, for the limits and the hand-offs', () => {
  const { value, likely, nearestLikely } = run('letdown', { p1: 7000 });
  expect(likely).toEqual({});
  expect(nearestLikely.t2.low).toBeLessThan(value);
});

test.each([{}, { p1: 3000 }])('%j says "sweet" once', (fields) => {
  expect(run('letdown', fields).constraints.join().match(/sweet/g)).toHaveLength(1);
});

test('the hydrate method’s ranges qualify its own row, and not the outlet', () => {
  const result = run('letdown', { p2: 30 });
  expect(result).toMatchObject({
    outOfRange: [],
    notes: expect.arrayContaining([expect.stringMatching(/^Hydrate estimate: outside/)]),
  });
  expect(Object.keys(result.likely)).toEqual(['t2']);
  expect(Object.keys(run('letdown').likely)).toEqual(['t2', 'hydrateEstimate']);
  expect(run('letdown', { ...LETDOWN, t1: 60, sg: 0.552 }).flags[0].message).toMatch(
    'That estimate is outside its checked range.',
  );
});

testFieldErrors('letdown', [[{ p2: 800 }, 'p2', /below inlet/]]);

testNoResult('letdown', [
  [{ t1: -400 }, 'checked'],
  [{ t1: 700 }, 'checked'],
  [{ sg: 1.5 }, 'checked'],
]);

testMarks('letdown', [
  [{ p1: 6100 }, 'p1', 'p1'],
  [{ t1: 170 }, 't1', 't1'],
  [{ t1: -20 }, 't1', 't1'],
  [{ p1: 3000, p2: 100 }, 'p2', 'p2'],
  [{ p1: 1600, t1: 10, p2: 30 }, 't2', 'p2'],
  [{ t1: 40, sg: 0.88 }, 'sg', 'sg'],
]);

testSlips('letdown', [['gravity lighter than methane', { sg: 0.065 }, 'checked', 'sg', { sg: 0.65 }]]);

const BY_COEFFICIENT = ['jouleThomson', 'soaveFlash', 'sutton', 'kareemZ', 'towlerMokhatab'];
const BY_FLASH = ['soaveFlash', 'towlerMokhatab'];

testNamedMethods('letdown', [
  [{}, BY_COEFFICIENT],
  [{ p1: psia(1500), p2: 1200 }, BY_COEFFICIENT],
  [{ p1: psia(1501), p2: 1200 }, BY_FLASH],
  // In range, but over 3 °F from the flash.
  [{ p1: 1080, t1: 33, p2: 510 }, BY_FLASH],
  [{ t1: 161 }, BY_FLASH],
  // An outlet cold enough for liquids, and a dense inlet that is a fifth liquid.
  [{ t1: 20 }, BY_FLASH],
  [{ p1: 1150, t1: 35, p2: 1100, sg: 0.8 }, BY_FLASH],
]);

testTrends('letdown', [
  ['p1', 400, 1480, 'falls'],
  ['p1', 1490, 4000, 'falls'],
  ['t1', -10, 160, 'rises'],
  ['p2', 0, 790, 'rises'],
  ['sg', 0.56, 0.75, 'falls'],
]);

test('it says that it is for gas only, and dry gas has no hydrate row or method', () => {
  const { constraints, rows, methodIds } = run('letdown', { water: 'dry' });
  expect(constraints).toContain('Gas only: not NGL, propane or a dump valve.');
  expect(rows.map(({ key }) => key)).toEqual(['t2', 'drop', 'mu']);
  expect(methodIds).not.toContain('towlerMokhatab');
});
