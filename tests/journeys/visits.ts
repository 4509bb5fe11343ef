import { accepted, keyId, keyIn, tapEach, type Journeys, type Operator } from './operator';

/** A step is `tap:<field>`, `chip:<field>`, the name of a key, or characters of the keypad. A leading `2x` doubles its tap. */
async function work(app: Operator, steps: string): Promise<void> {
  for (const step of steps.split(' ')) {
    const [action = '', field] = step.replace(/^2x/, '').split(':');
    const keys = /^[a-z]/.test(action) ? [action] : [...action];
    const targets = field ? [`${action === 'tap' ? 'input' : 'unit'}-${field}`] : keys.map(keyId);
    for (const target of targets) await (step.startsWith('2x') ? app.doubleTap(target) : app.tapId(target));
  }
}

/** The tool, the steps, and what its fields then hold. */
const CASES: [string, string, Record<string, string>][] = [
  ['hydrate', '2xtap:pressure 20', { pressure: '20' }],
  ['expander', '2xtap:t1 20', { t1: '20' }],
  ['expander', 'tap:t1 chip:t1 tap:t1 20', { t1: '20' }],
  ['expander', 'tap:t1 4-0', { t1: '-40' }],
  ['expander', 'tap:t1 2x- 40', { t1: '-40' }],
  ['expander', 'tap:p1 4', { p1: '4' }],
  ['expander', 'tap:p1 2x5 2x.', { p1: '55.' }],
  ['expander', 'tap:t1 back 5', { t1: '-35' }],
  ['expander', 'tap:t1 40- tap:t1 45', { t1: '45' }],
  ['expander', 'tap:t1 tap:p1 done', { t1: '-30', p1: '900' }],
  ['expander', 'tap:p1 2xnext 7 next clear', { p1: '900', t1: '7', p2: '' }],
  ['linefill', 'tap:id 6 chip:length 2', { id: '6', length: '2' }],
  ['converter', 'tap:pressure -5', { pressure: '-5' }],
];

export const visits: Journeys = {
  ...Object.fromEntries(
    CASES.map(([toolId, steps, fields]): [string, Journeys[string]] => [
      `in ${toolId}, "${steps}" gives "${Object.values(fields).join('" and "')}"`,
      async (app) => {
        await app.launch(`/tool/${toolId}`);
        await work(app, steps);
        for (const [key, text] of Object.entries(fields)) await app.holds(`input-${key}`, text);
      },
    ]),
  ),

  'a hardware keyboard follows the same rule, and its comma is never guessed at': async (app) => {
    await app.launch('/tool/expander');
    for (const [field, keys, text] of [
      ['t1', '4-0', '-40'],
      ['sg', '0.6.5', '0.65'],
      ['efficiency', '80,5', '80,5'],
      ['p2', '3e2', '3e2'],
      ['p1', '1,200', '1,200'],
    ] as const) {
      await app.tapId(`input-${field}`);
      await app.keys(keys);
      await app.holds(`input-${field}`, text);
    }
    await app.reads('error-p1', '1200 or 1.2?');
  },

  'the keypad is up only while a field is open': async (app) => {
    await app.launch('/tool/purge');
    await app.tapId('unit-volume');
    await app.lacks('keypad');
    await app.tap('Pressure cycles');
    for (const leave of [
      () => app.tapId('key-done'),
      () => app.tap('Dilution'),
      () => app.tap('Reset inputs'),
    ]) {
      await app.tap('Pressure cycles');
      await app.tapId('input-charge');
      await app.reads('keypad', /^123.*Done$/);
      await leave();
      await app.lacks('keypad');
    }
    await work(app, 'tap:vent next');
    await app.lacks('keypad');
  },

  'a lone minus or point is no error until its field is left': async (app) => {
    await app.launch('/tool/hydrate');
    for (const key of '-.') {
      await keyIn(app, 'temperature', key);
      await app.holds('input-temperature', key);
      await app.lacks('error-temperature');
      await app.lacks('result-error');
      await app.tapId('key-done');
      await app.reads('error-temperature', /no digits/);
    }
  },

  'an example stays marked through a visit and a chip, until its number is typed': async (app) => {
    await app.launch('/tool/vessel');
    await work(app, 'tap:length chip:length tap:diameter');
    await app.reads('example-length', 'Example');
    await app.reads('example-diameter', 'Example');
    await work(app, '6');
    await app.lacks('example-diameter');
    await app.reads('example-length', 'Example');
  },

  'only the last chip’s Keep is offered': async (app) => {
    await app.launch('/tool/vessel');
    await work(app, 'tap:diameter 48 tap:length 90 chip:diameter chip:length');
    await app.seesNo('Keep 48 in');
    await app.tap('Keep 90 in');
    await app.seesNo(/^Keep /);
    await app.holds('input-length', '90');
  },

  'the atmosphere takes its value when its field is left, and then follows the unit system': async (app) => {
    await app.launch('/settings');
    await keyIn(app, 'atmosphere', '93');
    await app.tap('SI');
    await app.reads('toast', 'Atmosphere not saved. Still 14.696 psia.');
    await app.holds('input-atmosphere', '101.325');
    await keyIn(app, 'atmosphere', '93');
    await app.sees(/^In use: 101\.325 kPaa/);
    await tapEach(app, 'Done', 'Field (US)');
    await app.holds('input-atmosphere', '13.489');
    await work(app, 'chip:atmosphere done');
    await app.tap('SI');
    await app.holds('input-atmosphere', '93');
  },

  ...Object.fromEntries(
    (
      [
        ['si', '760', '101.325'],
        ['si', '1013', '101.325'],
        ['field', '135', '14.696'],
      ] as const
    ).map(([unitSystem, keys, kept]): [string, Journeys[string]] => [
      `an atmosphere typed as ${keys} in ${unitSystem} units leaves ${kept} in use`,
      async (app) => {
        await app.launch('/settings', accepted({ unitSystem }));
        await keyIn(app, 'atmosphere', keys);
        await app.tap('Back');
        await app.reads('toast', new RegExp(`^Atmosphere not saved\\. Still ${kept} `));
      },
    ]),
  ),
};
