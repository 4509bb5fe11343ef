import { METHANOL_MOLAR_MASS, WATER_MOLAR_MASS } from '@/domain/constants';
import { quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import { checked } from '../declare/ranges';
import { INHIBITOR_ARTICLE, LEAN_MARGIN, leanMarginOf } from './hammerschmidt';

/** The wt% of methanol in the water that lowers the hydrate temperature by this many °F. */
export function nielsenBucklinStrength(depression: number): number {
  const x = 1 - Math.exp(-depression / 129.6);
  return (100 * METHANOL_MOLAR_MASS * x) / (METHANOL_MOLAR_MASS * x + WATER_MOLAR_MASS * (1 - x));
}

export const nielsenBucklin = defineMethod({
  id: 'nielsenBucklin',
  name: 'Nielsen–Bucklin',
  estimates: 'The methanol strength for a depression too deep for Hammerschmidt’s equation.',
  equations: ['x = 1 − exp(−dT/129.6)', 'w = 100 × 32.04 x / (32.04 x + 18.015 (1 − x))'],
  symbols: ['dT: depression, °F', 'x, w: methanol in the water, as a mole fraction and in wt%'],
  compute: ({ depression, lean }: { depression: number; lean: number }) => {
    const strength = nielsenBucklinStrength(depression);
    return { strength, leanMargin: leanMarginOf(lean, strength) };
  },
  validity: [
    checked(quantity('strength', 'Strength in the water', 'weightPercent'), {
      max: 50,
      lead: 'Nielsen–Bucklin’s strength is',
      above: 'Above that the dose can be off either way.',
    }),
    LEAN_MARGIN,
  ],
  constraints: [],
  notes: ['It is used only where Hammerschmidt’s strength is above 25 wt%.'],
  accuracy: { kind: 'measured', studies: ['deepMethanol'] },
  citation: 'Nielsen & Bucklin (1983).',
  shortCitation: 'Nielsen & Bucklin, 1983',
  sourceUrl: INHIBITOR_ARTICLE,
  linkNote: 'The link is an explanatory article, not the original paper.',
});
