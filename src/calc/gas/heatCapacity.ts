/** Kareem, Iwalewa and Omeke (2014): cp/R of a natural gas whose Tpc is in °R. NaN where the fit is not positive. */
export function heatCapacityOverR(sg: number, tpc: number, tpr: number, ppr: number): number {
  const kelvin = (tpr * tpc) / 1.8;
  const x = ppr / tpr;
  const ideal =
    25.9033 -
    10.9602 * sg +
    kelvin *
      (0.21517 * sg -
        0.068687 +
        kelvin * (8.6387e-5 - 1.3337e-4 * sg + kelvin * (3.1474e-8 * sg - 2.8396e-8)));
  const gap = 1 - 1 / tpr;
  const root = 4.80828 * x * Math.exp(-4.01563 * gap * gap);
  const a = root * root;
  const x3 = x * x * x;
  const d = 7.71784 - 3.82421 * x + 2.36642 * x * x + 0.0567 * x3;
  const ratio = ideal / 8.314462 + (1 + a) / d + (0.0700681 * a * x3 * x3) / (d * d * d);
  return ratio > 0 ? ratio : NaN;
}
