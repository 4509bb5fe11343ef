import * as fc from 'fast-check';
import { TOOLS } from '@/calc/tools';
import { between } from '@tests/support/arbitraries';
import { analysis } from '@tests/support/gasStates';
import { deliveryTo, handedTo, sendTo, typeInto } from '@tests/support/handOver';
import { buildForm, entryOf, markOf } from './form';
import { INITIAL_SETTINGS } from './settings';

/** Written apart from the tools' own declarations. */
const CONSTANTS = { methanol: ['margin', 'lean'], glycol: ['margin'], blowdown: ['k', 'cd'], purge: [] };
const ESTIMATES = ['depression', 'hydrateTemp', 'inletPressure', 'z'];
/** Venting to the atmosphere is no example. */
const USUAL_DEFAULTS = ['back', 'vent'];

const some = (fields) => fc.record(fields, { requiredKeys: [] });
const sender = (tool, fields) => fc.tuple(fc.constant(tool), some(fields));
const GAS = { sg: between(0.66, 0.8), h2s: between(0, 3) };

const LINES = [
  sender('hydrate', { ...GAS, pressure: between(100, 2000), temperature: between(10, 70) }),
  sender('letdown', { ...GAS, p1: between(500, 2000), t1: between(60, 140), hydrateTemp: between(30, 60) }),
];
const SYSTEMS = [
  sender('linefill', { id: between(2, 20), length: between(100, 9000), sg: GAS.sg, z: between(0.8, 1) }),
  sender('vessel', { diameter: between(4, 9), length: between(5, 30), level: between(0, 3) }),
];
const CASES = { methanol: LINES, glycol: LINES, blowdown: SYSTEMS, purge: SYSTEMS };

const anyPipe = sender('pipe', { nps: fc.constantFrom('2', '4', '8') });
const anyGas = between(0, 9).map((H2S) => ['gas', analysis({ C1: 88 - H2S, C2: 8, CO2: 4, H2S })]);

function anyEdit(tool) {
  const { inputs, choices = [] } = TOOLS[tool];
  return fc.oneof(
    ...inputs.map(({ key }) => fc.record({ [key]: fc.oneof(between(0, 100), fc.constant('')) })),
    ...choices.map(({ key, options }) =>
      fc.record({ [key]: fc.constantFrom(...options.map(({ id }) => id)) }),
    ),
  );
}

/** The values after a chain of typing, choices and hand-offs. */
const anyHistory = (tool, senders) =>
  fc
    .array(fc.oneof({ weight: 8, arbitrary: anyEdit(tool) }, anyPipe, anyGas, ...senders), {
      maxLength: 25,
      size: 'max',
    })
    .map((steps) =>
      steps.reduce((values, step) => {
        if (!Array.isArray(step)) return typeInto(tool, values, step);
        return deliveryTo(tool, ...step) ? sendTo(tool, values, step) : values;
      }, {}),
    );

test.each(Object.entries(CASES))(
  'after a case arrives in %s, every field was sent, is empty, is a constant, or is marked',
  (tool, senders) => {
    fc.assert(
      fc.property(anyHistory(tool, senders), fc.oneof(...senders), (before, last) => {
        const sent = handedTo(tool, ...last);
        const [was, form] = [before, sendTo(tool, before, last)].map((values) =>
          buildForm(TOOLS[tool], values, INITIAL_SETTINGS),
        );
        for (const input of TOOLS[tool].inputs.filter(({ key }) => !(key in sent))) {
          const { value, origin } = entryOf(form, input);
          expect(value).toBe(ESTIMATES.includes(input.key) ? '' : entryOf(was, input).value);
          const isUsual =
            CONSTANTS[tool].includes(input.key) ||
            (USUAL_DEFAULTS.includes(input.key) && origin === 'default');
          expect([input.key, markOf(form, input) !== undefined]).toEqual([
            input.key,
            value !== '' && !isUsual,
          ]);
        }
        for (const { key } of form.choices) expect(form.chosen[key]).toBe(sent[key] ?? was.chosen[key]);
      }),
    );
  },
);

test.each(['linefill', 'velocity', 'blowdown'])(
  'two values sent to %s in either order give the same form',
  (tool) => {
    fc.assert(
      fc.property(anyHistory(tool, SYSTEMS), anyPipe, anyGas, (before, pipe, gas) => {
        const [first, second] = [
          [pipe, gas],
          [gas, pipe],
        ].map((order) => order.reduce((values, from) => sendTo(tool, values, from), before));
        expect(first).toEqual(second);
        const sent = { ...handedTo(tool, ...pipe), ...handedTo(tool, ...gas) };
        for (const key of Object.keys(before).filter((held) => !(held in sent)))
          expect(first[key]).toEqual(before[key]);
      }),
    );
  },
);
