import { R_VOLUME } from '@/domain/constants';
import { quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import { checked, GAS_TEMPERATURE, NO_LIGHTER_THAN_METHANE, published } from '../declare/ranges';
import type { GasFields } from '../gas/description';
import { molarMassOf, rankine, speedOfSound, speedPerMmscfd } from '../physics';
import { testTypedZ, TYPED_Z_RANGES, type ZInUse } from '../z/typedZ';

interface PipeFlow extends ZInUse, GasFields {
  /** MMSCFD */
  flow: number;
  /** ft */
  id: number;
  /** psia */
  pressure: number;
  /** °F */
  temperature: number;
  c: number;
}

/** Used only to tell how near the gas is to the speed of sound. */
const USUAL_K = 1.28;

export const MOST_MACH = 0.5;

export const erosional = defineMethod({
  id: 'erosional',
  name: 'API RP 14E erosional velocity',
  estimates: 'The speed of gas in a pipe, and the erosional limit to compare it with.',
  equations: [
    'v = Q × 1,000,000 / 86,400 × (14.696/P) × (T/519.67) × Z/A',
    'd = P × M / (Z × 10.731577 × T)',
    'Ve = C / sqrt(d)',
  ],
  symbols: [
    'v, Ve: gas and erosional velocity, ft/s',
    'Q: flow, MMSCFD; A: flow area, ft²',
    'P: pressure, psia; T: temperature, °R',
    'd: density, lb/ft³; M: molar mass',
    'C: erosional constant, always in field units',
  ],
  compute: (given: PipeFlow) => {
    const { flow, id, pressure, temperature, sg, c, z, typedZ } = given;
    const perFlow = speedPerMmscfd(id, pressure, temperature, z);
    const density = (pressure * molarMassOf(sg)) / (z * R_VOLUME * rankine(temperature));
    const limit = c / Math.sqrt(density);
    const velocity = flow * perFlow;
    const sound = speedOfSound(USUAL_K, z, temperature, sg);
    return {
      velocity,
      erosional: limit,
      maxFlow: limit / perFlow,
      mach: velocity / sound,
      machAtLimit: limit / sound,
      ...testTypedZ(typedZ, given, pressure, temperature),
    };
  },
  validity: [
    published(quantity('c', 'Erosional constant C', 'unitless'), {
      max: 250,
      above: 'The limit shown is higher than the standard supports.',
    }),
    NO_LIGHTER_THAN_METHANE,
    checked(quantity('mach', 'Mach number', 'unitless'), {
      max: MOST_MACH,
      lead: 'The gas would move at Mach',
      above:
        'A line cannot carry this flow at this pressure for long. Check the pressure, flow and diameter.',
    }),
    GAS_TEMPERATURE,
    ...TYPED_Z_RANGES,
  ],
  constraints: [
    'Dry gas with no solids.',
    'RP 14E wrote the limit for two-phase lines; with liquid or sand it is lower.',
  ],
  notes: [
    'C is 100 for continuous service and 125 for intermittent. Use more only where corrosion is controlled.',
    'The flow at the limit is rounded down, and allows for the likely error of an estimated Z.',
  ],
  accuracy: {
    kind: 'exact',
    statement: 'Velocity is exact for the Z used; the erosional limit is a rule, not measured.',
  },
  citation: 'API RP 14E, 5th ed. (1991), section 2.5.',
  shortCitation: 'API RP 14E, 1991',
  sourceUrl: 'https://doi.org/10.1016/j.wear.2019.01.119',
  linkNote: 'The link is a review of the equation, not the standard.',
});
