import * as fc from 'fast-check';
import { strict as assert } from 'node:assert';
import { between } from '@tests/support/arbitraries';
import { outletOf } from './equipment';
import { atEquilibrium } from './stream';
import { mixtureOf } from './mixture';

const logarithmic = (low, high) => between(Math.log(low), Math.log(high)).map(Math.exp);

const HARD_LIMITS = fc.record({
  sg: fc.oneof(between(0.06, 3), between(0.55, 1.3), fc.constantFrom(0.06, 0.554, 1.3, 3)),
  p1: fc.oneof(between(1e-9, 15000), logarithmic(1e-12, 15000)),
  t1: fc.oneof(between(-459.669, 1500), between(-300, 300)),
  fall: fc.oneof(between(1e-9, 1 - 1e-9), logarithmic(1e-12, 0.99)),
});
/** Where the phases are hardest to tell apart. */
const NEAR_CRITICAL = fc.record({
  sg: between(0.55, 0.9),
  p1: between(600, 2500),
  t1: between(-130, 80),
  fall: between(0.3, 0.999),
});
const anyInlet = fc.oneof(HARD_LIMITS, NEAR_CRITICAL);
/** Null for a valve. */
const anyEfficiency = fc.option(between(1e-6, 100), { freq: 2 });

function outlet({ fall, ...inlet }, efficiency) {
  const p2 = inlet.p1 * fall;
  return outletOf(inlet, efficiency === null ? { kind: 'valve', p2 } : { kind: 'expander', p2, efficiency });
}

const RUNS = { numRuns: 10 * fc.readConfigureGlobal().numRuns };

test('an outlet is a real state or nothing at all, anywhere inside the hard limits', () => {
  fc.assert(
    fc.property(anyInlet, anyEfficiency, (inlet, efficiency) => {
      const { kelvin, liquidFraction, enthalpyDrop } = outlet(inlet, efficiency);
      if (Number.isNaN(kelvin)) assert(Number.isNaN(liquidFraction) && Number.isNaN(enthalpyDrop));
      else
        assert(
          kelvin >= 89.99 &&
            kelvin <= 600.01 &&
            liquidFraction >= 0 &&
            liquidFraction <= 1 &&
            enthalpyDrop > -0.02,
        );
    }),
    RUNS,
  );
});

test('a valve’s outlet has converged: the inlet’s enthalpy lies within 0.01 K of it', () => {
  fc.assert(
    fc.property(anyInlet, (inlet) => {
      const { kelvin } = outlet(inlet, null);
      if (Number.isNaN(kelvin)) return;
      const gas = mixtureOf(inlet);
      const { enthalpy } = atEquilibrium(gas, inlet.p1, (inlet.t1 + 459.67) / 1.8);
      const [colder, warmer] = [-0.01, 0.01].map((off) =>
        atEquilibrium(gas, inlet.p1 * inlet.fall, kelvin + off),
      );
      assert(colder.enthalpy < enthalpy && enthalpy < warmer.enthalpy);
    }),
    RUNS,
  );
});

test('a warmer inlet never gives a colder outlet', () => {
  fc.assert(
    fc.property(anyInlet, anyEfficiency, logarithmic(0.01, 100), (inlet, efficiency, warming) => {
      const [cold, warm] = [0, warming].map((degF) => outlet({ ...inlet, t1: inlet.t1 + degF }, efficiency));
      // Where methane boils the outlet stands still, so this allows for the search's last digits.
      assert(!(warm.kelvin < cold.kelvin - 0.001));
    }),
    RUNS,
  );
});

test('a chiller takes more heat from a warmer inlet', () => {
  fc.assert(
    fc.property(anyInlet, logarithmic(0.01, 100), ({ sg, p1, t1 }, warming) => {
      assert(!(outletOf({ sg, p1, t1: t1 + warming }, { kind: 'chiller', t2: t1 }).enthalpyDrop <= 0));
    }),
    RUNS,
  );
});

test('even near the critical point, fewer than one case in 1,000 has no answer', () => {
  const cases = fc.sample(fc.tuple(NEAR_CRITICAL, anyEfficiency), RUNS);
  const unanswered = cases.filter(([inlet, efficiency]) => Number.isNaN(outlet(inlet, efficiency).kelvin));
  expect(unanswered.length / cases.length).toBeLessThan(0.001);
});

test('liquid methane let down to the atmosphere boils at its 111.7 K', () => {
  const { kelvin } = outletOf({ sg: 0.55, p1: 1000, t1: -180 }, { kind: 'valve', p2: 14.696 });
  expect(Math.abs(kelvin - 111.7)).toBeLessThan(0.5);
});

test('outlets just outside the dew point are found', () => {
  const degF = (inlet, p2) => 1.8 * outletOf(inlet, { kind: 'valve', p2 }).kelvin - 459.67;
  expect(degF({ sg: 0.688, p1: 1227, t1: -43.6 }, 600)).toBeCloseTo(-89.1, 1);
  const [above, at, below] = [1345, 1338.696, 1330].map((p2) => degF({ sg: 0.83, p1: 1541.696, t1: 51 }, p2));
  expect([above > at, at > below]).toEqual([true, true]);
});
