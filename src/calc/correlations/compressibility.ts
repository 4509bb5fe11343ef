/** Kareem, Iwalewa and Al-Marhoun (2016). NaN where the fit has no solution. */
export function kareemCompressibility(tpr: number, ppr: number): number {
  const t = 1 / tpr;
  const x = t * ppr;
  const u = (1 - t) ** 2;
  const a = 0.317842 * x * Math.exp(0.382216 * u);
  const b = -7.768354 * t + 14.290531 * t * t + 0.000002 * x ** 6;
  const c = 0.96691 + 0.16672 * x + 0.096254 * x * x - 0.004693 * x ** 3;
  const d = 0.063069 * x * Math.exp(-1.966847 * u);
  const e = 21.0581 * t - 27.0246 * t * t + 16.23 * t ** 3;
  const f = 207.783 * t - 488.161 * t * t + 176.29 * t ** 3;
  const g = 1.88453 + 3.05921 * t;
  const y = d / ((1 + a * a) / c - (a * a * b) / c ** 3);
  if (!(y > 0 && y < 1)) return NaN;
  return (d * (1 + y + y * y - y ** 3)) / ((d + e * y * y - f * y ** g) * (1 - y) ** 3);
}

/** Pitzer's second virial coefficient, in Abbott's form. */
export function pitzerAbbottCompressibility(tpr: number, ppr: number, omega: number): number {
  return 1 + ((0.083 - 0.422 / tpr ** 1.6 + omega * (0.139 - 0.172 / tpr ** 4.2)) * ppr) / tpr;
}
