import { flagKeys, run } from '@tests/support/run';

test.each([49.9, 110.1, NaN])('an atmosphere of %d kPa gives no result', (atmPressureKpa) => {
  expect(run('hydrate', {}, { atmPressureKpa })).toMatchObject({
    value: null,
    error: expect.stringMatching(/50 to 110 kPa/),
  });
});

test('crossed limits come first, then near ones, then the main method’s ranges, then the others’', () => {
  const letdown = run('letdown', { p1: 2100, t1: 230, p2: 2050, hydrateTemp: 250, mdmt: 225 });
  expect(flagKeys(letdown)).toEqual([
    'limit.hydrateTemp',
    'near.mdmt',
    'soaveFlash.t1.checked',
    'soaveFlash.p2.checked.p1',
  ]);
  expect(flagKeys(run('velocity', { c: 300, temperature: 300 }))).toEqual([
    'erosional.c.published',
    'sutton.temperature.checked',
  ]);
});

test('one cause raises one flag of each kind, however many methods see it', () => {
  const kindsFor = (...args) =>
    run(...args).flags.flatMap(({ kind, quantityKey }) => (quantityKey === 'sg' ? kind : []));
  expect(kindsFor('blowdown', { sg: 0.5 })).toEqual(['checked']);
  expect(kindsFor('hydrate', { sg: 0.5 })).toEqual(['published', 'checked']);
});

test('two causes on one field are both flagged', () => {
  expect(run('linefill', { z: 0.45 }).flags.map(({ quantityKey }) => quantityKey)).toEqual([
    'typedZ',
    'zMismatch',
  ]);
});

test('with no answer there is no limit, mark, note or likely range, and no method that may not be the one', () => {
  const { flags, marks, notes, likely, methodIds } = run('letdown', { sg: '', mdmt: 200 });
  expect([flags, marks, notes, likely]).toEqual([[], [], [], {}]);
  expect(methodIds).toEqual([]);
  expect(run('flare', { sg: '' }).methodIds).toEqual(['tipMach']);
});

test('under a range flag, "close to" still reaches as far as the nearest likely range', () => {
  const result = run('letdown', { p1: 2001, t1: 34, p2: 900, sg: 0.599, mdmt: -30 });
  expect(result.value).toBeGreaterThan(-25);
  expect(result.likely).toEqual({});
  expect(flagKeys(result)).toContain('near.mdmt');
});

test.each([
  ['hydrate', ['hydrateTemp']],
  ['expander', ['t2']],
  ['blowdown', ['time']],
  ['linefill', ['standard', 'z']],
  ['velocity', ['velocity', 'z']],
  ['gas', ['z']],
  ['glycol', []],
  ['purge', []],
  ['vessel', []],
  ['flare', []],
])('%s has a likely range on %j', (tool, keys) => {
  expect(Object.keys(run(tool).likely).sort()).toEqual(keys);
});
