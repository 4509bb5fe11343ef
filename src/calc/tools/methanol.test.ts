import * as fc from 'fast-check';
import { between } from '@tests/support/arbitraries';
import { expectNear } from '@tests/support/expectNear';
import { psia, run } from '@tests/support/run';
import { fieldsIn } from '@tests/support/tableRows';
import { testFieldErrors, testMarks, testNamedMethods, testTrends } from '@tests/support/testTool';
import { readTable } from '../../../reference/table';

const PARTS = ['rate', 'extra', 'vapourLoss', 'condensateLoss'];
const BARREL = { waterFrom: 'rate', water: 1 };
const SATURATED = { flow: 10, pressure: psia(900), temperature: 40, sg: 0.7, inletTemp: 90 };
const WITH_CONDENSATE = {
  waterFrom: 'rate',
  depression: 10,
  flow: 10,
  pressure: psia(900),
  temperature: 65,
  water: [2000, 'lb/d'],
  condensate: 700,
};

test.each([
  [BARREL, [20.67, 13.81, 0, 23.06, 0, 36.87]],
  [{ ...BARREL, depression: 20 }, [21.51, 14.53, 0, 24.1, 0, 38.62]],
  [SATURATED, [27.82, 22.89, 2.71, 56.66, 0, 82.26]],
  [WITH_CONDENSATE, [12.05, 41.48, 0, 40.83, 158.9, 241.2]],
])('%j gives a strength, parts and total of %j', (fields, expected) => {
  const { value, outputs } = run('methanol', fields);
  ['wtPct', ...PARTS, 'total'].forEach((key, at) =>
    expectNear(outputs[key], expected[at], key === 'extra' ? 2e-3 : 4e-4),
  );
  expect(value).toBe(outputs.total);
});

test('10 MMSCFD saturated at 90 °F drops 392.5 lb/d at 40 °F', () => {
  expect(run('methanol', SATURATED).outputs.condensed).toBeCloseTo(392.5, 1);
});

test('with little water, the gas takes most of the dose', () => {
  const { value, outputs } = run('methanol', {
    waterFrom: 'rate',
    flow: 12.2,
    pressure: psia(830),
    temperature: 35.6,
    depression: 26.4,
    water: [21, 'lb/d'],
  });
  expect(value).toBeGreaterThan(55);
  expect(value).toBeLessThan(61);
  expect(outputs.vapourLoss / value).toBeGreaterThan(0.9);
});

test('without a gas flow the headline is the water’s rate, and the result says what is missing', () => {
  const result = run('methanol', { ...BARREL, depression: 20, flow: '' });
  expect(result).toMatchObject({
    unit: 'gal/d',
    value: expect.closeTo(14.53, 2),
    outputs: { total: null, wtPct: expect.closeTo(21.51, 2) },
  });
  expect(result.notes).toContain('No total: the loss to the gas needs the gas flow.');
});

test('a line at −10 °F takes what it needs where it passes 30 °F, and still gives Hammerschmidt’s rate', () => {
  const [cold, warmer] = [-10, 30].map((temperature) =>
    run('methanol', { ...BARREL, water: 0.1, flow: 20, temperature }),
  );
  expect([cold.value, warmer.value]).toEqual([expect.closeTo(109, 0), expect.closeTo(109, 0)]);
  expect(cold.notes.join()).toMatch(/needs the most where it passes 3[01] °F/);
  // 35.0 lb/d of water at 49.3 wt%, and 6.607 lb/gal.
  expect(cold.outputs.rate).toBeCloseTo(5.16, 2);
});

test('the total is the most that any warmer point of the line takes, by the published formulas', () => {
  const line = fc.record({
    psi: between(100, 2500),
    cold: between(-50, 30),
    flow: between(0.1, 100),
    water: between(1, 300),
    margin: between(0, 10),
  });
  const lbPerDay = ({ psi, flow, water }, degF, depression) => {
    const hammerschmidt = (3200 * depression) / (2335 + 32 * depression);
    const deep = 1 - Math.exp(-depression / 129.6);
    const w = hammerschmidt <= 25 ? hammerschmidt : (3204 * deep) / (32.04 * deep + 18.015 * (1 - deep));
    const [p, t, x] = [psi / 35, (degF + 459.67) / 615, w / 32.04 / (w / 32.04 + (100 - w) / 18.015)];
    const o = 2.95 - 0.02607 * p + 8.92828e-5 * p ** 2 - 0.851257 / t;
    return (water * w) / (100 - w) + (flow * 84431 * x * Math.exp(5.37 * (1 + o) * (1 - 1 / t))) / p;
  };
  fc.assert(
    fc.property(line, (drawn) => {
      const { psi, cold, flow, water, margin } = drawn;
      const { value } = run('methanol', {
        ...BARREL,
        pressure: psia(psi),
        temperature: cold,
        hydrateTemp: 60,
        flow,
        water: [water, 'lb/d'],
        margin,
      });
      let most = 0;
      for (let degF = cold; degF <= 60; degF += 0.02)
        most = Math.max(most, lbPerDay(drawn, degF, 60 + margin - degF));
      expectNear(value * 6.607, most, 1e-3);
    }),
  );
});

