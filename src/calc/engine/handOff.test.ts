import * as fc from 'fast-check';
import { INITIAL_SETTINGS } from '@/domain/settings';
import { describeDeliveries } from '@/format/handOffText';
import { between } from '@tests/support/arbitraries';
import { analysis } from '@tests/support/gasStates';
import { deliveries, handedTo, sendTo, typeInto } from '@tests/support/handOver';
import { psia, run, SI } from '@tests/support/run';
import { evaluateTool } from '../index';
import { TOOL_LIST } from '../tools';

const INHIBITORS = ['methanol', 'glycol'];

const resultOf = (tool, values, settings) => evaluateTool(tool, values, { ...INITIAL_SETTINGS, ...settings });

describe.each(INHIBITORS)('%s', (to) => {
  test('gets a line as typed', () => {
    expect(handedTo(to, 'hydrate', { pressure: [55, 'barg'], sg: 0.7 })).toEqual({
      pressure: ['55', 'barg'],
      temperature: ['', 'degF'],
      sg: '0.7',
      n2: ['', '%'],
      co2: ['', '%'],
    });
  });

  test('gets a letdown’s cold end as its coldest point, and the inlet as saturated', () => {
    const letdown = { p1: psia(1000), t1: 80, p2: psia(300), hydrateTemp: 50, h2s: [900, 'ppm'] };
    expect(handedTo(to, 'letdown', letdown)).toEqual({
      waterFrom: 'gas',
      pressure: ['300', 'psia'],
      temperature: [String(Math.floor(run('letdown', letdown).likely.t2.low)), 'degF'],
      sg: '0.65',
      n2: ['', '%'],
      co2: ['', '%'],
      h2s: ['900', 'ppm'],
      hydrateTemp: ['50', 'degF'],
      inletTemp: ['80', 'degF'],
      inletPressure: ['1000', 'psia'],
    });
  });

  test('gets the nearest cold end where no range shows', () => {
    const sour = run('letdown', { h2s: 4 });
    expect(sour.likely).toEqual({});
    expect(Number(handedTo(to, 'letdown', { h2s: 4 }).temperature[0])).toBeLessThan(sour.value - 1);
  });

  test('is dosed for a typed hydrate temperature, and for an outlet that is only close', () => {
    const typed = resultOf(to, sendTo(to, {}, ['letdown', { t1: 85, hydrateTemp: 65 }]));
    expect(typed.outputs.depression).toBeGreaterThanOrEqual(16);
    const close = resultOf(to, sendTo(to, {}, ['letdown', { p1: 1950, p2: 160, t1: 135, sg: 0.67 }]));
    expect(Math.min(typed.value, close.value)).toBeGreaterThan(0);
  });
});

test('a letdown’s 1400 psig does not outlive the next hand-off', () => {
  const first = sendTo('methanol', {}, ['letdown', { p1: 1400 }]);
  const second = sendTo('methanol', first, ['hydrate', { pressure: 250, temperature: 35 }]);
  const typed = typeInto('methanol', second, { flow: 20, inletTemp: 90 });
  expect(resultOf('methanol', typed).value).toBeCloseTo(165, 0);
});

test('a sour gas’s gravity arrives with its H2S, and a sweet one’s takes that away again', () => {
  const sour = sendTo('hydrate', {}, ['gas', analysis({ C1: 88, C2: 8, H2S: 4 })]);
  expect(resultOf('hydrate', sour)).toMatchObject({ methodId: 'munck', inputs: { h2s: 4 }, flags: [] });
  expect(resultOf('hydrate', sendTo('hydrate', sour, ['gas', { gas: 'mixture' }])).inputs.h2s).toBe(0);
});

test('H2S typed in the receiver stays when the sender says nothing of it', () => {
  const values = sendTo('glycol', typeInto('glycol', {}, { h2s: 4 }), ['hydrate', { temperature: 40 }]);
  expect(resultOf('glycol', values)).toMatchObject({ inputs: { h2s: 4 }, lastCase: ['H2S'] });
});

