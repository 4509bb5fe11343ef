export interface Discharge {
  /** Vessel volume ÷ (Cd × orifice area × speed of sound at the start), in s. */
  timeScale: number;
  k: number;
  /** psia */
  start: number;
  back: number;
}

const INTERVALS = 8;

function simpson(f: (x: number) => number, from: number, to: number): number {
  const step = (to - from) / INTERVALS;
  let sum = f(from) + f(to);
  for (let i = 1; i < INTERVALS; i += 1) sum += (i % 2 === 1 ? 4 : 2) * f(from + i * step);
  return (sum * step) / 3;
}

/** Botros, Jungowski and Weiss (1989): seconds to fall to a target in psia, choked at first and then subsonic. */
export function botrosTime(
  { timeScale, k, start, back }: Discharge,
  target: number,
  adiabatic: boolean,
): number {
  const e = (k - 1) / (2 * k);
  const tau = timeScale / (2 / (k + 1)) ** ((k + 1) / (2 * (k - 1)));
  const unchokes = Math.min(start, Math.max(target, back * ((k + 1) / 2) ** (k / (k - 1))));
  const choked = adiabatic
    ? ((2 * tau) / (k - 1)) * ((start / unchokes) ** e - 1)
    : tau * Math.log(start / unchokes);
  if (target >= unchokes) return choked;

  const machAt = (psia: number): number => Math.sqrt((2 / (k - 1)) * ((psia / back) ** (2 * e) - 1));
  const [scale, power] = adiabatic ? [(start / back) ** e, (2 - k) / (k - 1)] : [k, (3 - k) / (2 * (k - 1))];
  const tail = simpson(
    (mach) => (1 + ((k - 1) * mach * mach) / 2) ** power,
    machAt(target),
    machAt(unchokes),
  );
  return choked + timeScale * scale * tail;
}
