import { defineMethod } from '../declare/defineMethod';
import { checked, naturalGasGravity, TPR } from '../declare/ranges';
import { reducedState, type CriticalPoint } from '../physics';

export interface GravityState {
  sg: number;
  /** psia */
  pressure: number;
  /** °F */
  temperature: number;
}

export function suttonCriticals(sg: number): CriticalPoint {
  return { tpc: 120.1 + 429 * sg - 62.9 * sg * sg, ppc: 671.1 + 14 * sg - 34.3 * sg * sg };
}

export const sutton = defineMethod({
  id: 'sutton',
  name: 'Sutton 2007 pseudo-criticals',
  shortName: 'Sutton 2007',
  estimates: 'The critical temperature and pressure of a natural gas known only by its gravity, for Z.',
  equations: ['Tpc = 120.1 + 429 SG − 62.9 SG²', 'Ppc = 671.1 + 14 SG − 34.3 SG²'],
  symbols: ['Tpc: pseudo-critical temperature, °R', 'Ppc: pseudo-critical pressure, psia', 'SG: gas gravity'],
  compute: ({ sg, pressure, temperature }: GravityState) =>
    reducedState(suttonCriticals(sg), pressure, temperature),
  validity: [
    naturalGasGravity('For nitrogen, air, acid gas or any other gas, type Z.'),
    checked(TPR, {
      min: 1.15,
      below: 'The gas is cold enough for liquids, which gravity alone cannot predict.',
    }),
  ],
  constraints: ['For sweet natural gas, with N2 + CO2 under 5 %.'],
  notes: [
    'Gravity alone cannot tell whether some of the gas has condensed.',
    'Some public copies print 425 in place of 429. The references fit 429 better.',
  ],
  accuracy: { kind: 'measured', studies: ['zGravity'] },
  citation: 'Sutton (2007), SPE Res. Eval. & Eng. 10(3), 270; first given as SPE 97099.',
  shortCitation: 'Sutton, 2007',
  sourceUrl: 'https://doi.org/10.2118/97099-MS',
  linkNote: 'The link is the conference version of the paper.',
});
