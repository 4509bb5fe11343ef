import { paraffinVapourPressure } from '@/calc/z/liquidSigns';
import type { Fields } from './run';
import type { RangeCase } from './testRanges';

// The published formulas, written apart from the engine, to reach a limit from the outside.
const suttonTpc = (sg: number): number => 120.1 + 429 * sg - 62.9 * sg ** 2;
export const suttonPpc = (sg: number): number => 671.1 + 14 * sg - 34.3 * sg ** 2;
export const degFAt = (tpr: number, sg: number): number => tpr * suttonTpc(sg) - 459.67;

/** The virial equation's change in Z for each unit of Ppr, with no acentric factor. */
export const virialSlope = (tpr: number): number => (0.083 - 0.422 / tpr ** 1.6) / tpr;

/** A mixture of these parts alone. */
export function analysis(parts: Record<string, number>): Fields {
  return { gas: 'mixture', C1: '', C2: '', C3: '', nC4: '', N2: '', CO2: '', ...parts };
}

/** The ranges of a method that takes a typed Z, given its own keys for the state. */
export function typedZCases(pressure: string, temperature: string): RangeCase[] {
  const state = (typedZ: number, sg: number, psia: number, tpr: number): object => ({
    z: typedZ,
    typedZ,
    sg,
    [pressure]: psia,
    [temperature]: degFAt(tpr, sg),
  });
  const estimate = 1 + virialSlope(1.4) * 0.1;
  return [
    'checked typedZ from 0.5 to 1.3',
    [
      'checked zMismatch to 10',
      (gap: number) => state(estimate * (1 - gap / 100), 0.65, 0.1 * suttonPpc(0.65), 1.4),
    ],
    ['checked liquidTpr from 1.05', (tpr: number) => state(0.9, 1.5, 800, tpr)],
    [
      'checked condensing to 1.05',
      (share: number) => ({
        ...state(0.9, 1.52, share * paraffinVapourPressure(1.52, 80), 1),
        [temperature]: 80,
      }),
    ],
    ['checked naturalTpr from 1.15', (tpr: number) => state(0.9, 0.65, 200, tpr)],
    ['checked richTpr from 1.25', (tpr: number) => state(0.7, 0.8, 1000, tpr)],
  ];
}

/** The gravity of a gas with these mol%, whose hydrocarbons have this gravity. */
export function gravityWith(
  hydrocarbons: number,
  { n2 = 0, co2 = 0, h2s = 0 }: Record<string, number>,
): number {
  return (
    hydrocarbons * (1 - (n2 + co2 + h2s) / 100) + (28.0135 * n2 + 44.0098 * co2 + 34.0809 * h2s) / 2896.55
  );
}

const gasWith = (amounts: Record<string, number>, hydrocarbons: number = 0.65): object => ({
  n2: 0,
  co2: 0,
  ...amounts,
  sg: gravityWith(hydrocarbons, amounts),
});

export const NOT_DESCRIBED = { n2: null, co2: null, h2s: null };

export const DESCRIBED_CASES: RangeCase[] = [
  ['checked sg from 0.55 to 0.85 if isDescribed', (sg: number) => gasWith({ n2: 9 }, sg)],
  ['checked n2 to 30 if isDescribed', (n2: number) => gasWith({ n2 })],
  ['checked co2 to 25 if isDescribed', (co2: number) => gasWith({ co2 })],
  ['checked h2s to 15 if isDescribed', (h2s: number) => gasWith({ h2s })],
  ['checked together to 40 if isDescribed', (all: number) => gasWith({ n2: all - 20, co2: 20 })],
  ['checked h2sAlone to 0.5 if isDescribed', (h2s: number) => ({ n2: 1, co2: null, h2s })],
];
