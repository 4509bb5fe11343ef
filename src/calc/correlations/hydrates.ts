/** Towler and Mokhatab's fit of the Katz chart: hydrate temperature in °F. */
export function towlerMokhatabHydrate(psia: number, sg: number): number {
  const lnP = Math.log(psia);
  const lnG = Math.log(sg);
  return 13.47 * lnP + 34.27 * lnG - 1.675 * lnP * lnG - 20.35;
}

/** Hammerschmidt: the wt% of inhibitor in the water phase that gives a depression in °F. */
export function hammerschmidtStrength(depression: number, molarMass: number): number {
  return (100 * molarMass * depression) / (2335 + molarMass * depression);
}

export interface Inhibitor {
  molarMass: number;
  /** kg/m³ at 68 °F, at each of `STRENGTHS`. */
  densities: readonly number[];
}

/** wt%. The densities are from the CRC Handbook, 102nd ed.; glycol at 50 and above 60 wt% is interpolated. */
const STRENGTHS = [0, 20, 40, 50, 60, 70, 80, 90, 100];

export const METHANOL: Inhibitor = {
  molarMass: 32,
  densities: [998.2, 966.6, 934.7, 915.6, 894.4, 871.5, 846.8, 820.4, 791.7],
};

export const GLYCOL: Inhibitor = {
  molarMass: 62,
  densities: [998.2, 1024.1, 1051.4, 1064.5, 1076.5, 1088, 1098, 1107, 1113.3],
};

/** kg/m³ of an aqueous solution. */
export function solutionDensity({ densities }: Inhibitor, wtPct: number): number {
  const start = Math.max(0, STRENGTHS.findIndex((strength) => strength >= wtPct) - 1);
  const [w0 = NaN, w1 = NaN] = STRENGTHS.slice(start);
  const [d0 = NaN, d1 = NaN] = densities.slice(start);
  return d0 + ((d1 - d0) * (wtPct - w0)) / (w1 - w0);
}
