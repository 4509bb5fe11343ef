import { psia, run } from '@tests/support/run';

test.each([
  ['hydrate', { pressure: -20 }, 'pressure', 'Must be above −14.6959 psig (a perfect vacuum).'],
  [
    'hydrate',
    { pressure: [-101.325, 'kPag'] },
    'pressure',
    'Must be above −101.325 kPag (a perfect vacuum).',
  ],
  ['hydrate', { pressure: psia(15001) }, 'pressure', 'Must be at most 15,000 psia.'],
  ['hydrate', { pressure: '1,200' }, 'pressure', '1200 or 1.2?'],
  ['hydrate', { pressure: '20,000' }, 'pressure', '20000 or 20?'],
  ['hydrate', { pressure: [600, 'furlong'] }, 'pressure', /unit/],
  ['hydrate', { sg: '' }, 'sg', 'Enter a number.'],
  ['hydrate', { temperature: [-273.15, 'degC'] }, 'temperature', 'Must be above −273.15 °C (absolute zero).'],
  ['methanol', { water: -1 }, 'water', 'Must be at least 0 bbl/d.'],
  ['glycol', { depression: 85, lean: 65 }, 'lean', 'Too weak: this depression needs more than 69.3 wt%.'],
  ['glycol', { rich: 80 }, 'rich', /below the lean/],
  ['glycol', { rich: 85 }, 'rich', /below the lean/],
  ['letdown', { p2: 800 }, 'p2', /below inlet/],
  ['expander', { p2: [70, 'barg'] }, 'p2', /below inlet/],
  ['expander', { efficiency: 101 }, 'efficiency', 'Must be at most 100 %.'],
  ['blowdown', { target: 1000 }, 'target', /below start/],
  ['blowdown', { back: 101 }, 'back', /above the target/],
  ['blowdown', { orifice: 0 }, 'orifice', 'Must be above 0 in.'],
  ['blowdown', { mode: 'fast' }, 'mode', /listed/],
  ['purge', { cf: 20.9 }, 'cf', /below the start/],
  ['purge', { mode: 'cycles', charge: 0 }, 'charge', /above atmospheric/],
  ['propane', { liquid: -21 }, 'liquid', /colder than the evaporator/],
  ['propane', { evaporator: -100, liquid: 200 }, 'liquid', /Too warm/],
  ['propane', { mode: 'gas', gasOut: 60 }, 'gasOut', /colder than it enters/],
  ['propane', { mode: 'gas', gasOut: -21 }, 'gasOut', /colder than the evaporator/],
  ['linefill', { id: ['4,026', 'mm'] }, 'id', '4026 or 4.026?'],
  ['vessel', { level: [72.01, 'in'] }, 'level', 'Must be at most 72 in, the inside height.'],
  ['vessel', { level: [100.1, '%'] }, 'level', 'Must be at most 100 %, the inside height.'],
  [
    'converter',
    { pressure: [-1.02, 'barg'] },
    'pressure',
    'Must be at least −1.01325 barg (a perfect vacuum).',
  ],
  ['converter', { category: 'temperature', temperature: [-1, 'K'] }, 'temperature', /absolute zero/],
])('%s refuses %j', (tool, fields, key, message) => {
  const result = run(tool, fields);
  expect(result).toMatchObject({ value: null, error: null, methodId: expect.any(String) });
  expect(result.fieldErrors).toEqual({ [key]: expect.any(String) });
  expect(result.fieldErrors[key]).toMatch(message);
});

test('glycol that is too weak still shows the strength needed', () => {
  expect(run('glycol', { depression: 85, lean: 65 }).outputs).toMatchObject({
    rate: null,
    wtPct: expect.closeTo(69.3, 1),
    massRate: null,
  });
});

test('"4,026" in is 4.026', () => {
  expect(run('linefill', { id: '4,026' }).value).toBeCloseTo(88.405, 3);
});

test.each([
  { diameter: [72, 'in'], level: [1828.8, 'mm'] },
  { diameter: [80, 'in'], level: [6.66667, 'ft'] },
  { orientation: 'vertical', heads: 'hemispherical', length: 0, level: [100, '%'] },
])('a vessel filled to the top is exactly full: %j', (fields) => {
  expect(run('vessel', fields).outputs).toMatchObject({
    percentFull: expect.closeTo(100, 9),
    vapour: expect.closeTo(0, 9),
  });
});

test('a target of 0 psig still meets the back pressure after its chip has rounded it', () => {
  expect(run('blowdown', { target: psia(14.6959) }).value).toBeCloseTo(
    run('blowdown', { target: 0 }).value,
    1,
  );
});

test('inputs that are hidden or replaced are ignored', () => {
  expect(run('purge', { charge: 'x' }).value).toBe(run('purge').value);
  expect(run('gas', { C2: 'x' }).value).toBe(run('gas').value);
  expect(run('linefill', { z: 0.92, sg: 'x' })).toMatchObject({ fieldErrors: {}, methodIds: ['linePack'] });
});

test.each([
  [85, false],
  [86.89, false],
  [86.9, true],
  [87.1, true],
  [87.11, false],
])('an analysis with %d % methane and 13 % of others: accepted is %s', (C1, accepted) => {
  const { error, outputs } = run('gas', { gas: 'mixture', C1 });
  expect(error).toBe(accepted ? null : 'Total must be 100 %');
  expect(Object.values(outputs).filter((value) => value !== null)).toHaveLength(accepted ? 5 : 0);
});

test.each([
  ['velocity', { id: '1e-200' }],
  ['hydrate', { pressure: psia(1e-20) }],
])('%s cannot compute %j', (tool, fields) => {
  expect(run(tool, fields)).toMatchObject({ value: null, error: 'Cannot compute with these inputs.' });
});

test.each([49.9, 110.1, NaN])('an atmosphere of %d kPa gives no result', (atmPressureKpa) => {
  expect(run('hydrate', {}, { atmPressureKpa })).toMatchObject({
    value: null,
    error: expect.stringMatching(/50 to 110 kPa/),
  });
});
