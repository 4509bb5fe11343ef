import { towlerMokhatabHydrate } from '../correlations/hydrates';
import type { Estimate } from '../estimate';

interface Given {
  pressure: number;
  sg: number;
  temperature?: number;
}

export function estimateHydrate({ pressure, sg, temperature }: Given): Estimate {
  const hydrateTemp = towlerMokhatabHydrate(pressure, sg);
  return { outputs: { hydrateTemp, margin: temperature === undefined ? null : temperature - hydrateTemp } };
}
