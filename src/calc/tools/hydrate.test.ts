import { INITIAL_SETTINGS } from '@/domain/settings';
import { sendTo, typeInto } from '@tests/support/handOver';
import { psia, run } from '@tests/support/run';
import { testFieldErrors, testLimits, testMarks, testSlips, testTrends } from '@tests/support/testTool';
import { evaluateTool } from '../index';

// The hydrate temperature here is 54.85 °F.
const GAS = { pressure: psia(500), sg: 0.7 };

test('500 psia at gravity 0.7', () => {
  const { outputs } = run('hydrate', { ...GAS, temperature: 70 });
  expect(outputs.hydrateTemp).toBeCloseTo(54.85, 2);
  expect(outputs.margin).toBeCloseTo(15.15, 2);
});

test('with no line temperature the risk reads "not checked"', () => {
  expect(run('hydrate')).toMatchObject({
    notes: ['Hydrate risk: not checked.'],
    marks: [],
    outputs: { margin: null },
  });
  expect(run('hydrate', { temperature: 70 })).toMatchObject({
    notes: [],
    marks: [{ label: 'Line', value: 70, flagged: false }],
  });
});

testFieldErrors('hydrate', [
  [{ pressure: -20 }, 'pressure', 'Must be above −14.6959 psig (a perfect vacuum).'],
  [{ pressure: [-101.325, 'kPag'] }, 'pressure', 'Must be above −101.325 kPag (a perfect vacuum).'],
  [{ pressure: psia(15001) }, 'pressure', 'Must be at most 15,000 psia.'],
  [{ pressure: '1,200' }, 'pressure', '1200 or 1.2?'],
  [{ pressure: '20,000' }, 'pressure', '20000 or 20?'],
  [{ pressure: [600, 'furlong'] }, 'pressure', /unit/],
  [{ sg: '' }, 'sg', 'Enter a number.'],
  [{ sg: 0.059 }, 'sg', 'Must be at least 0.06.'],
  [{ sg: 3.01 }, 'sg', 'Must be at most 3.'],
  [{ temperature: [-273.15, 'degC'] }, 'temperature', 'Must be above −273.15 °C (absolute zero).'],
  [{ temperature: 1501 }, 'temperature', 'Must be at most 1,500 °F.'],
]);

test('a result under absolute zero is withheld', () => {
  expect(run('hydrate', { pressure: psia(1e-20) })).toMatchObject({
    value: null,
    error: 'Cannot compute with these inputs.',
  });
});

const FORMS = 'Hydrates can form: temperature';
const CLOSE = 'Close to hydrate temperature: temperature';
const { value: estimate, likely } = run('hydrate', GAS);
const clear = Math.max(estimate + 5, likely.hydrateTemp.high + 2);

testLimits('hydrate', [
  [{ ...GAS, temperature: 54.8 }, [FORMS]],
  [{ ...GAS, temperature: estimate }, [FORMS]],
  [{ ...GAS, temperature: 54.9 }, [CLOSE]],
  [{ ...GAS, temperature: 59.8 }, [CLOSE]],
  [{ ...GAS, temperature: clear }, [CLOSE]],
  [{ ...GAS, temperature: clear + 0.01 }, []],
]);

testMarks('hydrate', [
  [{ pressure: 30 }, 'pressure', 'pressure'],
  [{ pressure: 5100 }, 'pressure', 'pressure'],
  [{ sg: 0.065 }, 'sg', 'sg'],
]);

test('an estimate under freezing, or at a wellhead, has a likely range and no range flag', () => {
  for (const pressure of [60, 3500])
    expect(run('hydrate', { pressure })).toMatchObject({
      outOfRange: [],
      likely: { hydrateTemp: expect.anything() },
    });
});

test('for lean gas at 3358 psia the range lies below the estimate, and holds the real 67.95 °F', () => {
  const { value, likely } = run('hydrate', { pressure: psia(3358), sg: 0.5841 });
  expect(likely.hydrateTemp.high).toBe(value);
  expect(likely.hydrateTemp.low).toBeLessThan(67.95);
});

testSlips('hydrate', [['gravity lighter than methane', { sg: 0.065 }, 'checked', 'sg', { sg: 0.65 }]]);

testLimits('hydrate', [
  [{ pressure: 30, temperature: 28 }, ['Water can freeze: temperature']],
  [{ pressure: 30, temperature: 36 }, ['Close to freezing: temperature']],
  [{ pressure: 30, temperature: 38 }, []],
]);

test('hydrate risk leads to a methanol rate with no number typed twice', () => {
  const held = typeInto('methanol', {}, { depression: 3 });
  const values = sendTo('methanol', held, ['hydrate', { ...GAS, temperature: 40 }]);
  const { outputs, flags } = evaluateTool('methanol', values, INITIAL_SETTINGS);
  expect(outputs.depression).toBeCloseTo(54.85 - 40 + 5, 2);
  expect(flags).toEqual([]);
});

testTrends('hydrate', [
  ['pressure', 200, 900, 'rises'],
  ['sg', 0.6, 0.75, 'rises'],
]);

test('near freezing both hydrates and ice are checked, and the scale says which is nearer', () => {
  const nearer = (fields) => {
    const { flags, marks } = run('hydrate', { sg: 0.7, ...fields });
    return [...flags.map(({ heading }) => heading), ...marks.map(({ label }) => label)];
  };
  expect(nearer({ pressure: 83, temperature: 37.2 })).toEqual([
    'Close to hydrate temperature',
    'Line',
    'Hydrates',
  ]);
  expect(nearer({ pressure: 50, temperature: 36 })).toEqual(['Close to freezing', 'Line', 'Ice']);
});