test('the mass into the water counts the extra', () => {
  const { outputs } = run('methanol', SATURATED);
  expectNear(outputs.massRate, (22.89 + 2.71) * 6.607, 1e-3);
});

test('the flag over 25 wt% speaks of the total only where there is one', () => {
  const says = (fields) => run('methanol', { ...BARREL, depression: 50, ...fields }).flags[0].message;
  expect(says({})).toMatch(/^The total is already corrected/);
  expect(says({})).not.toMatch('under-doses');
  for (const noTotal of [{ flow: '' }, { lean: 43 }]) expect(says(noTotal)).toMatch(/under-doses\.$/);
});

test('a depression of 10 °C is 18 °F', () => {
  expect(run('methanol', { depression: [10, 'degC'] }).outputs.wtPct).toBeCloseTo(19.8, 1);
});

test('a weak solution makes up a loss, and also the water that it brings', () => {
  const [pure, weak] = [100, 60].map((lean) => run('methanol', { depression: 20, lean }).outputs.vapourLoss);
  expectNear(weak / pure, ((100 - 21.513) / (60 - 21.513)) * (791.7 / 894.4), 1e-4);
});

test('a line that needs no methanol loses none to condensate', () => {
  expect(run('methanol', { temperature: 80, condensate: 700 }).value).toBe(0);
});

test('the rows on show add up to the total', () => {
  const line = fc.record({
    pressure: between(50, 2000),
    temperature: between(-10, 70),
    flow: between(0, 100),
    water: between(0.01, 20),
    freeWater: between(0, 20),
    lean: between(60, 100),
    waterFrom: fc.constantFrom('gas', 'rate'),
    condensate: fc.constantFrom('', 300),
  });
  fc.assert(
    fc.property(line, (fields) => {
      const { value, outputs, rows } = run('methanol', fields);
      expectNear(
        rows.reduce((sum, { key }) => sum + (PARTS.includes(key) ? outputs[key] : 0), 0),
        value,
        1e-12,
      );
    }),
  );
});

test.each([{}, { ...BARREL, flow: '' }, SATURATED])(
  '%j has the note on vapour losses, and no likely range',
  (fields) => {
    const { constraints, likely } = run('methanol', fields);
    expect(constraints[0]).toMatch(/^The total includes.*Vapour-phase losses are not included/);
    expect(likely).toEqual({});
  },
);

test('dose.csv: no unflagged total is over 10 % short, and the ordinary median is at most 40 % over', () => {
  const lbPerGal = 6.607;
  const doses = readTable('dose').map((row) => {
    const line = fieldsIn(row, {
      sg: 'sg',
      pressure: 'p2_psia',
      temperature: 't2_f',
      inletPressure: 'p1_psia',
      inletTemp: 't1_f',
    });
    const { value, flags } = run('methanol', { ...line, flow: 1 });
    return { kind: row.text('kind'), flags, ratio: (value * lbPerGal) / row.number('methanol_lb_mmscf') };
  });
  expect(doses.filter(({ flags, ratio }) => flags.length === 0 && !(ratio >= 0.9))).toEqual([]);
  const ordinary = doses
    .flatMap(({ kind, ratio }) => (kind === 'ordinary' ? ratio : []))
    .sort((a, b) => a - b);
  expect(ordinary[Math.floor(ordinary.length / 2)]).toBeLessThanOrEqual(1.4);
});

testFieldErrors('methanol', [
  [{ condensate: -1 }, 'condensate', 'Must be at least 0 bbl/d.'],
  // Hammerschmidt's 40.7 wt% is within reach, and Nielsen–Bucklin's is not.
  [{ depression: 50, lean: 43 }, 'lean', 'Too weak: this depression needs more than 45.6 wt%.'],
]);

testMarks('methanol', [
  [{ depression: 60 }, 'strength', 'depression'],
  [{ temperature: -5 }, 'strength', 'temperature'],
  [{ depression: 50, lean: 48 }, 'leanMargin', 'lean'],
  [{ pressure: 1300 }, 'pressure', 'pressure'],
  [{ temperature: 105 }, 'temperature', 'temperature'],
]);

const BASE = ['hammerschmidtMethanol', 'towlerMokhatab'];

testNamedMethods('methanol', [
  [{ ...BARREL, depression: 24.3 }, [...BASE, 'moshfeghian']],
  [{ ...BARREL, depression: 24.4 }, [...BASE, 'nielsenBucklin', 'moshfeghian']],
  [{ inletTemp: 90 }, [...BASE, 'bukacek', 'moshfeghian']],
  [{ ...BARREL, depression: 20, pressure: '' }, ['hammerschmidtMethanol']],
]);

testTrends('methanol', [
  ['depression', 1, 24, 'rises'],
  ['freeWater', 0, 50, 'rises'],
  ['flow', 0, 50, 'rises'],
  ['lean', 40, 100, 'falls'],
]);
