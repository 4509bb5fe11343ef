import { findPipe } from '@/domain/pipeTable';
import { circleArea } from '../correlations/basics';
import type { Estimate } from '../estimate';

export function lookUpPipe({ nps, schedule }: { nps: string; schedule: string }): Estimate {
  const { odIn = NaN, wallIn = NaN, idIn = NaN, weightLbPerFt } = findPipe(nps, schedule) ?? {};
  return {
    outputs: {
      id: idIn / 12,
      od: odIn / 12,
      wall: wallIn / 12,
      area: circleArea(idIn / 12),
      weight: weightLbPerFt,
    },
  };
}
