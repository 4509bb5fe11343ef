import { quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import { checked, GAS_TEMPERATURE, NO_LIGHTER_THAN_METHANE } from '../declare/ranges';
import { lbmolPerHour, molarMassOf, speedOfSound, speedPerMmscfd } from '../physics';

interface Tip {
  /** MMSCFD */
  flow: number;
  /** ft */
  tip: number;
  /** °F */
  temperature: number;
  sg: number;
  k: number;
  /** A Mach number. */
  limit: number;
  /** psia */
  atmosphere: number;
}

export const tipMach = defineMethod({
  id: 'tipMach',
  name: 'Flare tip Mach check (API 521)',
  estimates: 'The speed of gas leaving a flare tip, as a share of the speed of sound.',
  equations: [
    'v = Q × 1,000,000 / 86,400 × (14.696/Patm) × (T/519.67)/A',
    'c = sqrt(k × 49720.07 × T/M)',
    'Mach = v/c',
  ],
  symbols: [
    'v, c: tip velocity and speed of sound, ft/s',
    'Q: flow, MMSCFD; A: tip area, ft²',
    'Patm: local atmosphere, psia; T: temperature, °R',
    'k: heat capacity ratio; M: molar mass. Z is taken as 1.',
  ],
  compute: ({ flow, tip, temperature, sg, k, limit, atmosphere }: Tip) => {
    const perFlow = speedPerMmscfd(tip, atmosphere, temperature, 1);
    const sound = speedOfSound(k, 1, temperature, sg);
    const velocity = flow * perFlow;
    const massRate = lbmolPerHour(flow) * molarMassOf(sg);
    return { mach: velocity / sound, velocity, massRate, maxFlow: (limit * sound) / perFlow };
  },
  validity: [
    NO_LIGHTER_THAN_METHANE,
    checked(quantity('mach', 'Tip Mach number', 'unitless'), {
      max: 1,
      above:
        'The tip chokes at Mach 1 and builds back pressure in the flare header, which this does not work out.',
    }),
    GAS_TEMPERATURE,
  ],
  constraints: ['An open pipe tip.', 'Does not check radiation, flame stability or permit velocity limits.'],
  notes: ['Mach 0.5 is the guidance for short emergency peaks, and 0.2 for continuous flow.'],
  accuracy: { kind: 'unmeasured', statement: 'Error not measured against a real flare.' },
  citation: 'API RP 521 (1997), section 5.4.3.1 and Appendix C.',
  shortCitation: 'API RP 521, 1997',
  sourceUrl:
    'https://www.api.org/products-and-services/standards/important-standards-announcements/standard521',
  linkNote: 'The link is the publisher’s overview, not the standard.',
});
