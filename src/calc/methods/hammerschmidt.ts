import { FREEZING } from '@/domain/constants';
import { amount, quantity } from '@/domain/measures';
import type { Method, MethodDef, ValidityRange } from '@/domain/methodDef';
import { unitDef, WATER_LB_PER_GAL } from '@/domain/units';
import { defineMethod } from '../declare/defineMethod';
import { checked, published } from '../declare/ranges';
import { exceeds, fallsShort } from '../numeric/tolerance';

interface Injection {
  /** °F */
  depression: number;
  /** gal/d */
  water: number;
  /** wt%, as injected. */
  lean: number;
  /** wt% to hold in the water phase, if that is more than the depression needs. */
  rich: number | null;
  /** °F at the coldest point, if known. */
  temperature: number | null;
  /** The result also has a total, which holds Nielsen–Bucklin's strength. */
  hasTotal: boolean;
}

export interface Dose {
  wtPct: number;
  /** lb/d of solution. */
  massRate: number;
  /** gal/d of solution. NaN where it is too weak to reach `wtPct`. */
  rate: number;
  lbPerGal: number;
  leanMargin: number;
  mayBeCold: boolean;
}

type Particulars<Id> = Pick<MethodDef, 'constraints' | 'notes' | 'accuracy'> & {
  id: Id;
  variant: string;
  molarMass: number;
  maxWtPct: number;
  aboveMax: string;
  /** In place of `aboveMax` while there is a total. */
  inTheTotal?: Pick<ValidityRange, 'lead' | 'above'>;
  leanRanges: readonly ValidityRange<'lean', 'mayBeCold'>[];
  /** kg/m³ at 68 °F, at each of `STRENGTHS`. */
  densities: readonly number[];
};

/** wt%. The densities are from the CRC Handbook, 102nd ed.; glycol at 50 and above 60 wt% is interpolated. */
const STRENGTHS = [0, 20, 40, 50, 60, 70, 80, 90, 100];

const LB_PER_GAL_IN_KG_PER_M3 = unitDef('density', 'kg/m3').factor / unitDef('density', 'lb/gal').factor;

/** lb/gal of an aqueous solution. */
function solutionDensity(densities: readonly number[], wtPct: number): number {
  const start = Math.max(0, STRENGTHS.findIndex((strength) => strength >= wtPct) - 1);
  const [w0 = NaN, w1 = NaN] = STRENGTHS.slice(start);
  const [d0 = NaN, d1 = NaN] = densities.slice(start);
  return (d0 + ((d1 - d0) * (wtPct - w0)) / (w1 - w0)) * LB_PER_GAL_IN_KG_PER_M3;
}

/** The wt% in the water that lowers the hydrate temperature by this many °F. */
export function hammerschmidtStrength(molarMass: number, depression: number): number {
  return (100 * molarMass * depression) / (2335 + molarMass * depression);
}

/** The lb/d of solution, at `lean` wt%, that brings gal/d of water to `held` wt%. */
export function solutionMass(water: number, held: number, lean: number): number {
  return fallsShort(held, lean) ? (water * WATER_LB_PER_GAL * held) / (lean - held) : NaN;
}

/** NaN where the solution is too weak for there to be a gap. */
export const leanMarginOf = (lean: number, held: number): number =>
  fallsShort(held, lean) ? lean - held : NaN;

export const LEAN_MARGIN = checked(
  quantity('leanMargin', 'Gap between injected and held strength', 'weightPercent'),
  {
    min: 5,
    below: 'This close, a small error in either strength changes the rate a great deal.',
  },
);

/** °F: above this no strength of glycol freezes. */
const GLYCOL_STAYS_LIQUID = 15;

export const METHANOL = { molarMass: 32, maxWtPct: 25 };

export const INHIBITOR_ARTICLE =
  'https://www.cheresources.com/invision/blog/4/entry-313-gas-hydrate-inhibitor-injection-calculations';

