import { quantity } from '../measures';
import { checked, naturalGasGravity, over, PPR, published, TPR } from './ranges';
import type { Method } from './types';

export const sutton: Method = {
  id: 'sutton',
  name: 'Sutton 2007 pseudo-criticals',
  shortName: 'Sutton 2007',
  estimates: 'The critical temperature and pressure of a natural gas known only by its gravity, for Z.',
  equations: ['Tpc = 120.1 + 429 SG − 62.9 SG²', 'Ppc = 671.1 + 14 SG − 34.3 SG²'],
  symbols: ['Tpc: pseudo-critical temperature, °R', 'Ppc: pseudo-critical pressure, psia', 'SG: gas gravity'],
  validity: [
    naturalGasGravity('For nitrogen, air, acid gas or any other gas, type Z.'),
    checked(TPR, {
      min: 1.15,
      below: 'The gas is cold enough for liquids, which gravity alone cannot predict.',
      inputs: ['temperature', 't1'],
    }),
  ],
  constraints: ['Z is for sweet natural gas with under 5 % N2 + CO2; condensation is not checked.'],
  notes: ['Some public copies print 425 in place of 429. The references fit 429 better.'],
  accuracy: { kind: 'measured', studies: ['zGravity'] },
  citation: 'Sutton (2007), SPE Res. Eval. & Eng. 10(3), 270; first given as SPE 97099.',
  shortCitation: 'Sutton, 2007',
  sourceUrl: 'https://doi.org/10.2118/97099-MS',
  linkNote: 'The link is the conference version of the paper.',
};

const BEYOND_THE_DATA = 'The acid-gas correction has no data there, so Z is less certain.';
const DENSE_MIXTURES = { when: [over(PPR, 1)], scope: 'For a mixture, with Kareem’s Z.' };

export const kay: Method = {
  id: 'kay',
  name: 'Kay’s rule with Wichert–Aziz',
  estimates: 'The molar mass, gravity and pseudo-critical point of a gas from its analysis.',
  equations: [
    'M, Tpc, Ppc and w are mole averages of the components’ values',
    'e = 120 (a^0.9 − a^1.6) + 15 (b^0.5 − b^4)',
    'Corrected Tpc = Tpc − e',
    'Corrected Ppc = Ppc × (Tpc − e) / (Tpc + b (1 − b) e)',
    'Gravity = M/28.9655',
  ],
  symbols: [
    'M: molar mass; w: acentric factor',
    'Tpc, Ppc: pseudo-critical temperature, °R, and pressure, psia',
    'a: mole fraction of CO2 + H2S',
    'b: mole fraction of H2S',
  ],
  validity: [
    published(quantity('mixtureCO2', 'CO2', 'molePercent'), {
      max: 54.4,
      above: BEYOND_THE_DATA,
      inputs: ['CO2'],
      ...DENSE_MIXTURES,
    }),
    published(quantity('mixtureH2S', 'H2S', 'molePercent'), {
      max: 73.8,
      above: BEYOND_THE_DATA,
      inputs: ['H2S'],
      ...DENSE_MIXTURES,
    }),
    published(quantity('temperature', 'Temperature', 'temperature'), {
      min: 40,
      below: BEYOND_THE_DATA,
      ...DENSE_MIXTURES,
      when: [over(quantity('acidGas', 'CO2 + H2S', 'molePercent'), 5), ...DENSE_MIXTURES.when],
    }),
  ],
  constraints: ['Slight condensation can go unnoticed.'],
  notes: [
    'Component values are from CoolProp 7.1.0, with C6+ taken as hexane. A single gas keeps its own values.',
  ],
  accuracy: { kind: 'measured', studies: ['z'] },
  citation:
    'Kay (1936), Ind. Eng. Chem. 28, 1014–1019. Wichert & Aziz (1972), Hydrocarbon Processing 51(5), 119–122.',
  shortCitation: 'Kay, 1936; Wichert & Aziz, 1972',
  sourceUrl: 'https://aegis4048.github.io/GasCompressibility-py/theories.html',
  linkNote: 'The link is an explanatory page, not the original papers.',
};
