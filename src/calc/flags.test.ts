import { TOOL_LIST } from '@/calc/tools';
import { psia, run } from '@tests/support/run';

const SI = { unitSystem: 'si', stdCondition: 'si' };
const messages = (...args) => run(...args).flags.map(({ heading, message }) => `${heading}: ${message}`);

describe.each(TOOL_LIST.filter(({ methodId }) => methodId))('$id', ({ id, choices = [] }) => {
  const modes = choices.flatMap(({ key, options, picker }) =>
    picker ? [] : options.map((option) => ({ [key]: option.id })),
  );

  test.each([{}, ...modes, ...(id === 'gas' ? [{ gas: 'mixture' }] : [])])(
    'defaults %j raise no flag',
    (fields) => {
      for (const settings of [{}, SI]) {
        expect(run(id, fields, settings)).toMatchObject({
          value: expect.any(Number),
          flags: [],
          error: null,
        });
      }
    },
  );
});

test('a flag gives the value, the limit and which way the answer errs, and the value stays', () => {
  expect(run('methanol', { depression: 30 })).toMatchObject({
    value: expect.any(Number),
    outOfRange: [expect.any(String)],
    flags: [
      {
        kind: 'published',
        heading: 'Outside published range',
        message:
          'Needs 29.1 wt%; published up to 25 wt%. Above that it under-doses, so the total uses Nielsen–Bucklin’s strength.',
        inputKey: 'depression',
      },
    ],
  });
});

test('digits are added until the value differs from its limit', () => {
  expect(messages('methanol', { depression: 24.33 })[0]).toMatch('Needs 25.01 wt%; published up to 25 wt%');
  expect(messages('expander', { p1: 1400.4, p2: 500 })[0]).toMatch('1,400.4 psig; checked up to 1,400 psig');
});

test('flags and constraints speak the user’s units', () => {
  expect(messages('hydrate', { sg: 0.57 }, SI)[0]).toMatch('can read 8.3 °C high');
  expect(messages('blowdown', { p1: [110, 'bara'] })[0]).toMatch('110 bara; checked up to 104.5 bara');
  expect(run('glycol', {}, SI).constraints).toContain('Very strong glycol can freeze: pure EG at −12.8 °C.');
});

test('the app’s own limits are never called published', () => {
  expect(messages('expander', { k: 1.6 }).join()).not.toMatch(/published/i);
});

test('900 psig and 40 °F let down to 60 psig is about −31 °F, below an MDMT of −20 °F', () => {
  const result = run('letdown', { p1: 900, t1: 40, p2: 60, mdmt: -20 });
  // The real outlet, with some condensation, is about −31 °F. The method leaves that out, and says so.
  expect(Math.abs(result.value + 31)).toBeLessThan(5);
  expect(result.outOfRange).toEqual(['jouleThomson.outletTpr.checked']);
  expect(result.flags).toContainEqual(
    expect.objectContaining({ kind: 'limit', heading: 'Below your MDMT', inputKey: 'mdmt' }),
  );
});

// The hydrate temperature here is 54.85 °F, and the letdown's outlet 33.66 °F.
const HYDRATE = { pressure: psia(500), sg: 0.7 };
const LETDOWN = { p1: psia(1000), t1: 80, p2: psia(300) };

test.each([
  ['hydrate', { ...HYDRATE, temperature: 54.8 }, ['Hydrates can form']],
  ['hydrate', { ...HYDRATE, temperature: 54.9 }, ['Close to hydrate temperature']],
  ['hydrate', { ...HYDRATE, temperature: 59.8 }, ['Close to hydrate temperature']],
  ['hydrate', { ...HYDRATE, temperature: 59.9 }, []],
  [
    'letdown',
    { ...LETDOWN, hydrateTemp: 33.7 },
    ['Below your hydrate temperature', 'Hydrates can form in wet gas'],
  ],
  [
    'letdown',
    { ...LETDOWN, hydrateTemp: 33.6, mdmt: 28.7 },
    ['Close to your MDMT', 'Close to your hydrate temperature', 'Hydrates can form in wet gas'],
  ],
  ['letdown', { ...LETDOWN, mdmt: 28.6 }, ['Hydrates can form']],
  // Propane boils at −43.8 °F at sea level.
  ['propane', { evaporator: -44 }, ['Chiller under vacuum']],
  ['propane', { evaporator: -43.5 }, []],
])('plant limits: %s %j', (tool, fields, headings) => {
  const result = run(tool, fields);
  expect(result.flags.map(({ heading }) => heading)).toEqual(headings);
  expect(result).toMatchObject({ value: expect.any(Number), outOfRange: [] });
});

test.each([
  ['linefill', {}, ['linePack', 'sutton', 'kareemZ']],
  ['linefill', { pressure: 20 }, ['linePack', 'sutton', 'virialZ']],
  ['velocity', { z: 0.9 }, ['erosional']],
  ['blowdown', {}, ['orificeDischarge', 'sutton', 'kareemZ', 'virialZ']],
  ['letdown', {}, ['jouleThomson', 'sutton', 'kareemHeat', 'kareemZ', 'towlerMokhatab']],
  ['propane', { mode: 'gas' }, ['latentHeat', 'kareemHeat', 'sutton']],
  ['gas', { gas: 'mixture' }, ['kareemZ', 'kay']],
  ['gas', { gas: 'mixture', C1: 80 }, ['kareemZ', 'kay']],
  ['linefill', { length: '' }, ['linePack', 'sutton']],
  ['purge', { mode: 'cycles', cf: '' }, ['cyclePurge']],
])('%s %j names every method it used', (tool, fields, methodIds) => {
  expect(run(tool, fields)).toMatchObject({ methodId: methodIds[0], methodIds });
});

test('an estimated Z carries its own constraint', () => {
  expect(run('linefill').constraints.join()).toMatch(/sweet natural gas/);
  expect(run('linefill', { z: 0.9 }).constraints.join()).not.toMatch(/sweet natural gas/);
});

test.each([
  ['letdown', { t1: -80 }, 'checked'],
  ['letdown', { p1: 10500 }, 'published'],
  ['linefill', { sg: 1.5, pressure: 500 }, 'checked'],
  ['linefill', { pressure: 14000 }, 'published'],
  ['gas', { gas: 'mixture', C1: 0, C3: 90, pressure: 600 }, 'checked'],
])('%s %j would be nonsense, so it has a flag and a reason instead of a value', (tool, fields, kind) => {
  const result = run(tool, fields);
  expect(result).toMatchObject({ value: null, error: expect.stringMatching(/^No result/) });
  expect(result.flags.map((flag) => flag.kind)).toContain(kind);
});
