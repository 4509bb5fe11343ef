import * as fc from 'fast-check';
import { evaluateForm } from '@/calc';
import { INITIAL_SETTINGS } from '@/domain/settings';
import { describeOutputs, printOutput } from '@/format/outputText';
import { between } from '@tests/support/arbitraries';
import { flagKeys, formOf, psia, run, SI } from '@tests/support/run';

const anyGas = fc.oneof(
  fc.record({ sg: between(0.56, 0.85) }),
  fc.record({ sg: between(0.7, 0.85), n2: between(0, 5), co2: between(0, 6), h2s: between(0, 6) }),
);
const anySystem = fc.constantFrom({}, SI);

/** The row as the operator reads it, or undefined if there is none. */
function shown(tool, fields, key, settings = {}) {
  const form = { ...formOf(tool, fields), settings: { ...INITIAL_SETTINGS, ...settings } };
  const row = describeOutputs(form, evaluateForm(form)).find(({ output }) => output.key === key);
  return (
    row && {
      number: Number(row.text.replace(/,/g, '').replace('−', '-')),
      unit: row.unit,
      text: printOutput(row),
    }
  );
}

const limitsOf = (result) => flagKeys(result).filter((key) => /^(limit|near)\./.test(key));

describe('the inlet that Letdown needs', () => {
  const CHOKE = { p1: 2800, p2: 850, sg: 0.68 };

  test('from 2800 to 850 psig at gravity 0.68 it is about 150 °F', () => {
    expect(shown('letdown', CHOKE, 'inletNeeded').text).toBe('150 °F');
  });

  test('typed back it clears every flag, as does any warmer inlet, and 3 °F less does not', () => {
    const valves = fc.record({ p1: between(300, 4500), share: between(0.1, 0.8), t1: between(0, 90) });
    const own = fc.record({ mdmt: between(-50, 70), hydrateTemp: between(20, 70) }, { requiredKeys: [] });
    let found = 0;
    fc.assert(
      fc.property(
        valves,
        anyGas,
        own,
        anySystem,
        between(0, 10),
        ({ p1, share, t1 }, gas, typed, system, extra) => {
          const fields = { ...gas, ...typed, p1, p2: p1 * share, t1 };
          const setting = shown('letdown', fields, 'inletNeeded', system);
          if (!setting) return;
          found += 1;
          const degree = setting.unit === 'degF' ? 1 : 1 / 1.8;
          const at = (degF) =>
            run('letdown', { ...fields, t1: [setting.number + degF * degree, setting.unit] }, system);
          expect(limitsOf(at(0))).toEqual([]);
          expect(limitsOf(at(extra))).toEqual([]);
          expect(limitsOf(at(-3))).not.toEqual([]);
          expect(at(0).outputs.inletNeeded).toBeNull();
        },
      ),
      { numRuns: 300 },
    );
    expect(found).toBeGreaterThan(120);
  });

  test('for dry gas it keeps the outlet above freezing, and says so', () => {
    const dry = { ...CHOKE, water: 'dry' };
    expect(run('letdown', dry).notes).toContain('The inlet shown keeps the outlet above freezing.');
    const { low } = run('letdown', { ...dry, t1: shown('letdown', dry, 'inletNeeded').number }).likely.t2;
    expect(low).toBeGreaterThan(34);
    expect(low).toBeLessThan(36);
  });

  test.each([
    ['nothing is flagged', {}],
    ['the inlet would be hotter than the flash was checked for', { p1: 1400, p2: 300, t1: 60, mdmt: 150 }],
    ['the gas is too heavy for the methods', { ...CHOKE, sg: 0.95 }],
    ['a field is at fault', { ...CHOKE, t1: 'x' }],
  ])('there is none where %s', (_, fields) => {
    expect(shown('letdown', fields, 'inletNeeded')).toBeUndefined();
  });
});

describe('the pressure that clears a line of hydrates', () => {
  test('at 45 °F and gravity 0.65 it is about 170 psig, and comes with the warning about plugs', () => {
    expect(shown('hydrate', { temperature: 45 }, 'clearBelow').text).toBe('171 psig');
    expect(run('hydrate', { temperature: 45 }).notes).toEqual([expect.stringMatching('from both sides')]);
  });

  test('typed back it clears every flag, as does any lower pressure, and 5 % more does not', () => {
    const lines = fc.record({ pressure: between(100, 4000), temperature: between(30, 72) });
    let found = 0;
    fc.assert(
      fc.property(lines, anyGas, anySystem, between(0.5, 1), (line, gas, system, share) => {
        const setting = shown('hydrate', { ...line, ...gas }, 'clearBelow', system);
        if (!setting) return;
        found += 1;
        const at = (times) =>
          run('hydrate', { ...line, ...gas, pressure: [setting.number * times, setting.unit] }, system);
        expect(at(1).flags).toEqual([]);
        expect(limitsOf(at(share))).toEqual([]);
        expect(limitsOf(at(1.05))).not.toEqual([]);
      }),
      { numRuns: 300 },
    );
    expect(found).toBeGreaterThan(120);
  });

  test.each([20, 32, 37])('at %d °F there is none, since ice would be flagged', (temperature) => {
    expect(run('hydrate', { temperature })).toMatchObject({
      outputs: { clearBelow: null },
      notes: [expect.stringMatching('ice can plug it too')],
    });
  });

  test('there is none for a gas that the chart does not cover', () => {
    expect(run('hydrate', { temperature: 50, sg: 0.95 }).outputs.clearBelow).toBeNull();
  });
});

describe('the flow at the limit', () => {
  const flares = fc.record({ tip: between(2, 36), temperature: between(0, 200), sg: between(0.56, 1.5) });
  const lines = fc.record({
    id: between(1, 30),
    pressure: between(50, 1400).map(psia),
    temperature: between(40, 140),
  });

  test.each([
    ['flare', flares],
    ['velocity', fc.tuple(lines, anyGas).map(([line, gas]) => ({ ...line, ...gas }))],
  ])('typed back into %s it raises no flag for the limit, and 5 percent more does', (tool, cases) => {
    fc.assert(
      fc.property(cases, anySystem, (fields, system) => {
        const { number, unit } = shown(tool, fields, 'maxFlow', system);
        const at = (times) => limitsOf(run(tool, { ...fields, flow: [number * times, unit] }, system));
        expect(at(1)).toEqual([]);
        expect(at(1.05)).not.toEqual([]);
      }),
    );
  });

  test('Gas velocity gives none that would be over Mach 0.5', () => {
    expect(run('velocity', { flow: 1, pressure: 0, c: 200 })).toMatchObject({
      flags: [],
      outputs: { maxFlow: null },
    });
  });
});
