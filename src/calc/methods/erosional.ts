import { R_VOLUME } from '@/domain/constants';
import { quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import { gasTemperature, published, TYPED_Z } from '../declare/ranges';
import { molarMassOf, rankine, speedPerMmscfd } from '../physics';

interface PipeFlow {
  /** MMSCFD */
  flow: number;
  /** ft */
  id: number;
  /** psia */
  pressure: number;
  /** °F */
  temperature: number;
  sg: number;
  c: number;
  z: number;
  typedZ: number | null;
}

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
  compute: ({ flow, id, pressure, temperature, sg, c, z }: PipeFlow) => {
    const perFlow = speedPerMmscfd(id, pressure, temperature, z);
    const density = (pressure * molarMassOf(sg)) / (z * R_VOLUME * rankine(temperature));
    const limit = c / Math.sqrt(density);
    return { velocity: flow * perFlow, erosional: limit, maxFlow: limit / perFlow };
  },
  validity: [
    published(quantity('c', 'Erosional constant C', 'unitless'), {
      max: 250,
      above: 'The limit shown is higher than the standard supports.',
    }),
    gasTemperature('temperature', 'Temperature'),
    TYPED_Z,
  ],
  constraints: [
    'Dry gas with no solids.',
    'RP 14E wrote the limit for two-phase lines; with liquid or sand it is lower.',
  ],
  notes: [
    'C is 100 for continuous service and 125 for intermittent. Use more only where corrosion is controlled.',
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
