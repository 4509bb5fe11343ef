import { quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import {
  checked,
  naturalGasGravity,
  NOT_COMPARED,
  over,
  PRESSURE,
  reducedTemperature,
  tabled,
  TEMPERATURE,
  TPR,
} from '../declare/ranges';
import { HYDROCARBON_GRAVITY } from '../gas/ranges';
import { reducedState, type CriticalPoint, type ReducedState } from '../physics';
import { pickZ } from '../z/pickZ';

export interface GravityState {
  sg: number;
  /** psia */
  pressure: number;
  /** °F */
  temperature: number;
  givesZ: boolean;
}

export function suttonCriticals(sg: number): CriticalPoint {
  return { tpc: 120.1 + 429 * sg - 62.9 * sg * sg, ppc: 671.1 + 14 * sg - 34.3 * sg * sg };
}

/** Above this gravity and pressure, a gas under this Tpr may be partly liquid. */
export const RICH_GAS = { sg: 0.72, psia: 700, tpr: 1.25 };

export const DENSE =
  'Gas this dense may be partly liquid, which gravity alone cannot tell, so the result can be far off either way.';

const FOR_Z = { only: 'givesZ', scope: 'Where it gives Z.' } as const;

/** The gravity is that of the hydrocarbons. */
export const LIQUID_AND_TABLE_RANGES = [
  checked(TPR, {
    min: 1.15,
    below: 'The gas is cold enough for liquids, which gravity alone cannot predict.',
  }),
  checked(reducedTemperature('denseTpr', 'Tpr', 'Temperature'), {
    min: RICH_GAS.tpr,
    when: [over(PRESSURE, RICH_GAS.psia), over(HYDROCARBON_GRAVITY, RICH_GAS.sg)],
    below: DENSE,
  }),
  checked(quantity('denseZ', 'Estimated Z', 'unitless'), { min: 0.6, below: DENSE, ...FOR_Z }),
  checked(PRESSURE, { max: 3000, above: NOT_COMPARED, ...FOR_Z }),
  { ...tabled(TEMPERATURE, -40, 250), ...FOR_Z },
] as const;

interface Reduced extends ReducedState {
  denseTpr: number;
  denseZ: number | null;
  /** The state to work Z out from. */
  whole: ReducedState;
}

/** The tests for liquid are made on the hydrocarbons, and Z is worked out for the whole gas. */
export function reducedFor(
  { sg, pressure, temperature, givesZ }: GravityState,
  criticals: CriticalPoint,
): Reduced {
  const state = reducedState(suttonCriticals(sg), pressure, temperature);
  const whole = reducedState(criticals, pressure, temperature);
  const picked = givesZ ? pickZ(whole.tpr, whole.ppr, 0) : null;
  return { ...state, whole, denseTpr: state.tpr, denseZ: picked && !picked.isVirial ? picked.z : null };
}

export const sutton = defineMethod({
  id: 'sutton',
  name: 'Sutton 2007 pseudo-criticals',
  shortName: 'Sutton',
  estimates: 'The critical temperature and pressure of a natural gas known only by its gravity, for Z.',
  equations: ['Tpc = 120.1 + 429 SG − 62.9 SG²', 'Ppc = 671.1 + 14 SG − 34.3 SG²'],
  symbols: ['Tpc: pseudo-critical temperature, °R', 'Ppc: pseudo-critical pressure, psia', 'SG: gas gravity'],
  compute: (state: GravityState) => reducedFor(state, suttonCriticals(state.sg)),
  validity: [
    naturalGasGravity('For nitrogen, air, acid gas or any other gas, type Z.'),
    ...LIQUID_AND_TABLE_RANGES,
  ],
  constraints: [],
  notes: [
    'H2S, or over 5 % N2 + CO2, misleads it. Enter them under the gravity, and it is corrected for them.',
    'Gravity alone cannot tell whether some of the gas has condensed.',
    'Some public copies print 425 in place of 429. The references fit 429 better.',
  ],
  accuracy: { kind: 'measured', studies: ['zGravity'] },
  citation: 'Sutton (2007), SPE Res. Eval. & Eng. 10(3), 270; first given as SPE 97099.',
  shortCitation: 'Sutton, 2007',
  sourceUrl: 'https://doi.org/10.2118/97099-MS',
  linkNote: 'The link is the conference version of the paper.',
});
