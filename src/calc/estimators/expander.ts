import { fahrenheit, rankine } from '../correlations/basics';
import { reducedState, suttonCriticals } from '../correlations/pseudoCriticals';
import type { Estimate } from '../estimate';

interface Given {
  p1: number;
  t1: number;
  p2: number;
  efficiency: number;
  k: number;
  sg: number;
}

export function estimateExpander({ p1, t1, p2, efficiency, k, sg }: Given): Estimate {
  const t2s = fahrenheit(rankine(t1) * (p2 / p1) ** ((k - 1) / k));
  return {
    outputs: { t2: t1 - (efficiency / 100) * (t1 - t2s), t2s },
    derived: { pressureRatio: p1 / p2, inletTpr: reducedState(suttonCriticals(sg), p1, t1).tpr },
  };
}
