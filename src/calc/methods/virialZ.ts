import { quantity } from '@/domain/measures';
import type { MethodWork } from '@/domain/methodDef';
import { defineMethod } from '../declare/defineMethod';
import { checked, reducedTemperature } from '../declare/ranges';
import type { ReducedState } from '../physics';
import { REDUCED_SYMBOLS, Z_NOTES } from '../z/pageText';

interface Vapour extends ReducedState {
  omega: number;
  /** A test of the analysis has already found it liquid. */
  isLiquid: boolean;
  /** Given where that test was the vapour pressure, whose own range then raises the flag. */
  saturation: number | null;
}

/** Pitzer's second virial coefficient, in Abbott's form. */
export function pitzerAbbottCompressibility(tpr: number, ppr: number, omega: number): number {
  return 1 + ((0.083 - 0.422 / tpr ** 1.6 + omega * (0.139 - 0.172 / tpr ** 4.2)) * ppr) / tpr;
}

export const isLiquidLike = (tpr: number, z: number): boolean => tpr < 1.05 && !(z >= 0.7);

const DENSE_FLUID = checked(reducedTemperature('liquidTpr', 'Tpr of a dense fluid', 'Temperature'), {
  min: 1.05,
  finding: 'At this pressure and temperature the fluid is mostly liquid, or close to it.',
  below: 'Z is for gas only, so there is none.',
  scope: 'Where the equation gives under 0.70.',
});

export const virialZ = defineMethod({
  id: 'virialZ',
  name: 'Pitzer–Abbott virial Z',
  shortName: 'Pitzer–Abbott',
  estimates: 'The compressibility factor Z of a gas or vapour at low pressure.',
  equations: ['Z = 1 + (B0 + w × B1) × Ppr/Tpr', 'B0 = 0.083 − 0.422/Tpr^1.6', 'B1 = 0.139 − 0.172/Tpr^4.2'],
  symbols: ['w: acentric factor, taken as 0 when only gravity is known', ...REDUCED_SYMBOLS],
  compute: ({ tpr, ppr, omega, isLiquid, saturation }: Vapour, { refuse }: MethodWork<keyof Vapour>) => {
    const z = pitzerAbbottCompressibility(tpr, ppr, omega);
    if (!isLiquid && !isLiquidLike(tpr, z)) return { z, liquidTpr: null };
    return {
      z: refuse(
        'No result: at this pressure and temperature the fluid is liquid or close to it, and has no Z.',
      ),
      liquidTpr: isLiquid && saturation !== null ? null : tpr,
    };
  },
  validity: [
    checked(quantity('z', 'Z by this method', 'unitless'), {
      min: 0.85,
      below: 'The vapour is dense or close to turning liquid, and Z can be far off, usually high.',
    }),
    // Of two equal limits, the first raises the flag.
    {
      ...DENSE_FLUID,
      only: 'isLiquid',
      finding: 'The sample is mostly liquid.',
      scope: 'Where over half of a mixture is liquid.',
    },
    DENSE_FLUID,
  ],
  constraints: [],
  notes: Z_NOTES,
  accuracy: { kind: 'measured', studies: ['zVirial'] },
  citation: 'Smith & Van Ness, Introduction to Chemical Engineering Thermodynamics, 4th ed. (1987).',
  shortCitation: 'Smith & Van Ness, 1987',
  sourceUrl:
    'https://www.calculatoratoz.com/en/compressibility-factor-using-b(0)-and-b(1)-of-pitzer-correlations-for-second-virial-coefficient-calculator/Calc-8684',
  linkNote: 'The link is an explanatory page, not the book.',
});
