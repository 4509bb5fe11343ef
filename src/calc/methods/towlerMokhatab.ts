import { defineMethod } from '../declare/defineMethod';
import { GRAVITY, NO_LIGHTER_THAN_METHANE, PRESSURE, published, tabled } from '../declare/ranges';

interface WetGas {
  /** psia */
  pressure: number;
  sg: number;
}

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
  ],
  constraints: ['Assumes sweet natural gas; no free water chemistry effects.'],
  notes: [
    'Once N2 or CO2 is entered, or H2S is over 0.5 %, Munck’s model takes its place.',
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
