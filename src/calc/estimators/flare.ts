import { lbmolPerHour, molarMassOf, speedOfSound, speedPerMmscfd } from '../correlations/basics';
import type { Estimate } from '../estimate';

interface Given {
  flow: number;
  tip: number;
  temperature: number;
  sg: number;
  k: number;
  limit: number;
  atmosphere: number;
}

export function estimateFlare({ flow, tip, temperature, sg, k, limit, atmosphere }: Given): Estimate {
  const perFlow = speedPerMmscfd(tip, atmosphere, temperature, 1);
  const sound = speedOfSound(k, 1, temperature, sg);
  const velocity = flow * perFlow;
  const massRate = lbmolPerHour(flow) * molarMassOf(sg);
  return { outputs: { mach: velocity / sound, velocity, massRate, maxFlow: (limit * sound) / perFlow } };
}
