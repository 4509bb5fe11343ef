import { expectNear } from '@tests/support/expectNear';
import { psia, run } from '@tests/support/run';
import { expectOutputs, fieldsIn } from '@tests/support/tableRows';
import { testFieldErrors, testMarks, testNamedMethods, testSlips, testTrends } from '@tests/support/testTool';
import { readTable } from '../../../reference/table';

const PIPELINE = {
  system: 'pipeline',
  id: 12,
  length: 5,
  orifice: 4.026,
  p1: 800,
  target: 0,
  t1: 60,
  sg: 0.6,
};

test.each([
  [100, 572.3, 504.9],
  [0, 1182, 1192],
])('the vessel with Z 0.85, to %d psig', (target, isothermal, adiabatic) => {
  const { outputs } = run('blowdown', { z: 0.85, target });
  expectNear(outputs.time, isothermal, 4e-4);
  expectNear(outputs.otherTime, adiabatic, 4e-4);
  expect(run('blowdown', { z: 0.85, target, mode: 'adiabatic' }).value).toBe(outputs.otherTime);
});

test.each([
  ['isothermal', 'If adiabatic'],
  ['adiabatic', 'If isothermal'],
])('when %s, the other time reads "%s"', (mode, label) => {
  expect(run('blowdown', { mode }).rows[1]).toMatchObject({ key: 'otherTime', label });
});

test('the defaults vent 36,290 scf, at 13.04 MMSCFD to start with', () => {
  const { outputs } = run('blowdown');
  expectNear(outputs.vented, 36290, 2e-4);
  expect(outputs.peakFlow).toBeCloseTo(13.04, 2);
});

test('a typed Z serves for the gas vented at both pressures', () => {
  expectNear(
    run('blowdown', { z: 0.85 }).outputs.vented,
    (500 * (900 / 0.85) * (519.67 / 539.67)) / 14.696,
    1e-9,
  );
});

test('a pipeline takes 1858 s, and is isothermal whatever the vessel’s model was', () => {
  for (const mode of ['isothermal', 'adiabatic'])
    expect(run('blowdown', { ...PIPELINE, mode }).value).toBeCloseTo(1858, 0);
});

test('the guideline time runs to half the gauge design pressure, where the blowdown passes it', () => {
  expectNear(run('blowdown', { z: 0.85, design: 200 }).outputs.guidelineTime, 572.3, 4e-4);
  expectNear(run('blowdown', { z: 0.85, design: 200, mode: 'adiabatic' }).outputs.guidelineTime, 504.9, 4e-4);
  expect(run('blowdown', { design: 2400 })).toMatchObject({
    outputs: { guidelineTime: null },
    notes: [expect.stringMatching('already at or under half')],
  });
  expect(run('blowdown')).toMatchObject({
    outputs: { guidelineTime: null },
    notes: ['API 521 guideline: 15 min to half of design.'],
  });
});

test('a back pressure above half of design never gets there', () => {
  expect(run('blowdown', { p1: 150, back: 90, design: 160 })).toMatchObject({
    outputs: { guidelineTime: null },
    notes: [expect.stringMatching('never gets there')],
  });
});

test.each([{}, { volume: 5 }, PIPELINE])('0.75 mm for 0.75 in raises one flag in %j', (system) => {
  expect(run('blowdown', { ...system, orifice: [0.75, 'mm'] }).flags).toMatchObject([
    { inputKey: 'orifice' },
  ]);
});

test('a pipeline has no guideline, and takes no design pressure', () => {
  const { rows, notes, inputs } = run('blowdown', { ...PIPELINE, design: 1000 });
  expect(inputs).not.toHaveProperty('design');
  expect([rows.map(({ key }) => key), notes]).toEqual([['time', 'vented', 'peakFlow'], []]);
});

test.each([{}, PIPELINE])(
  '%j is said to be for a bare orifice, and a valve’s lower Cd is no slip',
  (system) => {
    const { constraints, flags } = run('blowdown', { ...system, cd: 0.4 });
    expect(constraints.filter((text) => /likely range.*bare orifice/.test(text))).toHaveLength(1);
    expect(flags).toEqual([]);
  },
);

test('a target of 0 psig still meets the back pressure after its chip has rounded it', () => {
  expect(run('blowdown', { target: psia(14.6959) }).value).toBeCloseTo(
    run('blowdown', { target: 0 }).value,
    1,
  );
});

test('blowdown.csv', () => {
  const columns = {
    volume: 'volume_ft3',
    orifice: 'orifice_in',
    p1: 'p0_psia',
    t1: 't0_F',
    target: 'target_psia',
    back: 'back_psia',
    sg: 'sg',
    k: 'k',
    cd: 'cd',
    z: 'z',
  };
  for (const row of readTable('blowdown'))
    expectOutputs(
      run('blowdown', fieldsIn(row, columns)),
      row,
      { time: 'exact_isothermal_s', otherTime: 'exact_adiabatic_s' },
      1e-3,
    );
});

