import { STANDARD_PSIA } from '@/domain/constants';
import type { Estimate } from '../estimate';

interface Given {
  mode: string;
  volume: number;
  c0: number;
  cf: number;
  charge: number;
  atmosphere: number;
}

function byDilution({ volume, c0, cf, atmosphere }: Given): Estimate {
  const changes = Math.log(c0 / cf);
  const purgeVolume = volume * changes;
  return { outputs: { purgeVolume, changes, nitrogen: (purgeVolume * atmosphere) / STANDARD_PSIA } };
}

function byCycles({ volume, c0, cf, charge, atmosphere }: Given): Estimate {
  const leftPerCycle = atmosphere / charge;
  // The slack keeps an exact whole number of cycles from rounding up to the next.
  const cycles = Math.max(1, Math.ceil(Math.log(cf / c0) / Math.log(leftPerCycle) - 1e-9));
  const nitrogen = (cycles * volume * (charge - atmosphere)) / STANDARD_PSIA;
  return { outputs: { cycles, residual: c0 * leftPerCycle ** cycles, nitrogen } };
}

export function estimatePurge(given: Given): Estimate {
  return given.mode === 'cycles' ? byCycles(given) : byDilution(given);
}
