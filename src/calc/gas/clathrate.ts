/** The van der Waals–Platteeuw balance, with Munck's constants. Symbols are those of the method's page. */
import { PA_PER_PSI, STANDARD_PSIA } from '@/domain/constants';
import { fugacityIn, termsOf } from '../flash/srk';
import { crossingOf } from '../numeric/crossingOf';
import type { Analysis } from './analysis';

const R = 8.314462;
const T0 = 273.15;
const HEAT_CAPACITY_CHANGE = -39.16;

interface Cavity {
  /** Cavities for each molecule of water. */
  share: number;
  /** A × 1000 and B, by component. */
  guests: Partial<Record<string, readonly [a: number, b: number]>>;
}

/** In J/mol and m³/mol. */
type Structure = Record<'potential' | 'enthalpy' | 'volume', number> & { cavities: readonly Cavity[] };

// prettier-ignore
export const STRUCTURES: readonly Structure[] = [
  { potential: 1264, enthalpy: -4858, volume: 4.6e-6, cavities: [
    { share: 1 / 23, guests: { C1: [0.7228, 3187], N2: [1.617, 2905], CO2: [0.2474, 3410], H2S: [0.025, 4568] } },
    { share: 3 / 23, guests: {
      C1: [23.35, 2653], C2: [3.039, 3861], N2: [6.078, 2431], CO2: [42.46, 2813], H2S: [16.34, 3737],
    } },
  ] },
  { potential: 883, enthalpy: -5201, volume: 5e-6, cavities: [
    { share: 2 / 17, guests: { C1: [0.2207, 3453], N2: [0.1742, 3082], CO2: [0.0845, 3615], H2S: [0.0298, 4878] } },
    { share: 1 / 17, guests: {
      C1: [100, 1916], C2: [240, 2967], C3: [5.455, 4638], iC4: [189.3, 3800], nC4: [30.51, 3699],
      N2: [18, 1728], CO2: [851, 2025], H2S: [87.2, 2633],
    } },
  ] },
];

/** In atm, with the gas as one phase. */
function fugacitiesOf(analysis: Analysis, psia: number, kelvin: number): { id: string; atm: number }[] {
  let [meanA, meanB] = [0, 0];
  const parts = analysis.map(({ component, z }) => {
    const { a, b } = termsOf(component, psia, kelvin);
    meanA += z * a;
    meanB += z * b;
    return { id: component.id, z, a, b };
  });
  const { constant, perA, perB } = fugacityIn(meanA, meanB);
  return parts.map(({ id, z, a, b }) => ({
    id,
    atm: (z * psia * Math.exp(constant + perA * a + perB * b)) / STANDARD_PSIA,
  }));
}

/** "Filled" less "empty", for the more stable structure. Hydrates form while it is positive. */
function stability(analysis: Analysis, psia: number, kelvin: number): number {
  const fugacities = fugacitiesOf(analysis, psia, kelvin);
  let most = -Infinity;
  for (const { potential, enthalpy, volume, cavities } of STRUCTURES) {
    let filled = 0;
    for (const { share, guests } of cavities) {
      let sum = 0;
      for (const { id, atm } of fugacities) {
        const guest = guests[id];
        if (guest) sum += guest[0] * Math.exp(guest[1] / kelvin) * atm;
      }
      filled += share * Math.log1p(sum / 1000 / kelvin);
    }
    const heat =
      (enthalpy - HEAT_CAPACITY_CHANGE * T0) * (1 / T0 - 1 / kelvin) +
      HEAT_CAPACITY_CHANGE * Math.log(kelvin / T0);
    const empty = (potential / T0 - heat + (volume * psia * PA_PER_PSI) / ((kelvin + T0) / 2)) / R;
    most = Math.max(most, filled - empty);
  }
  return most;
}

/** The kelvin below which hydrates form over liquid water, or NaN where the model has none. */
export function hydrateKelvin(analysis: Analysis, psia: number): number {
  // The first guess is a usual gas's curve, and the tolerance is about 0.01 °F.
  const from = Math.max(200, 288 + 7 * Math.log(Math.min(psia, 2000) / 600));
  const hunt = { from, low: 200, high: 330, slope: -0.017, tolerance: 1e-4 };
  return crossingOf((kelvin) => stability(analysis, psia, kelvin), hunt);
}