test.each([
  ['only an ID and a length', 'linefill', { id: 6, length: 900 }, 'blowdown', ['p1', 't1', 'sg']],
  ['a volume of typed sizes', 'linefill', { id: 6, length: 900 }, 'purge', []],
  ['a volume of an example length', 'linefill', { id: 6 }, 'purge', ['volume']],
  ['a whole vessel, whatever its level', 'vessel', { diameter: 5, length: 12 }, 'purge', []],
  ['its vapour space', 'vessel', { diameter: 5, length: 12 }, 'blowdown', ['volume']],
  [
    'an outlet of an example gravity',
    'letdown',
    { p1: 900, t1: 70, p2: 200 },
    'glycol',
    ['temperature', 'sg'],
  ],
])('%s arrives marked where it is made up', (_, from, fields, to, marked) => {
  const values = sendTo(to, {}, [from, fields]);
  expect(
    Object.keys(values)
      .filter((key) => values[key].origin === 'example')
      .sort(),
  ).toEqual(marked.sort());
});

test('what rests on the last case in the sender arrives as the last case', () => {
  const held = { length: { value: '900', unit: 'ft', origin: 'lastCase' } };
  expect(resultOf('purge', sendTo('purge', {}, ['linefill', { id: 6 }, held])).lastCase).toEqual([
    'system volume',
  ]);
});

test('a case empties estimates, marks what was typed, hidden or not, and keeps constants and choices', () => {
  const typed = {
    waterFrom: 'rate',
    water: 2,
    freeWater: 1,
    inletPressure: 2800,
    depression: 9,
    margin: 8,
    lean: 90,
  };
  expect(sendTo('methanol', typeInto('methanol', {}, typed), ['hydrate', { temperature: 40 }])).toEqual(
    expect.objectContaining({
      waterFrom: { value: 'rate', unit: '' },
      water: { value: '2', unit: 'bbl/d', origin: 'lastCase' },
      freeWater: { value: '1', unit: 'bbl/d', origin: 'lastCase' },
      inletPressure: { value: '', unit: 'psig' },
      depression: { value: '', unit: 'degF' },
      margin: { value: '8', unit: 'degF' },
      lean: { value: '90', unit: '%' },
    }),
  );
});

test('a gravity leaves the other fields as examples that follow the unit system', () => {
  const result = resultOf('hydrate', sendTo('hydrate', {}, ['gas', {}]), SI);
  expect(result.inputs.pressure).toBe(run('hydrate', {}, SI).inputs.pressure);
  expect(result.examples).toEqual(['pressure']);
});

test('an output goes as it reads, and a vessel’s vapour space goes to Blowdown', () => {
  // Half of 622.04 ft³, which is 110.8 bbl.
  expect(handedTo('purge', 'vessel', { 'result:ft3': ['field', 'bbl'] })).toEqual({ volume: ['111', 'bbl'] });
  expect(handedTo('blowdown', 'vessel')).toEqual({ system: 'vessel', volume: ['311', 'ft3'] });
});

test('nothing is sent while a field is at fault, or that the receiver would refuse', () => {
  expect(deliveries('hydrate', { sg: 'x' })).toEqual([]);
  expect(deliveries('gas', { gas: 'mixture', C1: 80 })).toEqual([]);
  expect(deliveries('vessel', { level: 6 }).map(({ fault }) => fault)).toEqual([
    'Vapour space: Must be above 0 ft³.',
    undefined,
  ]);
});

test('every unit that a hand-off can send is one that its receiver takes', () => {
  const misfits = TOOL_LIST.flatMap((from) =>
    (from.handOffs ?? []).flatMap(({ to, sends }) =>
      (to ? [to] : TOOL_LIST).flatMap(({ id, inputs }) =>
        inputs.flatMap(({ key, dimension, units }) => {
          const source = [...from.inputs, ...from.outputs].find((field) => field.key === sends[key]?.from);
          const fits =
            !source || (source.dimension === dimension && source.units.every((unit) => units.includes(unit)));
          return fits ? [] : `${from.id} to ${id}.${key}`;
        }),
      ),
    ),
  );
  expect(misfits).toEqual([]);
});

