import { hammerschmidtStrength, METHANOL, solutionMass } from '../methods/hammerschmidt';
import { moshfeghianLoss } from '../methods/moshfeghian';
import { nielsenBucklinStrength } from '../methods/nielsenBucklin';
import { highestOf } from '../numeric/highestOf';
import { exceeds } from '../numeric/tolerance';
import type { Water } from './inhibitorDemand';

/** lb of methanol that a gallon of condensate is allowed to dissolve: 1.5 lb a barrel. */
const LOSS_TO_CONDENSATE = 1.5 / 42;

/** °F: the depression at which Hammerschmidt's strength reaches its limit, and Nielsen–Bucklin's takes over. */
export const DEEP = (2335 * METHANOL.maxWtPct) / (METHANOL.molarMass * (100 - METHANOL.maxWtPct));

/** The lb/d of solution that makes up a loss of pure methanol, in lb/d. */
export const makeUp = (loss: number, strength: number, lean: number): number =>
  (loss * (100 - strength)) / (lean - strength);

/** lb/d of solution, for gal/d of condensate. */
export function condensateMass(condensate: number | null, strength: number, lean: number): number {
  return strength > 0 ? makeUp((condensate ?? 0) * LOSS_TO_CONDENSATE, strength, lean) : 0;
}

interface DosedLine extends Pick<Water, 'waterAt'> {
  /** psia, MMSCFD, gal/d and wt%. */
  pressure: number;
  flow: number;
  condensate: number | null;
  lean: number;
  /** °F, at the coldest point. */
  temperature: number;
  depression: number;
  needed: number;
}

/**
 * The °F at which the line takes the most methanol, and that lb/d of solution. Going warmer from the coldest point, each
 * degree needs a degree less depression, but the gas carries more away.
 */
export function neediestPoint(line: DosedLine): { temperature: number; mass: number } {
  const { pressure, flow, condensate, lean, waterAt } = line;
  const undosedAt = line.temperature + line.depression;
  const massBy =
    (strengthFor: (depression: number) => number) =>
    (depression: number): number => {
      const temperature = undosedAt - depression;
      const strength = strengthFor(depression);
      return (
        solutionMass(waterAt(temperature), strength, lean) +
        makeUp(flow * moshfeghianLoss({ pressure, temperature, strength }), strength, lean) +
        condensateMass(condensate, strength, lean)
      );
    };

  // The strength steps up where the methods meet, so each side is searched alone.
  const least = Math.max(0, line.depression - line.needed);
  const shallow = highestOf(
    massBy((depression) => hammerschmidtStrength(METHANOL.molarMass, depression)),
    least,
    Math.min(DEEP, line.depression),
  );
  const deep = exceeds(line.depression, DEEP)
    ? highestOf(massBy(nielsenBucklinStrength), Math.max(least, DEEP), line.depression)
    : shallow;
  const { at, value } = deep.value >= shallow.value ? deep : shallow;
  return { temperature: undosedAt - at, mass: value };
}