test('the two models of a vessel have likely ranges for one real time', () => {
  const [isothermal, adiabatic] = ['isothermal', 'adiabatic'].map((mode) => run('blowdown', { mode }));
  expect(adiabatic.likely.time.high).toBeGreaterThan(1.1 * adiabatic.value);
  expect(adiabatic.likely.time.low).toBeGreaterThan(0.9 * isothermal.likely.time.low);
});

test('a short line has a likely range even for a shallow drop', () => {
  expect(Object.keys(run('blowdown', { ...PIPELINE, length: 0.5, target: 700 }).likely)).toEqual(['time']);
});

testFieldErrors('blowdown', [
  [{ target: 1000 }, 'target', /below start/],
  [{ target: -5 }, 'target', /no vacuum/],
  [{ back: 101 }, 'back', /above the target/],
  [{ orifice: 0 }, 'orifice', 'Must be above 0 in.'],
  [{ cd: 1.01 }, 'cd', 'Must be at most 1.'],
  [{ mode: 'fast' }, 'mode', /listed/],
  [{ ...PIPELINE, orifice: 12 }, 'orifice', /narrower than the line/],
  [{ ...PIPELINE, id: '' }, 'id', 'Enter a number.'],
  [{ ...PIPELINE, id: 201 }, 'id', 'Must be at most 200 in.'],
  [{ ...PIPELINE, length: 0 }, 'length', 'Must be above 0 mi.'],
]);

testMarks('blowdown', [
  [{ p1: 1600 }, 'p1', 'p1'],
  [{ t1: 150 }, 't1', 't1'],
  [{ p1: 1200, t1: 20, sg: 0.7 }, 'z', 'p1'],
  [{ z: 0.75, t1: 50, sg: 0.8 }, 'richTpr', 't1'],
  [{ ...PIPELINE, orifice: 10 }, 'areaRatio', 'orifice'],
  // It reads 11 min, and takes over 20.
  [{ ...PIPELINE, length: 50, orifice: 6, target: 720 }, 'fall', 'target'],
  [{ orifice: [2, 'mm'] }, 'timeConstant', 'orifice'],
  [{ ...PIPELINE, orifice: [4, 'mm'] }, 'areaRatio', 'orifice'],
  [{ z: 0.9, sg: 1.52, p1: 300 }, 'condensing', 'p1'],
  [{ ...PIPELINE, length: 200 }, 'resistance', 'length'],
]);

describe.each([
  ['vessel', {}],
  ['pipeline', { system: 'pipeline' }],
])('a %s', (_, system) => {
  testSlips('blowdown', [
    ['gravity lighter than methane', { ...system, sg: 0.065 }, 'checked', 'sg', { sg: 0.65 }],
    ['the same, with a typed Z', { ...system, sg: 0.065, z: 0.85 }, 'checked', 'sg', { sg: 0.65 }],
    ['a typed Z that does not fit', { ...system, p1: 500, z: 0.75 }, 'checked', 'z', { z: 0.9 }],
    [
      'dense gas from gravity alone',
      { ...system, p1: 1150, t1: 35, sg: 0.8 },
      'checked',
      't1',
      { sg: 0.62, mdmt: -150 },
    ],
    [
      'an opening as wide as the vessel',
      { ...system, id: 20, length: 0.05, orifice: 19 },
      'checked',
      'orifice',
      { orifice: [19, 'mm'] },
    ],
    ['0.75 mm for 0.75 in', { ...system, orifice: [0.75, 'mm'] }, 'checked', 'orifice', { orifice: 0.75 }],
    ['a Cd with a stray zero', { ...system, cd: 0.085 }, 'checked', 'cd', { cd: 0.85 }],
  ]);
});

testSlips('blowdown', [
  ['a start above design pressure', { p1: 1000, design: 500 }, 'limit', 'design', { design: 1000 }],
]);

testNamedMethods('blowdown', [
  [{}, ['orificeDischarge', 'sutton', 'kareemZ', 'virialZ', 'soaveFlash']],
  [
    { ...PIPELINE, z: 0.87 },
    ['lineFriction', 'orificeDischarge', 'soaveFlash', 'jouleThomson', 'sutton', 'kareemZ'],
  ],
]);

testTrends('blowdown', [
  ['volume', 10, 1e4, 'rises'],
  ['orifice', 0.1, 6, 'falls'],
  ['target', 0, 990, 'falls'],
  ['p1', 110, 1500, 'rises'],
  ['cd', 0.6, 1, 'falls'],
]);