function hammerschmidt<Id extends string>({
  molarMass,
  maxWtPct,
  aboveMax,
  inTheTotal,
  leanRanges,
  densities,
  ...particulars
}: Particulars<Id>): Method<Injection, Dose, 'wtPct' | 'leanMargin' | 'lean'> & { id: Id } {
  const inhibitor = particulars.variant;
  const strongest = published(quantity('wtPct', 'Strength in the water phase', 'weightPercent'), {
    max: maxWtPct,
    lead: 'Needs',
    above: aboveMax,
  });
  return defineMethod({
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
    compute: ({ depression, water, lean, rich, temperature }: Injection): Dose => {
      const wtPct = hammerschmidtStrength(molarMass, depression);
      const held = Math.max(wtPct, rich ?? 0);
      const massRate = solutionMass(water, held, lean);
      const lbPerGal = solutionDensity(densities, lean);
      return {
        wtPct,
        massRate,
        rate: massRate / lbPerGal,
        lbPerGal,
        leanMargin: leanMarginOf(lean, held),
        mayBeCold: temperature === null || !exceeds(temperature, GLYCOL_STAYS_LIQUID),
      };
    },
    validity: [
      // Of two equal limits, the first raises the flag.
      ...(inTheTotal ? [{ ...strongest, only: 'hasTotal' as const, ...inTheTotal }] : []),
      strongest,
      LEAN_MARGIN,
      ...leanRanges,
    ],
    citation: 'Hammerschmidt (1939), Gas 15(5), 30, as given in the GPSA Engineering Data Book, section 20.',
    shortCitation: 'Hammerschmidt, 1939',
    sourceUrl: INHIBITOR_ARTICLE,
    linkNote: 'The link is an explanatory article, not the original paper.',
    ...particulars,
  });
}

const ESTIMATED_DEPRESSION = `An empty depression is the hydrate temperature, or ${amount(FREEZING, 'temperature')} if that is warmer, less the coldest temperature, plus the margin.`;

export const hammerschmidtMethanol = hammerschmidt({
  id: 'hammerschmidtMethanol',
  variant: 'methanol',
  ...METHANOL,
  aboveMax: 'Above that it under-doses.',
  inTheTotal: {
    lead: 'The total is already corrected for this. Needs',
    above: 'Above that the equation reads low, so the total holds Nielsen–Bucklin’s strength.',
  },
  leanRanges: [],
  densities: [998.2, 966.6, 934.7, 915.6, 894.4, 871.5, 846.8, 820.4, 791.7],
  constraints: [
    'The total includes the loss to the gas. Vapour-phase losses are not included in Hammerschmidt’s rate.',
  ],
  notes: [
    'The total adds the extra for Nielsen–Bucklin’s strength, Moshfeghian’s loss to the gas, and any loss to condensate. It is the most needed anywhere between the coldest point and the hydrate temperature, since warmer gas carries more methanol away.',
    ESTIMATED_DEPRESSION,
  ],
  accuracy: { kind: 'measured', studies: ['methanol'] },
});

export const hammerschmidtGlycol = hammerschmidt({
  id: 'hammerschmidtGlycol',
  variant: 'glycol',
  molarMass: 62,
  maxWtPct: 60,
  aboveMax: 'Above that the dose can be off either way, and may be too little.',
  leanRanges: [
    checked(quantity('lean', 'Lean glycol strength', 'weightPercent'), {
      max: 85,
      only: 'mayBeCold',
      above: 'Glycol this strong can freeze in the cold, and plug the injection line.',
      scope: `Unless the coldest temperature is given, and is above ${amount(GLYCOL_STAYS_LIQUID, 'temperature')}.`,
    }),
  ],
  densities: [998.2, 1024.1, 1051.4, 1064.5, 1076.5, 1088, 1098, 1107, 1113.3],
  constraints: [
    'Plants circulate more than the minimum, to hold a rich strength.',
    `Very strong glycol can freeze: pure EG at ${amount(9, 'temperature')}.`,
  ],
  notes: [
    'If you enter a rich strength above W, the rate holds that strength instead.',
    ESTIMATED_DEPRESSION,
    'Glycol densities at 50 wt% and above 60 wt% are interpolated.',
  ],
  accuracy: { kind: 'measured', studies: ['glycol'] },
});
