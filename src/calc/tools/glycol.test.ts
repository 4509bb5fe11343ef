import { expectNear } from '@tests/support/expectNear';
import { run } from '@tests/support/run';
import { testFieldErrors, testSlips, testTrends } from '@tests/support/testTool';
import { glycol } from './glycol';

const BARREL = { waterFrom: 'rate', water: 1 };

test('fresh, 25 MMSCFD at 800 psig and 10 °F is dosed for the water that condenses from 100 °F', () => {
  expect(run('glycol', { pressure: 800, temperature: 10, flow: 25 })).toMatchObject({
    value: expect.closeTo(528, 0),
    flags: [],
  });
});

test('a known rate hides the gas flow', () => {
  expect(run('glycol', { ...BARREL, flow: 'x' }).fieldErrors).toEqual({});
});

test('20 °F on 1 bbl/d', () => {
  expect(run('glycol', { ...BARREL, depression: 20 })).toMatchObject({
    unit: 'gal/d',
    value: expect.closeTo(29.25, 2),
    outputs: { wtPct: expect.closeTo(34.69, 2) },
  });
});

test('a rich strength is held only when it is above the minimum', () => {
  // 70 wt% rich from 80 wt% lean takes 7 lb of lean per lb of water, and a barrel of water is 350.154 lb.
  const [held, minimum] = [70, 20].map((rich) => run('glycol', { ...BARREL, depression: 20, rich }));
  expect(held.outputs.massRate).toBeCloseTo(7 * 350.154, 2);
  expect(minimum.value).toBeCloseTo(29.25, 2);
  expect([held, minimum].map(({ rows }) => rows[0].label)).toEqual([
    'Rate to hold the rich strength',
    'Minimum rate',
  ]);
});

test('glycol that is too weak still shows the strength needed', () => {
  expect(run('glycol', { depression: 85, lean: 65 }).outputs).toMatchObject({
    rate: null,
    wtPct: expect.closeTo(69.3, 1),
    massRate: null,
  });
});

testFieldErrors('glycol', [
  [{ depression: 85, lean: 65 }, 'lean', 'Too weak: this depression needs more than 69.3 wt%.'],
  [{ rich: 80 }, 'rich', /below the lean/],
  [{ rich: 85 }, 'rich', /below the lean/],
]);

// A depression of 45 °F needs 54.4 wt%.
testSlips('glycol', [
  ['a rich strength that is too weak', { depression: 45, rich: 50 }, 'limit', 'rich', { rich: 54.5 }],
  ['a rich strength typed as a fraction', { depression: 45, rich: 0.7 }, 'limit', 'rich', { rich: 70 }],
  ['glycol that can freeze', { lean: 90, temperature: 15 }, 'checked', 'lean', { temperature: 16 }],
  [
    'strong glycol in an unknown cold',
    { ...BARREL, lean: 86, depression: 20, temperature: '' },
    'checked',
    'lean',
    { lean: 85 },
  ],
]);

testTrends('glycol', [
  ['depression', 1, 56, 'rises'],
  ['lean', 50, 100, 'falls'],
  ['rich', 36, 75, 'rises'],
]);

test('the rich strength is in view, since holding it can take several times the minimum', () => {
  expect(glycol.inputs.find(({ key }) => key === 'rich').folded).toBeFalsy();
  // From 80 wt%, a pound of water takes w / (80 − w) pounds of glycol.
  const least = run('glycol');
  const { wtPct } = least.outputs;
  expectNear(run('glycol', { rich: 72 }).value / least.value, 72 / 8 / (wtPct / (80 - wtPct)), 1e-9);
});
