import { AIR_MOLAR_MASS } from '@/domain/constants';
import { GAS_COMPONENTS } from '@/domain/gasComponents';
import { rankine } from '../correlations/basics';
import { leeKeslerVapourPressure, wilsonLiquidFraction } from '../correlations/phase';
import {
  kayAverages,
  reducedState,
  wichertAzizCriticals,
  type Constituent,
} from '../correlations/pseudoCriticals';
import type { Estimate, Readings } from '../estimate';
import { chooseZ, liquidLike } from './zFactor';

interface Given {
  gas: string;
  pressure: number;
  temperature: number;
  /** Mole percents, by component id. */
  [component: string]: string | number | undefined;
}

interface PhaseTest {
  isLiquid: boolean;
  derived: Readings;
}

/** Above this, Wilson's K-values find liquid in gases that have none. */
const WILSON_MAX_PSIA = 500;

function constituentsOf(given: Given): Constituent[] {
  const parts = GAS_COMPONENTS.map((component) => ({
    ...component,
    y: Number(given.gas === 'mixture' ? (given[component.id] ?? 0) : given.gas === component.id),
  })).filter(({ y }) => y > 0);
  const total = parts.reduce((sum, { y }) => sum + y, 0);
  return parts.map((part) => ({ ...part, y: part.y / total }));
}

function testSingleGas(gas: Constituent, { pressure, temperature }: Given): PhaseTest {
  const saturation =
    rankine(temperature) < gas.tcR ? pressure / leeKeslerVapourPressure(gas, temperature) : 0;
  return {
    isLiquid: saturation >= 1,
    derived: { saturation: 100 * saturation, co2Temperature: gas.id === 'CO2' ? temperature : null },
  };
}

function testMixture(
  mixture: readonly Constituent[],
  { pressure, temperature }: Given,
  tpr: number,
): PhaseTest {
  if (tpr < 1 && wilsonLiquidFraction(mixture, pressure, temperature) > 0.5) {
    return { isLiquid: true, derived: { noZTpr: tpr } };
  }
  const share = 100 * wilsonLiquidFraction(mixture, Math.min(pressure, WILSON_MAX_PSIA), temperature);
  return { isLiquid: false, derived: tpr < 1.15 ? { coldLiquidShare: share } : { liquidShare: share } };
}

export function estimateGas(given: Given): Estimate {
  const mixture = constituentsOf(given);
  const single = mixture.length === 1 ? mixture[0] : undefined;
  const [co2 = 0, h2s = 0] = ['CO2', 'H2S'].map((acid) => mixture.find(({ id }) => id === acid)?.y);
  const { molarMass, omega, ...averages } = kayAverages(mixture);
  const point = wichertAzizCriticals(averages, co2, h2s);
  const { tpr, ppr } = reducedState(point, given.pressure, given.temperature);

  const phase = single ? testSingleGas(single, given) : testMixture(mixture, given, tpr);
  const chosen = phase.isLiquid ? liquidLike({}) : chooseZ(tpr, ppr, omega);
  const acidGases = single
    ? {}
    : { mixtureCO2: 100 * co2, mixtureH2S: 100 * h2s, acidGas: 100 * (co2 + h2s) };
  return {
    outputs: { z: chosen.z, molarMass, sg: molarMass / AIR_MOLAR_MASS, ...point },
    derived: { ...phase.derived, ...chosen.derived, ...acidGases, tpr },
    mainMethodId: chosen.methodId,
    refusal: chosen.refusal,
  };
}
