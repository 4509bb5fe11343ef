import * as fc from 'fast-check';
import { componentOf } from '@/domain/gasComponents';
import { between } from '@tests/support/arbitraries';
import { DESCRIBED_CASES, gravityWith, NOT_DESCRIBED } from '@tests/support/gasStates';
import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { hydrateKelvin } from '../gas/clathrate';
import { munck } from './munck';

const degF = (parts, psia) => {
  const analysis = Object.entries(parts).map(([id, z]) => ({ component: componentOf(id), z }));
  return 1.8 * hydrateKelvin(analysis, psia) - 459.67;
};

// Each is from another implementation of the same equations.
test.each([
  [{ C1: 1 }, 1000, 49.0],
  [{ CO2: 1 }, 300, 42.9],
  [{ C1: 0.9, C3: 0.1 }, 500, 60.4],
])('%j at %d psia forms hydrates at %d °F', (parts, psia, expected) => {
  expect(degF(parts, psia)).toBeCloseTo(expected, 1);
});

// Semenov et al. (2024), Data in Brief 53:110138, as quoted in ScimonCFD/Angelica.
test.each([
  [419.3, 33.98],
  [2062.7, 60.57],
])('methane at %d psia is within 1 °F of the measured %d °F', (psia, measured) => {
  expect(Math.abs(degF({ C1: 1 }, psia) - measured)).toBeLessThan(1);
});

test('more H2S in the same hydrocarbons never lowers the hydrate temperature', () => {
  const gas = fc.record({ hydrocarbons: between(0.555, 0.85), n2: between(0, 20), co2: between(0, 20) });
  fc.assert(
    fc.property(
      gas,
      between(50, 5000),
      between(0, 14),
      between(0.01, 1),
      ({ hydrocarbons, ...inerts }, pressure, h2s, more) => {
        const [less, sourer] = [h2s, h2s + more].map((share) => {
          const amounts = { ...inerts, h2s: share };
          return runMethod(munck, { ...amounts, sg: gravityWith(hydrocarbons, amounts), pressure }).out
            .hydrateTemp;
        });
        expect(sourer).toBeGreaterThanOrEqual(less);
      },
    ),
  );
});

testRanges(
  munck,
  { sg: 0.7, n2: 1, co2: 3, h2s: 0, pressure: 800 },
  [...DESCRIBED_CASES, 'checked pressure from 50 to 5000'],
  NOT_DESCRIBED,
);
