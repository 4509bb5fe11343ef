import { quantity } from '../measures';
import { checked, gasTemperature, GRAVITY, reducedTemperature } from './ranges';
import type { Method, ValidityRange } from './types';

export const KAREEM_2014 = {
  citation: 'Kareem, Iwalewa & Omeke (2014), J. Nat. Gas Sci. Eng. 19, 74–83.',
  shortCitation: 'Kareem et al., 2014',
  sourceUrl: 'https://doi.org/10.1016/j.jngse.2014.04.011',
} as const;

const CHILLER_RANGES: readonly ValidityRange[] = [
  checked(GRAVITY, {
    min: 0.55,
    max: 0.62,
    below: 'That is lighter than methane, so not natural gas.',
    above: 'Richer gas condenses in the chiller, and the duty can read 45 % low.',
  }),
  checked(reducedTemperature('outletTpr', 'Outlet Tpr'), {
    min: 1.2,
    below: 'The gas is cold enough to condense, so the real duty is higher.',
    inputs: ['gasOut'],
  }),
  checked(quantity('pressure', 'Gas pressure', 'pressure'), {
    max: 1215,
    above: 'The heat capacity of dense gas is less certain, and so is the duty.',
  }),
  gasTemperature('gasIn', 'Gas inlet temperature'),
];

export const kareemHeat: Method = {
  id: 'kareemHeat',
  name: 'Kareem 2014 heat capacity',
  shortName: 'Kareem 2014',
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
  validity: CHILLER_RANGES.map((range) => ({ ...range, scope: 'For chiller duty.' })),
  constraints: ['Duty covers cooling the gas only, not condensing any of it.'],
  builtFrom: ['sutton'],
  accuracy: { kind: 'measured', studies: ['chiller'] },
  ...KAREEM_2014,
  linkNote: 'The link is the original paper.',
};
