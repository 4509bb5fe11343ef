import { R_VOLUME } from '@/domain/constants';
import { molarMassOf, rankine, speedPerMmscfd } from '../correlations/basics';
import type { Estimate } from '../estimate';
import { withZ, type GasState } from './zFactor';

export function estimateVelocity(given: GasState & { flow: number; id: number; c: number }): Estimate {
  const { flow, id, pressure, temperature, sg, c } = given;
  return withZ(given, (z) => {
    const perFlow = speedPerMmscfd(id, pressure, temperature, z);
    const density = (pressure * molarMassOf(sg)) / (z * R_VOLUME * rankine(temperature));
    const erosional = c / Math.sqrt(density);
    return { velocity: flow * perFlow, erosional, maxFlow: erosional / perFlow, z };
  });
}
