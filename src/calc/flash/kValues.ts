/** K is a component's mole fraction in the vapour ÷ that in the liquid. */
import type { GasComponent } from '@/domain/gasComponents';

export interface Volatile {
  /** Mole fraction in the whole stream. */
  z: number;
  k: number;
}

/** Wilson's estimate, which needs no equation of state. */
export function wilsonLnK({ pcPsia, tcR, omega }: GasComponent, psia: number, degR: number): number {
  return Math.log(pcPsia / psia) + 5.37 * (1 + omega) * (1 - tcR / degR);
}

/**
 * The vapour's share V, from Rachford and Rice's Σ z(K − 1)/(1 − V + VK) = 0. It is 0 or 1 where K gives one phase.
 * The tolerance is a share of the smaller phase.
 */
export function vapourFraction(shares: readonly Volatile[], guess: number, tolerance: number): number {
  let bubble = 0;
  let dew = 0;
  for (let i = 0; i < shares.length; i += 1) {
    const { z, k } = shares[i] as Volatile;
    bubble += z * k;
    dew += z / k;
  }
  if (dew <= 1) return 1;
  if (bubble <= 1) return 0;

  let low = 0;
  let high = 1;
  let vapour = guess > 0 && guess < 1 ? guess : 0.9;
  while (high - low > 1e-12) {
    let sum = 0;
    let slope = 0;
    for (let i = 0; i < shares.length; i += 1) {
      const { z, k } = shares[i] as Volatile;
      const term = (k - 1) / (1 - vapour + vapour * k);
      sum += z * term;
      slope += z * term * term;
    }
    if (sum > 0) low = vapour;
    else high = vapour;
    const newton = vapour + sum / slope;
    if (Math.abs(newton - vapour) <= tolerance * Math.min(vapour, 1 - vapour)) return newton;
    vapour = newton > low && newton < high ? newton : (low + high) / 2;
  }
  return vapour;
}
