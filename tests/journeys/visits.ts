import * as fc from 'fast-check';
import { placesCaret, textAfter } from '@tests/support/entryModel';
import { accepted, remembering, type Journeys, type Operator } from './operator';

const TAPS: Record<string, string> = { tap: 'input', '±': 'sign', chip: 'unit' };

/** `tap`, `±` and `chip` act on the field named after a colon, or else on the last one named. The rest is typed. */
async function work(app: Operator, steps: string, firstKey: string): Promise<void> {
  let key = firstKey;
  for (const step of steps.split(' ')) {
    const [action = '', named] = step.split(':');
    key = named ?? key;
    await (TAPS[action] ? app.tapId(`${TAPS[action]}-${key}`) : app.keys(action));
  }
}

/** The tool, the steps, and what its fields then hold. The steps start at the first of those fields. */
const CASES: [string, string, Record<string, string>][] = [
  ['expander', 'tap ± 40', { t1: '-40' }],
  ['expander', 'tap 40 ± tap:p1 tap:t1 45 ±', { t1: '-45', p1: '900' }],
  ['expander', 'tap 10 ± tap:p1 tap:t1 20', { t1: '20' }],
  ['linefill', 'tap 50 ±:temperature 5', { pressure: '50', temperature: '-5' }],
  ['linefill', 'tap 6 chip:length 2', { id: '6', length: '2' }],
  ['converter', 'tap 5', { pressure: '5' }],
  ['expander', 'tap 20', { t1: '20' }],
  ['expander', 'tap ±', { t1: '-30' }],
  ['expander', '± ±', { t1: '30' }],
  ['expander', 'tap tap:p1', { t1: '-30', p1: '900' }],
  ['expander', 'tap -4', { t1: '-4' }],
  ['expander', 'tap 40-', { t1: '-40' }],
  ['expander', 'tap 1e-2', { t1: '1e-2' }],
  ['expander', 'tap tap 5', { t1: '-305' }],
  ['expander', 'tap tap ± 5', { t1: '305' }],
  ['linefill', '± tap 20', { temperature: '-20' }],
  ['linefill', 'tap 2 ± 0', { temperature: '-20' }],
  ['linefill', 'tap 8 ± tap 0', { temperature: '-80' }],
  ['linefill', 'tap chip 20', { temperature: '20' }],
  ['linefill', '± chip tap 20', { temperature: '-20' }],
  ['linefill', 'tap:id chip:length tap 2', { length: '2', id: '4.026' }],
  ['linefill', 'tap 5 tap:id tap:temperature 5 ± 0', { temperature: '-50' }],
];

const HELD = { pressure: '5', temperature: '-30' };
type FieldKey = keyof typeof HELD;

const STEP = fc.record({
  key: fc.constantFrom<FieldKey>('pressure', 'temperature', 'temperature'),
  action: fc.constantFrom('tap', 'tap', '±', '±', 'chip', '-', '5', '5', '0', '7'),
});

/** Checks both fields after every step. Second taps are left out, since where they land depends on the type's width. */
async function followModel(app: Operator, steps: { key: FieldKey; action: string }[]): Promise<void> {
  const values = {
    pressure: { value: HELD.pressure, unit: 'psig' },
    temperature: { value: HELD.temperature, unit: 'degF' },
  };
  await app.launch('/tool/linefill', { ...accepted(), ...remembering('linefill', values) });
  const texts = { ...HELD };
  let visit = { key: 'pressure' as FieldKey, held: HELD.pressure, keys: ['tap'] };
  await work(app, 'tap', visit.key);

  for (const { key, action } of steps) {
    const isNew = action in TAPS && key !== visit.key;
    if (action === 'chip' && !isNew) continue;
    if (isNew) visit = { key, held: texts[key], keys: [] };
    // The model does not convert, so a chip is followed by a digit that replaces what it made.
    const keys = [...visit.keys, action === 'chip' ? '9' : action];
    if (placesCaret(keys, keys.length - 1)) continue;
    await work(app, action === 'chip' ? 'chip 9' : action, key);
    visit.keys = keys;
    texts[visit.key] = textAfter(visit.held, keys);
    for (const [field, text] of Object.entries(texts)) await app.holds(`input-${field}`, text);
  }
}

const SEQUENCES = fc.sample(fc.array(STEP, { minLength: 30, maxLength: 30 }), {
  seed: Number(process.env.SEED ?? 20270106),
  numRuns: 6,
});

export const visits: Journeys = {
  ...Object.fromEntries(
    CASES.map(([toolId, steps, fields]): [string, Journeys[string]] => [
      `in ${toolId}, "${steps}" gives ${Object.values(fields).join(' and ')}`,
      async (app) => {
        await app.launch(`/tool/${toolId}`);
        await work(app, steps, Object.keys(fields)[0] ?? '');
        for (const [key, text] of Object.entries(fields)) await app.holds(`input-${key}`, text);
      },
    ]),
  ),

  ...Object.fromEntries(
    SEQUENCES.map((steps, at): [string, Journeys[string]] => [
      `random keys follow the model of a visit, run ${at + 1}`,
      (app) => followModel(app, steps),
    ]),
  ),

  'Reset ends a visit, even where it changes no text': async (app) => {
    await app.launch('/tool/expander');
    for (const steps of ['tap 10 ±', 'tap ±']) {
      await work(app, steps, 't1');
      await app.tap('Reset inputs');
      await work(app, 'tap 20', 't1');
      await app.holds('input-t1', '20');
      await app.tap('Reset inputs');
    }
  },

  'a lone minus is no error until its visit ends': async (app) => {
    await app.launch('/tool/hydrate');
    await work(app, '±', 'temperature');
    await app.holds('input-temperature', '-');
    await app.lacks('error-temperature');
    await app.lacks('result-error');
    await app.reads('result-value', '—');
    await work(app, 'tap', 'pressure');
    await app.reads('error-temperature', /no digits/);
  },

  'an example stays marked through a visit and a chip, until its number is typed': async (app) => {
    await app.launch('/tool/vessel');
    await work(app, 'tap:length chip tap:diameter', '');
    await app.reads('example-length', 'Example');
    await app.reads('example-diameter', 'Example');
    await app.holds('input-diameter', '6');
    await app.keys('6');
    await app.lacks('example-diameter');
    await app.reads('example-length', 'Example');
  },

  ...Object.fromEntries(
    (
      [
        ['si', '935', '93'],
        ['si', '93.5.', '93.5'],
        ['si', '1013', '101.325'],
        ['field', '135', '13'],
        ['field', '1013', '14.696'],
        ['field', '101.3', '14.696'],
      ] as const
    ).map(([unitSystem, keys, kept]): [string, Journeys[string]] => [
      `an atmosphere typed as ${keys} in ${unitSystem} units leaves ${kept} in use`,
      async (app) => {
        await app.launch('/settings', accepted({ unitSystem }));
        await work(app, `tap ${keys}`, 'atmosphere');
        await app.tap('Back');
        await app.reads('toast', new RegExp(`^Atmosphere not saved\\. Still ${kept} `));
      },
    ]),
  ),
};
