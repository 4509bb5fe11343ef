import { amount, quantity } from '../measures';
import { checked, published } from './ranges';
import type { Method } from './types';

type Particulars = Pick<Method, 'id' | 'constraints' | 'notes' | 'accuracy'>;

function hammerschmidt(
  inhibitor: string,
  molarMass: number,
  maxWtPct: number,
  particulars: Particulars,
): Method {
  return {
    name: 'Hammerschmidt',
    estimates: `The ${inhibitor} strength and injection rate that lower the hydrate temperature by a given amount.`,
    equations: [
      'W = 100 × M × dT / (2335 + M × dT)',
      'Mass rate = water mass rate × W / (C − W)',
      'Pump rate = mass rate / density of the injected solution',
    ],
    symbols: [
      `W: ${inhibitor} in the water phase, wt%`,
      'dT: depression, °F',
      `M: molar mass, ${molarMass}`,
      'C: strength as injected, wt%',
      'Water is 8.337 lb/gal. Solution densities are at 68 °F, from the CRC Handbook, 102nd ed.',
    ],
    validity: [
      published(quantity('wtPct', 'Strength in the water phase', 'weightPercent'), {
        max: maxWtPct,
        lead: 'Needs',
        above: 'Above that it under-doses.',
        inputs: ['depression'],
      }),
      checked(quantity('leanMargin', 'Gap between injected and held strength', 'weightPercent'), {
        min: 5,
        below: 'This close, a small error in either strength changes the rate a great deal.',
        inputs: ['lean'],
      }),
    ],
    citation: 'Hammerschmidt (1939), Gas 15(5), 30, as given in the GPSA Engineering Data Book, section 20.',
    shortCitation: 'Hammerschmidt, 1939',
    sourceUrl:
      'https://www.cheresources.com/invision/blog/4/entry-313-gas-hydrate-inhibitor-injection-calculations',
    linkNote: 'The link is an explanatory article, not the original paper.',
    ...particulars,
  };
}

export const hammerschmidtMethanol = hammerschmidt('methanol', 32, 25, {
  id: 'hammerschmidtMethanol',
  constraints: ['Vapour-phase losses are not included, and are often the larger part.'],
  notes: [
    'The gas carries methanol away as vapour: about 4 more gal per MMscf (0.5 L per e3m3) at ' +
      `${amount(900, 'absolutePressure')} and ${amount(40, 'temperature')}, and more when warmer or at lower pressure.`,
  ],
  accuracy: { kind: 'measured', studies: ['methanol'] },
});

export const hammerschmidtGlycol = hammerschmidt('glycol', 62, 60, {
  id: 'hammerschmidtGlycol',
  constraints: [
    'Plants circulate more than the minimum, to hold a rich strength.',
    `Very strong glycol can freeze: pure EG at ${amount(9, 'temperature')}.`,
  ],
  notes: [
    'If you enter a rich strength above W, the rate holds that strength instead.',
    'Glycol densities at 50 wt% and above 60 wt% are interpolated.',
  ],
  accuracy: { kind: 'measured', studies: ['glycol'] },
});
