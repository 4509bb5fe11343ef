import { quantity } from '@/domain/measures';
import type { MethodWork } from '@/domain/methodDef';
import { defineMethod } from '../declare/defineMethod';
import {
  checked,
  GRAVITY,
  NO_LIGHTER_THAN_METHANE,
  NOT_COMPARED,
  reducedTemperature,
  tabled,
} from '../declare/ranges';
import { sutton } from './sutton';

export const KAREEM_2014 = {
  citation: 'Kareem, Iwalewa & Omeke (2014), J. Nat. Gas Sci. Eng. 19, 74–83.',
  shortCitation: 'Kareem et al., 2014',
  sourceUrl: 'https://doi.org/10.1016/j.jngse.2014.04.011',
} as const;

/** The fits behave only above these. */
export const LOWEST_TPR = 1.2;
export const LOWEST_PPR = 0.2;

/** cp/R of a natural gas whose Tpc is in °R. NaN where the fit is not positive. */
export function heatCapacityOverR(sg: number, tpc: number, tpr: number, ppr: number): number {
  const kelvin = (tpr * tpc) / 1.8;
  const x = ppr / tpr;
  const ideal =
    25.9033 -
    10.9602 * sg +
    kelvin *
      (0.21517 * sg -
        0.068687 +
        kelvin * (8.6387e-5 - 1.3337e-4 * sg + kelvin * (3.1474e-8 * sg - 2.8396e-8)));
  const gap = 1 - 1 / tpr;
  const root = 4.80828 * x * Math.exp(-4.01563 * gap * gap);
  const a = root * root;
  const x3 = x * x * x;
  const d = 7.71784 - 3.82421 * x + 2.36642 * x * x + 0.0567 * x3;
  const ratio = ideal / 8.314462 + (1 + a) / d + (0.0700681 * a * x3 * x3) / (d * d * d);
  return ratio > 0 ? ratio : NaN;
}

interface Cooling {
  sg: number;
  /** psia */
  pressure: number;
  /** °F */
  gasIn: number;
  gasOut: number;
  /** The heat capacity gives a chiller's duty, which any condensation would add to. */
  isChiller: boolean;
}

const MIDPOINTS = 8;

const IN_A_CHILLER = { only: 'isChiller', scope: 'For chiller duty.' } as const;

export const kareemHeat = defineMethod({
  id: 'kareemHeat',
  name: 'Kareem 2014 heat capacity',
  shortName: 'Kareem Cp',
  estimates: 'The heat capacity of natural gas from its gravity, for chiller duty and the JT coefficient.',
  equations: [
    'cp0 = (25.9033 − 10.9602 SG) + (0.21517 SG − 0.068687) K + (8.6387e-5 − 1.3337e-4 SG) K² + (3.1474e-8 SG − 2.8396e-8) K³',
    'a = (4.80828 x × exp(−4.01563 (1 − 1/Tpr)²))²',
    'd = 7.71784 − 3.82421 x + 2.36642 x² + 0.0567 x³',
    'cp/R = cp0/8.314462 + (1 + a)/d + 0.0700681 a x^6/d³',
    'Duty = n × 1.985875 × mean cp/R × (Tin − Tout)',
  ],
  symbols: [
    'cp0: ideal-gas heat capacity, J/(mol·K)',
    'K: temperature, kelvin',
    'SG: gas gravity',
    'x = Ppr/Tpr, with Tpr held at 1.2 or more and Ppr at 0.2 or more',
    'Duty in Btu/h; n: gas flow, lbmol/h; Tin, Tout: °F. The mean is over 8 points.',
  ],
  compute: ({ sg, pressure, gasIn, gasOut }: Cooling, { apply }: MethodWork<keyof Cooling>) => {
    const { tpc, tpr, ppr } = apply(
      sutton,
      { sg, pressure, temperature: gasOut, givesZ: false },
      { tpr: 'gasOut', temperature: 'gasOut', denseTpr: 'gasOut', denseZ: 'pressure' },
    );
    let sum = 0;
    for (let i = 0; i < MIDPOINTS; i += 1) {
      const at = tpr + ((i + 0.5) * (gasIn - gasOut)) / MIDPOINTS / tpc;
      sum += heatCapacityOverR(sg, tpc, Math.max(at, LOWEST_TPR), Math.max(ppr, LOWEST_PPR));
    }
    return { meanCpOverR: sum / MIDPOINTS, tpc, outletTpr: tpr };
  },
  validity: [
    checked(GRAVITY, {
      min: 0.55,
      max: 0.62,
      below: NO_LIGHTER_THAN_METHANE.below,
      above:
        'Richer gas condenses in the chiller, and the duty can read 24 % low, or more for gas richer than 0.66.',
      ...IN_A_CHILLER,
    }),
    checked(reducedTemperature('outletTpr', 'Outlet Tpr', 'Gas outlet temperature'), {
      min: 1.2,
      below: 'The gas is cold enough to condense, so the real duty can be higher.',
      ...IN_A_CHILLER,
    }),
    checked(quantity('pressure', 'Gas pressure', 'pressure'), {
      min: 150,
      max: 1215,
      below: NOT_COMPARED,
      above: 'The heat capacity of dense gas is less certain, and the duty can be off either way.',
      ...IN_A_CHILLER,
    }),
    { ...tabled(quantity('gasIn', 'Gas inlet temperature', 'temperature'), 10, 120), ...IN_A_CHILLER },
    checked(quantity('gasOut', 'Gas outlet temperature', 'temperature'), {
      min: -35,
      below: 'Colder gas is likelier to condense, so the real duty can be higher.',
      ...IN_A_CHILLER,
    }),
  ],
  constraints: [],
  notes: ['A chiller’s duty covers cooling the gas only, not condensing any of it.'],
  accuracy: { kind: 'measured', studies: ['chiller'] },
  ...KAREEM_2014,
  linkNote: 'The link is the original paper.',
});
