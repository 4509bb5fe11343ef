import { quantity } from '../measures';
import { checked, over, PPR, published, TPR, under } from './ranges';
import type { Method, ValidityRange } from './types';

const TEMPERATURE_INPUTS = ['temperature', 't1'];
const PRESSURE_INPUTS = ['pressure', 'p1'];

const LIQUID_SHARE = quantity('liquidShare', 'Rough share of liquid', 'molePercent');
const IN_MIXTURES = { scope: 'For a mixture in Gas properties.', inputs: TEMPERATURE_INPUTS };

/** Tests for liquid, which apply whichever Z method is chosen. */
const PHASE_RANGES: readonly ValidityRange[] = [
  checked(quantity('saturation', 'Pressure as a share of vapour pressure', 'percent'), {
    max: 95,
    above: 'At 100 % the fluid is liquid, and close to it some may be.',
    scope: 'For a single gas in Gas properties.',
    inputs: PRESSURE_INPUTS,
  }),
  checked(quantity('co2Temperature', 'CO2 temperature', 'temperature'), {
    min: -69.8,
    below: 'Dry ice can form.',
    scope: 'For pure CO2 in Gas properties.',
    inputs: TEMPERATURE_INPUTS,
  }),
  checked(LIQUID_SHARE, { max: 5, above: 'Liquids are likely, and Z is for gas only.', ...IN_MIXTURES }),
  checked(
    { ...LIQUID_SHARE, key: 'coldLiquidShare' },
    {
      max: 0.01,
      when: [under(TPR, 1.15)],
      above: 'In a gas this heavy or cold, even a trace means liquids are likely.',
      ...IN_MIXTURES,
    },
  ),
];

const Z_NOTES = [
  'The virial equation is used where Ppr is under 0.2 or Tpr is under 1.15, if it gives 0.80 or more, and always where Tpr is under 1.05. Kareem is used elsewhere.',
  'Gas properties first tests for liquid, and gives no Z for one. A single gas is tested with the Lee–Kesler (1975) vapour pressure, and a mixture with Wilson’s K-values.',
];

const REDUCED_SYMBOLS = [
  'Tpr: absolute temperature ÷ the gas’s pseudo-critical temperature. Near 1, the gas is close to turning liquid.',
  'Ppr: absolute pressure ÷ the gas’s pseudo-critical pressure. The higher it is, the denser the gas.',
];

export const kareemZ: Method = {
  id: 'kareemZ',
  name: 'Kareem 2016 Z',
  shortName: 'Kareem 2016',
  estimates: 'The compressibility factor Z of a gas at plant and pipeline pressure.',
  equations: [
    'Z = D (1 + y + y² − y³) / ((D + E y² − F y^G) (1 − y)³)',
    'y = D / ((1 + A²)/C − A² B/C³)',
    'A = 0.317842 x exp(0.382216 u)',
    'B = −7.768354 t + 14.290531 t² + 0.000002 x^6',
    'C = 0.966910 + 0.166720 x + 0.096254 x² − 0.004693 x³',
    'D = 0.063069 x exp(−1.966847 u)',
    'E = 21.0581 t − 27.0246 t² + 16.23 t³',
    'F = 207.783 t − 488.161 t² + 176.29 t³',
    'G = 1.88453 + 3.05921 t',
  ],
  symbols: ['t = 1/Tpr; x = t × Ppr; u = (1 − t)²', ...REDUCED_SYMBOLS],
  validity: [
    published(TPR, {
      min: 1.15,
      max: 3,
      below: 'The gas is close to turning liquid, and Z can be far off.',
      above: 'The fit was not made for gas this hot or this light, so Z is less certain.',
      inputs: TEMPERATURE_INPUTS,
    }),
    published(PPR, {
      min: 0.2,
      max: 15,
      below: 'The fit does not reach this low a pressure.',
      above: 'The fit breaks down at such high pressure.',
      inputs: PRESSURE_INPUTS,
    }),
    checked(quantity('omega', 'Acentric factor (how unlike methane the gas is)', 'unitless'), {
      max: 0.09,
      when: [over(PPR, 1)],
      above: 'The fit is for natural gas, so Z is less certain.',
      scope: 'In Gas properties.',
    }),
    ...PHASE_RANGES,
  ],
  constraints: [],
  notes: [...Z_NOTES, 'There is no Z where Ppr is over 20, or where the fit gives a value outside 0.2 to 3.'],
  accuracy: { kind: 'measured', studies: ['zKareem'] },
  citation: 'Kareem, Iwalewa & Al-Marhoun (2016), J. Petrol. Explor. Prod. Technol. 6, 481–492.',
  shortCitation: 'Kareem et al., 2016',
  sourceUrl: 'https://doi.org/10.1007/s13202-015-0209-3',
  linkNote: 'The link is the original paper.',
};

export const virialZ: Method = {
  id: 'virialZ',
  name: 'Pitzer–Abbott virial Z',
  shortName: 'Pitzer–Abbott',
  estimates: 'The compressibility factor Z of a gas or vapour at low pressure.',
  equations: ['Z = 1 + (B0 + w × B1) × Ppr/Tpr', 'B0 = 0.083 − 0.422/Tpr^1.6', 'B1 = 0.139 − 0.172/Tpr^4.2'],
  symbols: ['w: acentric factor, taken as 0 when only gravity is known', ...REDUCED_SYMBOLS],
  validity: [
    checked(quantity('virialZ', 'Z by this method', 'unitless'), {
      min: 0.8,
      below: 'The vapour is dense or close to turning liquid, and Z reads high.',
      inputs: PRESSURE_INPUTS,
    }),
    checked(quantity('noZTpr', TPR.label, 'unitless'), {
      min: 1.05,
      below: 'At this pressure the fluid is liquid or close to it.',
      scope: 'Where the equation gives under 0.70, or over half of a mixture is liquid. There is then no Z.',
      inputs: TEMPERATURE_INPUTS,
    }),
    ...PHASE_RANGES,
  ],
  constraints: [],
  notes: Z_NOTES,
  accuracy: { kind: 'measured', studies: ['zVirial'] },
  citation: 'Smith & Van Ness, Introduction to Chemical Engineering Thermodynamics, 4th ed. (1987).',
  shortCitation: 'Smith & Van Ness, 1987',
  sourceUrl:
    'https://www.calculatoratoz.com/en/compressibility-factor-using-b(0)-and-b(1)-of-pitzer-correlations-for-second-virial-coefficient-calculator/Calc-8684',
  linkNote: 'The link is an explanatory page, not the book.',
};
