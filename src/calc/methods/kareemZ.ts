import { quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import { checked, over, PPR, published, TPR } from '../declare/ranges';
import type { ReducedState } from '../physics';
import { REDUCED_SYMBOLS, Z_NOTES } from '../z/pageText';

/** NaN where the fit has no solution. Whole powers are multiplied out, since a letdown calls this 64 times. */
export function kareemCompressibility(tpr: number, ppr: number): number {
  const t = 1 / tpr;
  const x = t * ppr;
  const x3 = x * x * x;
  const u = (1 - t) * (1 - t);
  const a = 0.317842 * x * Math.exp(0.382216 * u);
  const b = -7.768354 * t + 14.290531 * t * t + 0.000002 * x3 * x3;
  const c = 0.96691 + 0.16672 * x + 0.096254 * x * x - 0.004693 * x3;
  const d = 0.063069 * x * Math.exp(-1.966847 * u);
  const e = t * (21.0581 + t * (16.23 * t - 27.0246));
  const f = t * (207.783 + t * (176.29 * t - 488.161));
  const g = 1.88453 + 3.05921 * t;
  const y = d / ((1 + a * a) / c - (a * a * b) / (c * c * c));
  if (!(y > 0 && y < 1)) return NaN;
  const free = 1 - y;
  return (d * (1 + y + y * y * free)) / ((d + e * y * y - f * y ** g) * free * free * free);
}

export const kareemZ = defineMethod({
  id: 'kareemZ',
  name: 'Kareem 2016 Z',
  shortName: 'Kareem Z',
  estimates: 'The compressibility factor Z of a gas at plant and pipeline pressure.',
  equations: [
    'Z = D (1 + y + y² − y³) / ((D + E y² − F y^G) (1 − y)³)',
    'y = D / ((1 + A²)/C − A² B/C³)',
    'A = 0.317842 x exp(0.382216 u)',
    'B = −7.768354 t + 14.290531 t² + 0.000002 x^6',
    'C = 0.966910 + 0.166720 x + 0.096254 x² − 0.004693 x³',
    'D = 0.063069 x exp(−1.966847 u)',
    'E = 21.0581 t − 27.0246 t² + 16.23 t³',
    'F = 207.783 t − 488.161 t² + 176.29 t³',
    'G = 1.88453 + 3.05921 t',
  ],
  symbols: ['t = 1/Tpr; x = t × Ppr; u = (1 − t)²', ...REDUCED_SYMBOLS],
  compute: ({ tpr, ppr }: ReducedState & { omega: number | null }) => ({
    z: kareemCompressibility(tpr, ppr),
  }),
  validity: [
    published(TPR, {
      min: 1.15,
      max: 3,
      below: 'The gas is close to turning liquid, and Z can be far off either way.',
      above: 'The fit was not made for gas this hot or this light, so Z can be off either way.',
    }),
    published(PPR, {
      min: 0.2,
      max: 15,
      below: 'The fit does not reach this low a pressure.',
      above: 'The fit breaks down at such high pressure.',
    }),
    checked(quantity('omega', 'Acentric factor (how unlike methane the gas is)', 'unitless'), {
      max: 0.09,
      when: [over(PPR, 1)],
      above: 'The fit is for natural gas, so Z can be off either way.',
      scope: 'In Gas properties.',
    }),
  ],
  constraints: [],
  notes: [...Z_NOTES, 'There is no Z where Ppr is over 20, or where the fit gives a value outside 0.2 to 3.'],
  accuracy: { kind: 'measured', studies: ['zKareem'] },
  citation: 'Kareem, Iwalewa & Al-Marhoun (2016), J. Petrol. Explor. Prod. Technol. 6, 481–492.',
  shortCitation: 'Kareem et al., 2016',
  sourceUrl: 'https://doi.org/10.1007/s13202-015-0209-3',
  linkNote: 'The link is the original paper.',
});
