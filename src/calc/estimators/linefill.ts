import { circleArea, scfPerCubicFoot } from '../correlations/basics';
import type { Estimate } from '../estimate';
import { withZ, type GasState } from './zFactor';

export function estimateLinefill(given: GasState & { id: number; length: number }): Estimate {
  const actual = circleArea(given.id) * given.length;
  return withZ(given, (z) => ({
    actual,
    standard: actual * scfPerCubicFoot(given.pressure, given.temperature, z),
    z,
  }));
}
