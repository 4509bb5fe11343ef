import { amount, quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import { checked, over, published } from '../declare/ranges';
import { exceeds, fallsShort } from '../tolerance';

interface Pipeline {
  /** ft */
  id: number;
  length: number;
  orifice: number;
  cd: number;
}

/** ft */
const ROUGHNESS = 0.0007 / 12;

const cubic = (x: number, c0: number, c1: number, c2: number, c3: number): number =>
  c0 + x * (c1 + x * (c2 + x * c3));

const AREA_RATIO = quantity('areaRatio', 'The line’s area ÷ the vent’s effective area', 'unitless');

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
    'f = 1/(2 log10(3.7 ID/0.0007 in))²',
  ],
  compute: ({ id, length, orifice, cd }: Pipeline) => {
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
      correction: Math.max(1, correction),
      areaRatio: 1 / u,
      resistance,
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
      when: [over(quantity('correction', 'The friction correction', 'unitless'), 1.1)],
      above: 'The fit has no data for a vent this small, so the time can be off either way.',
    }),
    checked(
      {
        ...quantity('resistance', 'Line resistance (f L/ID)', 'unitless'),
        plain: {
          as: quantity('length', 'Length', 'lineLength'),
          by: 'lengthPerResistance',
          holdsFor: 'this bore',
        },
      },
      {
        max: 7000,
        above: 'The line is very long for its bore, and the time can be far off either way.',
      },
    ),
  ],
  constraints: ['One vent at one end; a plug valve or a long stack takes longer.'],
  accuracy: { kind: 'measured', studies: ['pipeline'] },
  citation:
    'Weiss, Botros & Jungowski (1988), “Simple method predicts gas line blowdown times”, Oil & Gas Journal, 12 December.',
  shortCitation: 'Weiss et al., 1988',
  sourceUrl:
    'https://www.cheresources.com/invision/blog/4/entry-356-natural-gas-pipeline-blowdown-time-calculation/',
  linkNote: 'The link is an explanatory article, not the original paper.',
});

/** The reference table's ends. Beyond them the method applies, but its error was not measured. */
export function isLikeMeasuredLines({
  sg,
  p1,
  t1,
  target,
}: Record<'sg' | 'p1' | 't1' | 'target', number>): boolean {
  const within = (value: number, min: number, max: number): boolean =>
    !fallsShort(value, min) && !exceeds(value, max);
  return sg <= 0.68 && within(p1, 150, 1400) && within(t1, 40, 110) && target / p1 <= 0.51;
}

export const NO_LINE_LIKE_IT =
  'No likely range: for pipelines it was measured only with gravity up to 0.68, from ' +
  `${amount(150, 'absolutePressure')} to ${amount(1400, 'absolutePressure')} and ${amount(40, 'temperature')} to ${amount(110, 'temperature')}, down to half the pressure or less.`;
