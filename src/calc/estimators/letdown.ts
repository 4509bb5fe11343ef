import { reducedState, suttonCriticals } from '../correlations/pseudoCriticals';
import { LOWEST_PPR, throttledTemperature } from '../correlations/thermal';
import type { Estimate } from '../estimate';
import { exceeds, fallsShort } from '../tolerance';

interface Given {
  p1: number;
  t1: number;
  p2: number;
  sg: number;
}

export function estimateLetdown({ p1, t1, p2, sg }: Given): Estimate {
  const point = suttonCriticals(sg);
  const inlet = reducedState(point, p1, t1);
  const unanswered: Estimate = {
    outputs: {},
    derived: { inletTpr: inlet.tpr, ppr: Math.max(inlet.ppr, LOWEST_PPR) },
  };
  if (fallsShort(inlet.tpr, 1.05)) {
    return { ...unanswered, refusal: 'No result: the inlet is likely to be liquid or close to it.' };
  }
  if (exceeds(inlet.ppr, 15)) {
    return { ...unanswered, refusal: 'No result: the correlations break down at this inlet pressure.' };
  }
  const t2 = throttledTemperature(sg, p1, t1, p2);
  return {
    ...unanswered,
    outputs: { t2, drop: t1 - t2, mu: (t1 - t2) / (p1 - p2) },
    derived: { ...unanswered.derived, outletTpr: reducedState(point, p2, t2).tpr },
  };
}
