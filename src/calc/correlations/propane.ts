import { PA_PER_PSI } from '@/domain/constants';
import { rankine } from './basics';

/** Lemmon, McLinden and Wagner (2009): each series is a sum of coefficient × x^power. */
type Series = readonly (readonly [coefficient: number, power: number])[];

const CRITICAL = { kelvin: 369.89, pascals: 4251200, kgPerM3: 220.478 };
// prettier-ignore
const PRESSURE: Series = [[-6.7722, 1], [1.6938, 1.5], [-1.3341, 2.2], [-3.1876, 4.8], [0.94937, 6.2]];
// prettier-ignore
const LIQUID: Series = [[1.82205, 0.345], [0.65802, 0.74], [0.21109, 2.6], [0.083973, 7.2]];
// prettier-ignore
const VAPOUR: Series = [[-2.4887, 0.3785], [-5.1069, 1.07], [-12.174, 2.7], [-30.495, 5.5], [-52.192, 10], [-134.89, 20]];
const PRESSURE_SLOPE: Series = PRESSURE.map(([coefficient, power]) => [coefficient * power, power - 1]);

const J_PER_KG_IN_BTU_PER_LB = 2326;

const sum = (series: Series, x: number): number =>
  series.reduce((total, [coefficient, power]) => total + coefficient * x ** power, 0);

const belowCritical = (degF: number): number => 1 - rankine(degF) / 1.8 / CRITICAL.kelvin;

/** Vapour pressure in psia, and latent heat in Btu/lb by Clapeyron's equation. */
export function lemmonSaturation(degF: number): { psia: number; latentHeat: number } {
  const x = belowCritical(degF);
  const logRatio = sum(PRESSURE, x) / (1 - x);
  const pascals = CRITICAL.pascals * Math.exp(logRatio);
  const liquid = CRITICAL.kgPerM3 * (1 + sum(LIQUID, x));
  const vapour = CRITICAL.kgPerM3 * Math.exp(sum(VAPOUR, x));
  const joulesPerKg = -pascals * (logRatio + sum(PRESSURE_SLOPE, x)) * (1 / vapour - 1 / liquid);
  return { psia: pascals / PA_PER_PSI, latentHeat: joulesPerKg / J_PER_KG_IN_BTU_PER_LB };
}

/** Btu/lb of saturated liquid: this app's fit to CoolProp. */
export function liquidEnthalpy(degF: number): number {
  const x = belowCritical(degF);
  return 187.899 - 145.947 * Math.sqrt(x) - 298.56 * x + 82.027 * x * x;
}
