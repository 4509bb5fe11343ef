import { amount, quantity } from '@/domain/measures';
import { checked, isNaturalGas, PRESSURE, reducedTemperature } from '../declare/ranges';
import { paraffinVapourPressure } from './liquidSigns';
import { describeGas, type GasFields } from '../gas/description';
import { criticalsOf } from '../methods/correctedSutton';
import { RICH_GAS, suttonCriticals } from '../methods/sutton';
import { isLiquidLike } from '../methods/virialZ';
import { reducedState } from '../physics';
import { pickZ } from './pickZ';
import { exceeds } from '../numeric/tolerance';

/** What a method that takes a Z needs in order to judge a typed one. */
export interface ZInUse {
  z: number;
  /** Null where `z` was estimated, and so has been checked by its own methods. */
  typedZ: number | null;
}

interface TypedZTests {
  /** % from the estimate. */
  zMismatch: number | null;
  tpc: number;
  /** Each is the Tpr, where its test applies. */
  liquidTpr: number | null;
  naturalTpr: number | null;
  richTpr: number | null;
  /** The pressure over the vapour pressure, for a gas heavier than air. */
  condensing: number | null;
  vapourPressure: number;
}

const UNTESTED: TypedZTests = {
  zMismatch: null,
  tpc: NaN,
  liquidTpr: null,
  naturalTpr: null,
  richTpr: null,
  condensing: null,
  vapourPressure: NaN,
};

/** The gas here only judges the typed Z, and no number on the result comes from it. */
export function testTypedZ(
  typedZ: number | null,
  gas: GasFields | null,
  psia: number,
  degF: number,
): TypedZTests {
  if (typedZ === null || gas === null) return UNTESTED;
  const sg = describeGas(gas).hydrocarbonGravity;
  const { tpc, tpr } = reducedState(suttonCriticals(sg), psia, degF);
  const whole = reducedState(criticalsOf(gas), psia, degF);
  const { z: estimate } = pickZ(whole.tpr, whole.ppr, 0);
  const isLiquid = isLiquidLike(whole.tpr, estimate);
  const vapourPressure = paraffinVapourPressure(sg, degF);
  return {
    zMismatch: isNaturalGas(sg) && !isLiquid ? 100 * Math.abs(typedZ / estimate - 1) : null,
    tpc,
    liquidTpr: isLiquid ? tpr : null,
    naturalTpr: isNaturalGas(sg) ? tpr : null,
    richTpr: isNaturalGas(sg) && exceeds(sg, RICH_GAS.sg) && exceeds(psia, RICH_GAS.psia) ? tpr : null,
    condensing: isLiquid ? null : psia / vapourPressure,
    vapourPressure,
  };
}

export const TYPED_Z_RANGES = [
  checked(quantity('typedZ', 'Typed Z', 'unitless'), {
    min: 0.5,
    max: 1.3,
    below: 'A Z this low suggests a dense fluid or liquid, and the result is for gas only.',
    above: 'That is unusually high for plant gas; check the number.',
  }),
  checked(quantity('zMismatch', 'Gap between the typed and the estimated Z', 'percent'), {
    max: 10,
    lead: 'The typed Z differs from the estimate for this gas by',
    above: 'Check Z and the gravity, or empty Z to have it estimated.',
    scope: 'With a typed Z, and a gravity of 0.55 to 0.9.',
  }),
  checked(reducedTemperature('liquidTpr', 'Tpr of a dense fluid', 'Temperature'), {
    min: 1.05,
    below:
      'At this pressure a hydrocarbon of this gravity is liquid or close to it, and the result is for gas only.',
    scope: 'With a typed Z, where the virial equation gives under 0.70.',
  }),
  checked(
    {
      ...quantity('condensing', 'Pressure ÷ vapour pressure', 'unitless'),
      plain: { as: PRESSURE, by: 'vapourPressure', holdsFor: 'this gravity and temperature' },
    },
    {
      // A saturated vapour is left unflagged, whatever the vapour pressure's own error.
      max: 1.05,
      above: 'A hydrocarbon is then liquid, and the result is for gas only.',
      scope: 'With a typed Z, and a gas heavier than air, taken as a paraffin of that gravity.',
    },
  ),
  checked(reducedTemperature('naturalTpr', 'Tpr', 'Temperature'), {
    min: 1.15,
    below: 'The gas is cold enough for liquids, and the result is for gas only.',
    scope: 'With a typed Z, and a gravity of 0.55 to 0.9.',
  }),
  checked(reducedTemperature('richTpr', 'Tpr', 'Temperature'), {
    min: RICH_GAS.tpr,
    below: 'Rich gas this dense may be partly liquid, and the result is for gas only.',
    scope: `With a typed Z, a gravity of ${RICH_GAS.sg} to 0.9, and over ${amount(RICH_GAS.psia, 'absolutePressure')}.`,
  }),
] as const;

/** The fields behind those ranges, given the tool's own keys for its pressure and temperature. */
export function typedZBlame<const Key extends string>(
  pressure: Key,
  temperature: Key,
): Record<'typedZ' | 'zMismatch', 'z'> & Record<'condensing' | 'liquidTpr' | 'naturalTpr' | 'richTpr', Key> {
  return {
    typedZ: 'z',
    zMismatch: 'z',
    condensing: pressure,
    liquidTpr: temperature,
    naturalTpr: temperature,
    richTpr: temperature,
  };
}
