import { PA_PER_PSI } from '@/domain/constants';
import { quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import { checked } from '../declare/ranges';
import { crossingOf } from '../numeric/crossingOf';
import { rankine } from '../physics';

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
function lemmonSaturation(degF: number): { psia: number; latent: number } {
  const x = belowCritical(degF);
  const logRatio = sum(PRESSURE, x) / (1 - x);
  const pascals = CRITICAL.pascals * Math.exp(logRatio);
  const liquid = CRITICAL.kgPerM3 * (1 + sum(LIQUID, x));
  const vapour = CRITICAL.kgPerM3 * Math.exp(sum(VAPOUR, x));
  const joulesPerKg = -pascals * (logRatio + sum(PRESSURE_SLOPE, x)) * (1 / vapour - 1 / liquid);
  return { psia: pascals / PA_PER_PSI, latent: joulesPerKg / J_PER_KG_IN_BTU_PER_LB };
}

export const vapourPressure = (degF: number): number => lemmonSaturation(degF).psia;

/** °F at which propane boils at this psia. */
export function boilingPoint(psia: number): number {
  return crossingOf((degF) => Math.log(vapourPressure(degF) / psia), {
    from: 0,
    low: -110,
    high: 205,
    slope: 0.02,
    tolerance: 1e-12,
  });
}

/** Btu/lb of saturated liquid: this app's fit to CoolProp. */
function liquidEnthalpy(degF: number): number {
  const x = belowCritical(degF);
  return 187.899 - 145.947 * Math.sqrt(x) - 298.56 * x + 82.027 * x * x;
}

interface Chiller {
  /** Btu/h */
  duty: number;
  /** °F */
  evaporator: number;
  liquid: number;
}

export const latentHeat = defineMethod({
  id: 'latentHeat',
  name: 'Latent-heat balance (NIST propane)',
  estimates: 'The propane that a chiller boils, and the larger amount that must circulate.',
  equations: [
    'Boiled = duty / L(Te)',
    'Circulated = duty / (L(Te) − h(Tl) + h(Te))',
    'S = −6.7722 x + 1.6938 x^1.5 − 1.3341 x^2.2 − 3.1876 x^4.8 + 0.94937 x^6.2',
    'P = 4251200 × exp(S/(1 − x))',
    'dl = 220.478 × (1 + 1.82205 x^0.345 + 0.65802 x^0.74 + 0.21109 x^2.6 + 0.083973 x^7.2)',
    'dv = 220.478 × exp(−2.4887 x^0.3785 − 5.1069 x^1.07 − 12.174 x^2.7 − 30.495 x^5.5 − 52.192 x^10 − 134.89 x^20)',
    'L = −P × (S/(1 − x) + dS/dx) × (1/dv − 1/dl)/2326',
    'h = 187.899 − 145.947 sqrt(x) − 298.56 x + 82.027 x²',
  ],
  symbols: [
    'Rates in lb/h; duty in Btu/h',
    'Te, Tl: evaporator temperature, and liquid temperature ahead of the valve',
    'x = 1 − T/369.89, with T in kelvin',
    'P: vapour pressure, Pa',
    'dl, dv: liquid and vapour density, kg/m³',
    'L: latent heat; h: liquid enthalpy; both Btu/lb',
  ],
  compute: ({ duty, evaporator, liquid }: Chiller) => {
    const { psia, latent } = lemmonSaturation(evaporator);
    const netCooling = latent - liquidEnthalpy(liquid) + liquidEnthalpy(evaporator);
    return { boiloff: duty / latent, circulation: duty / netCooling, chillerPressure: psia, netCooling };
  },
  validity: [
    checked(quantity('liquid', 'Liquid temperature', 'temperature'), {
      max: 140,
      above: 'Most of the liquid may flash across the valve, so a small error changes the circulation a lot.',
    }),
  ],
  constraints: [
    'One letdown, and saturated vapour leaving the chiller.',
    'Pure propane. Ethane in it makes the chiller colder at the same pressure.',
  ],
  notes: [
    'Some liquid flashes across the valve and cools nothing, so more must circulate than boils.',
    'Given the chiller’s pressure, Te is the temperature at which P equals it.',
    'The liquid enthalpy h is this app’s own fit to CoolProp. The latent heat follows from Clapeyron’s equation.',
  ],
  accuracy: { kind: 'measured', studies: ['propane'] },
  citation: 'Lemmon, McLinden & Wagner (2009), J. Chem. Eng. Data 54(12), 3141–3180.',
  shortCitation: 'Lemmon et al., 2009',
  sourceUrl: 'https://doi.org/10.1021/je900217v',
  linkNote: 'The link is the original paper on propane’s properties.',
});