describe('the sheet', () => {
  const linesOf = (from, fields, held = {}) =>
    describeDeliveries(deliveries(from, fields), ({ id }) => held[id] ?? {}, 'field').map(
      ({ text, details }) => [text, ...details].join(' | '),
    );

  test('lists each value once, with any typed value that it replaces', () => {
    const held = {
      glycol: typeInto('glycol', {}, { depression: 3, pressure: 900, temperature: 40, flow: 2 }),
    };
    expect(linesOf('hydrate', { pressure: 250, temperature: 40 }, held)).toEqual([
      'Pressure: 250 psig | Replaces your 900 psig in Ethylene glycol injection.',
      'Coldest point of the line: 40 °F',
      'Gas gravity (air = 1): 0.65 | Still an example.',
      'Depression, if known: emptied | Replaces your 3 °F in Ethylene glycol injection.',
      'Kept, and marked “Last case” | In Ethylene glycol injection: gas flow.',
    ]);
  });

  test('says who gets what, and which temperature goes', () => {
    expect(linesOf('vessel', { diameter: 6, length: 20, level: 3 })).toEqual([
      'System: Vessel | For Blowdown time.',
      'Vapour space: 311 ft³ | For Blowdown time.',
      'Total volume: 622 ft³ | For Nitrogen purge.',
    ]);
    expect(linesOf('letdown', {})).toContainEqual(
      expect.stringMatching(/^Outlet temperature: \d\d °F \| The cold end of its/),
    );
  });
});

describe('chains of tools', () => {
  const orEmpty = (values) => fc.oneof(fc.constant(''), values);
  const gas = { sg: between(0.56, 0.85), h2s: orEmpty(between(0, 3)) };
  const units = { 'result:degF': fc.constantFrom(['field', 'degF'], ['field', 'degC']) };
  const hydrate = fc.record({ ...gas, pressure: between(0, 3000), temperature: between(0, 85) });
  const letdown = fc
    .record({
      ...gas,
      ...units,
      p1: between(200, 3000),
      t1: between(40, 150),
      p2: between(0.02, 0.95),
      hydrateTemp: orEmpty(between(10, 70)),
    })
    .map((drawn) => ({ ...drawn, p2: drawn.p2 * drawn.p1 }));
  const line = fc.oneof(fc.tuple(fc.constant('hydrate'), hydrate), fc.tuple(fc.constant('letdown'), letdown));
  const typed = fc.record(
    {
      waterFrom: fc.constantFrom('gas', 'rate'),
      water: between(0, 3),
      freeWater: between(0, 3),
      depression: between(0, 30),
      hydrateTemp: between(0, 70),
      inletTemp: between(30, 130),
      inletPressure: between(100, 2000),
      margin: between(0, 8),
    },
    { requiredKeys: [] },
  );
  const receiver = fc.constantFrom(...INHIBITORS);

  test('a hydrate or ice flag in the sender never arrives as an unflagged zero', () => {
    let flagged = 0;
    fc.assert(
      fc.property(receiver, typed, line, (to, own, sender) => {
        if (
          !run(...sender).flags.some(
            ({ key }) => /\.(hydrate|stale|freezing)/.test(key) && /^(near|limit)/.test(key),
          )
        )
          return;
        flagged += 1;
        const { value, flags } = resultOf(to, sendTo(to, typeInto(to, {}, own), sender));
        expect(value !== 0 || flags.some(({ kind }) => kind === 'limit')).toBe(true);
      }),
      { numRuns: 1500 },
    );
    expect(flagged).toBeGreaterThan(500);
  });
});
