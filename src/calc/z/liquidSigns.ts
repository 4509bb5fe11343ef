import { GAS_COMPONENTS, type GasComponent } from '@/domain/gasComponents';
import { vapourFraction, wilsonLnK } from '../flash/kValues';
import { molarMassOf, rankine } from '../physics';

export interface Constituent extends GasComponent {
  /** Mole fraction. */
  y: number;
}

type Volatility = Pick<GasComponent, 'tcR' | 'pcPsia' | 'omega'>;

/** Lee and Kesler (1975): vapour pressure in psia, below the critical temperature. */
function leeKeslerVapourPressure({ tcR, pcPsia, omega }: Volatility, degF: number): number {
  const tr = rankine(degF) / tcR;
  const simple = 5.92714 - 6.09648 / tr - 1.28862 * Math.log(tr) + 0.169347 * tr ** 6;
  const correction = 15.2518 - 15.6875 / tr - 13.4721 * Math.log(tr) + 0.43577 * tr ** 6;
  return pcPsia * Math.exp(simple + omega * correction);
}

/** Ethane and heavier, each as its most volatile isomer. */
const PARAFFINS = GAS_COMPONENTS.filter(({ id }) => ['C2', 'C3', 'iC4', 'iC5', 'C6plus'].includes(id));
/** Up to this gravity, a gas may be nitrogen or air. */
const AIR_GRAVITY = 1.01;

/**
 * The psia above which a paraffin of this gravity is liquid. A mixture starts to condense sooner, so no hydrocarbon
 * vapour is over it. It is NaN for a gas no heavier than air, or too warm to condense.
 */
export function paraffinVapourPressure(sg: number, degF: number): number {
  const mass = molarMassOf(sg);
  const next = PARAFFINS.findIndex(({ molarMass }) => molarMass > mass);
  const upper = next < 0 ? PARAFFINS.length - 1 : Math.max(1, next);
  const [light, heavy] = [PARAFFINS[upper - 1], PARAFFINS[upper]];
  if (sg <= AIR_GRAVITY || !light || !heavy) return NaN;
  const along = (mass - light.molarMass) / (heavy.molarMass - light.molarMass);
  const blend = (key: keyof Volatility): number => light[key] + along * (heavy[key] - light[key]);
  const paraffin = { tcR: blend('tcR'), pcPsia: blend('pcPsia'), omega: blend('omega') };
  return rankine(degF) < paraffin.tcR ? leeKeslerVapourPressure(paraffin, degF) : NaN;
}

/** The mole fraction that is liquid, by Wilson's K-values. */
function wilsonLiquidFraction(mixture: readonly Constituent[], psia: number, degF: number): number {
  const shares = mixture.map((part) => ({ z: part.y, k: Math.exp(wilsonLnK(part, psia, rankine(degF))) }));
  return 1 - vapourFraction(shares, NaN, 1e-6);
}

/** Each is null where its test does not apply. */
export interface LiquidSigns {
  isLiquid: boolean;
  /** One gas: its pressure as a percentage of its vapour pressure. */
  saturation: number | null;
  co2Temperature: number | null;
  /** A mixture: the mol% that is liquid, above and below Tpr 1.15. */
  liquidShare: number | null;
  coldLiquidShare: number | null;
}

const UNTESTED = {
  isLiquid: false,
  saturation: null,
  co2Temperature: null,
  liquidShare: null,
  coldLiquidShare: null,
};

/** Above this, Wilson's K-values find liquid in gases that have none. */
const WILSON_MAX_PSIA = 500;

export function signsOfLiquid(
  mixture: readonly Constituent[],
  psia: number,
  degF: number,
  tpr: number,
): LiquidSigns {
  const [gas] = mixture;
  if (gas && mixture.length === 1) {
    const share = rankine(degF) < gas.tcR ? psia / leeKeslerVapourPressure(gas, degF) : 0;
    return {
      ...UNTESTED,
      isLiquid: share >= 1,
      saturation: 100 * share,
      co2Temperature: gas.id === 'CO2' ? degF : null,
    };
  }
  if (tpr < 1 && wilsonLiquidFraction(mixture, psia, degF) > 0.5) return { ...UNTESTED, isLiquid: true };
  const share = 100 * wilsonLiquidFraction(mixture, Math.min(psia, WILSON_MAX_PSIA), degF);
  return tpr < 1.15 ? { ...UNTESTED, coldLiquidShare: share } : { ...UNTESTED, liquidShare: share };
}
