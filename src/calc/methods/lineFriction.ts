import { quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import { checked, NOT_COMPARED, over, published, tabled } from '../declare/ranges';
import type { GasFields } from '../gas/description';
import { gasReadings, HYDROCARBON_GRAVITY, HYDROCARBONS_NOTE } from '../gas/ranges';

interface Pipeline extends GasFields {
  /** ft */
  id: number;
  length: number;
  orifice: number;
  cd: number;
  /** psia */
  p1: number;
  target: number;
  /** °F */
  t1: number;
}

/** ft */
const ROUGHNESS = 0.0007 / 12;

const cubic = (x: number, c0: number, c1: number, c2: number, c3: number): number =>
  c0 + x * (c1 + x * (c2 + x * c3));

const LENGTH = {
  as: quantity('length', 'Length', 'lineLength'),
  by: 'lengthPerResistance',
  holdsFor: 'this bore',
} as const;

const AREA_RATIO = quantity('areaRatio', 'The line’s area ÷ the vent’s effective area', 'unitless');
const FALL = {
  ...quantity('fall', 'Target ÷ start pressure', 'unitless'),
  plain: { as: quantity('target', 'Target pressure', 'pressure'), by: 'p1', holdsFor: 'this line' },
} as const;

/** The line, more than the vent, then sets the time. A flag leaves N out, since an operator would not know it. */
const FRICTION_RULES = over(
  { ...quantity('frictionNumber', 'N (the line’s friction against the vent’s)', 'unitless'), plain: LENGTH },
  1.5,
);

export const lineFriction = defineMethod({
  id: 'lineFriction',
  name: 'Weiss–Botros–Jungowski line friction',
  estimates: 'How much longer the far end of a pipeline takes to blow down than a vessel of the same volume.',
  equations: [
    'Time = Cf × the vessel’s isothermal time',
    'Cf = a1 + a2 n + a3 n² + a4 n³, at least 1',
    'a1 = 1.0319 − 5.2735 u + 25.680 u² − 38.409 u³',
    'a2 = −0.26994 + 17.304 u − 86.415 u² + 144.77 u³',
    'a3 = 0.24175 − 12.637 u + 56.772 u² − 88.351 u³',
    'a4 = −0.054856 + 2.6258 u − 8.9593 u² + 12.139 u³',
  ],
  symbols: [
    'Cf: friction correction',
    'u = Cd × (orifice/ID)², the inverse of the area ratio',
    'n = log10(f L/ID), at least 0; L: length',
    'N = u² × f L/ID',
    'f = 1/(2 log10(3.7 ID/0.0007 in))²',
  ],
  compute: ({ id, length, orifice, cd, p1, target, ...gas }: Pipeline) => {
    const u = cd * (orifice / id) ** 2;
    const resistance = length / id / (2 * Math.log10((3.7 * id) / ROUGHNESS)) ** 2;
    const correction = cubic(
      Math.log10(Math.max(1, resistance)),
      cubic(u, 1.0319, -5.2735, 25.68, -38.409),
      cubic(u, -0.26994, 17.304, -86.415, 144.77),
      cubic(u, 0.24175, -12.637, 56.772, -88.351),
      cubic(u, -0.054856, 2.6258, -8.9593, 12.139),
    );
    return {
      ...gasReadings(gas),
      correction: Math.max(1, correction),
      areaRatio: 1 / u,
      resistance,
      frictionNumber: resistance * u * u,
      fall: target / p1,
      lengthPerResistance: length / resistance,
    };
  },
  validity: [
    published(AREA_RATIO, {
      min: 3,
      below: 'The vent is nearly as wide as the line, and the time can be far off either way.',
    }),
    published(AREA_RATIO, {
      max: 30,
      when: [FRICTION_RULES],
      above:
        'The fit has no data for so small a vent on so long a line, and the real time can be much longer.',
    }),
    checked(AREA_RATIO, {
      max: 2000,
      above: 'The vent is very small for this line. Check the orifice and its unit.',
    }),
    checked(FALL, {
      max: 0.55,
      when: [FRICTION_RULES],
      above: 'The far end of so long a line lags, and the real time can be over twice as long.',
    }),
    checked(FALL, { max: 0.95, above: NOT_COMPARED }),
    checked(HYDROCARBON_GRAVITY, { max: 0.8, above: NOT_COMPARED }),
    tabled(quantity('p1', 'Start pressure', 'pressure'), 45, 1500),
    tabled(quantity('t1', 'Start temperature', 'temperature'), 25, 120),
    checked(
      {
        ...quantity('resistance', 'Line resistance (f L/ID)', 'unitless'),
        plain: LENGTH,
      },
      {
        max: 7000,
        above: 'The line is very long for its bore, and the time can be far off either way.',
      },
    ),
  ],
  constraints: ['One vent, at one end.'],
  notes: [HYDROCARBONS_NOTE],
  accuracy: { kind: 'measured', studies: ['pipeline', 'pipelineDescribed'] },
  citation:
    'Weiss, Botros & Jungowski (1988), “Simple method predicts gas line blowdown times”, Oil & Gas Journal, 12 December.',
  shortCitation: 'Weiss et al., 1988',
  sourceUrl:
    'https://www.cheresources.com/invision/blog/4/entry-356-natural-gas-pipeline-blowdown-time-calculation/',
  linkNote: 'The link is an explanatory article, not the original paper.',
});
