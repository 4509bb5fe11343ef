import { amount, quantity } from '@/domain/measures';
import type { Placing } from '@/domain/studies';
import type { ToolWork } from '@/domain/toolDef';
import { defineMethod } from '../declare/defineMethod';
import { checked, GRAVITY, NO_LIGHTER_THAN_METHANE, PRESSURE, published, tabled } from '../declare/ranges';

interface WetGas {
  /** psia */
  pressure: number;
  sg: number;
  /** vol%. It only raises a flag: the chart is for sweet gas. */
  h2s: number | null;
}

/** vol%: a gas with more H2S than this is sour. */
export const SWEET_H2S = 0.5;

const warmer = (degF: number): string => amount(degF, 'difference');

export const towlerMokhatab = defineMethod({
  id: 'towlerMokhatab',
  name: 'Katz chart (Towler–Mokhatab fit)',
  shortName: 'Katz chart',
  estimates: 'The temperature below which hydrates can form in a gas with free water.',
  equations: ['T = 13.47 ln P + 34.27 ln SG − 1.675 ln P × ln SG − 20.35'],
  symbols: ['T: hydrate temperature, °F', 'P: pressure, psia', 'SG: gas gravity (air = 1)'],
  compute: ({ pressure, sg }: WetGas) => {
    const [lnP, lnG] = [Math.log(pressure), Math.log(sg)];
    return { hydrateTemp: 13.47 * lnP + 34.27 * lnG - 1.675 * lnP * lnG - 20.35 };
  },
  validity: [
    published(GRAVITY, {
      min: 0.55,
      max: 1,
      below: 'The chart has no line for a gas this light.',
      above: 'The chart has no line for a gas this heavy.',
    }),
    NO_LIGHTER_THAN_METHANE,
    tabled(GRAVITY, 0.555, 0.9),
    tabled(PRESSURE, 50, 5000),
    checked(quantity('h2s', 'H2S', 'concentration'), {
      max: SWEET_H2S,
      above: `In a model of sour gas, hydrates form up to about ${warmer(6)} warmer than this estimate at 2 % H2S, ${warmer(10)} at 5 % and ${warmer(13)} at 15 %.`,
    }),
  ],
  constraints: ['Assumes sweet natural gas; no free water chemistry effects.'],
  notes: [
    'No published pressure range could be confirmed.',
    'For lean gas and at high pressure the fit mostly reads warm, so there the likely range lies mostly below it.',
  ],
  accuracy: { kind: 'measured', studies: ['hydrate'] },
  citation:
    'Towler & Mokhatab (2005), Hydrocarbon Processing 84(4), 61–62. Chart: Katz (1945), Trans. AIME 160, 140–149.',
  shortCitation: 'Towler & Mokhatab, 2005',
  sourceUrl: 'https://doi.org/10.22108/gpj.2018.112052.1036',
  linkNote: 'The link is a review of these chart fits, not the original paper.',
});

/** °F. With `asideFor`, the chart's ranges qualify that one output. Otherwise they flag the whole result. */
export function estimateHydrates<Field extends string, Output extends string>(
  { apply, applyFor }: ToolWork<Field | 'sg' | 'h2s', Output>,
  gas: WetGas,
  pressure: NoInfer<Field>,
  asideFor?: NoInfer<Output>,
): number {
  if (asideFor) return applyFor(asideFor, towlerMokhatab, gas).hydrateTemp;
  return apply(towlerMokhatab, gas, { pressure, sg: 'sg', h2s: 'h2s' }).hydrateTemp;
}

export const hydratePlacing = (pressure: number, sg: number): Placing => ({
  fit: 'hydrate',
  at: { sg, pressure },
});
