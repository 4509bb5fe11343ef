import type { ComponentId } from '@/domain/gasComponents';
import { analysisOf, BUTANES_AS_ONE, type Analysis } from '../gas/analysis';
import { describeGas, type GasFields } from '../gas/description';

/** Ideal-gas cp/R = c0 + c1 K + c2 K². */
type HeatCapacity = readonly [c0: number, c1: number, c2: number];

/** Fitted to CoolProp over 170 to 400 K. */
export const HEAT_CAPACITIES: Partial<Record<string, HeatCapacity>> = {
  C1: [4.4354, -5.216e-3, 15.917e-6],
  C2: [3.6236, 4.0048e-3, 16.734e-6],
  C3: [3.5335, 12.652e-3, 16.946e-6],
  nC4: [5.3112, 14.449e-3, 24.904e-6],
  nC5: [7.1049, 13.302e-3, 37.632e-6],
  C6plus: [9.078, 10.056e-3, 56.844e-6],
  N2: [3.5268, -0.2356e-3, 0.52518e-6],
  CO2: [2.5405, 7.4797e-3, -3.4597e-6],
  H2S: [4.0861, -1.1979e-3, 4.195e-6],
} satisfies Partial<Record<ComponentId, HeatCapacity>>;

/** A gas as the flash takes it. */
export interface Mixture {
  parts: Analysis;
  cp: HeatCapacity;
}

/** Null for a gas far too heavy. */
export function mixtureOf(gas: GasFields): Mixture | null {
  const parts = analysisOf(describeGas(gas), BUTANES_AS_ONE);
  if (!parts) return null;
  const mean = (power: 0 | 1 | 2): number =>
    parts.reduce((sum, { component, z }) => sum + z * (HEAT_CAPACITIES[component.id]?.[power] ?? NaN), 0);
  return { parts, cp: [mean(0), mean(1), mean(2)] };
}
