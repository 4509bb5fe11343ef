import type { Chosen } from '@/domain/toolDef';
import { jonesLiquidVolume, tankCapacity, tankHeight, type Tank } from '../correlations/tank';
import type { Estimate } from '../estimate';

interface Shape {
  orientation?: string;
  heads?: string;
  diameter?: number;
  length?: number;
}

export function tankOf({ orientation, heads, diameter = NaN, length = NaN }: Shape): Tank {
  const headDepth = diameter / (heads === 'hemispherical' ? 2 : 4);
  return { vertical: orientation === 'vertical', radius: diameter / 2, length, headDepth };
}

/** In ft, once the sizes that it depends on have been read. */
export function insideHeightOf(chosen: Chosen, sizes: Readonly<Record<string, number>>): number | undefined {
  return tankHeight(tankOf({ ...chosen, ...sizes })) || undefined;
}

export function estimateVessel(given: Shape & { level: number }): Estimate {
  const tank = tankOf(given);
  const total = tankCapacity(tank);
  const liquid = jonesLiquidVolume(tank, given.level);
  return { outputs: { liquid, total, vapour: total - liquid, percentFull: 100 * (liquid / total) } };
}
