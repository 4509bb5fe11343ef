import type { ToolWork } from '@/domain/toolDef';
import { flashFor } from '../gas/chooseFlash';
import { describeGas, type GasFields } from '../gas/description';
import type { GasKey } from '../gas/inputs';
import { placingFor } from '../gas/placing';
import { GAS_BLAME } from '../gas/ranges';
import { jouleThomson, NEAR_THE_FLASH, tryCoefficient } from '../methods/jouleThomson';
import { NO_STATE } from '../methods/soaveFlash';
import { CLOSE } from './freezing';
import { specLeads } from './specOrFlash';

/** In psia and °F. */
type Valve = Record<'p1' | 't1' | 'p2', number>;

/**
 * The mol% of liquid that a dense outlet counts as, when its range is placed. Near the critical point the real share
 * jumps to 0 as two phases become one, and the range would jump with it.
 */
const asLiquid = (packing: number): number => 25 * (Math.max(0, packing - 0.14) / 0.08) ** 2;

/**
 * The outlet in °F. The flash always runs and places the likely range, and `specLeads` picks the figure. `keys` are the
 * tool's own for that output, and for the field of the outlet pressure.
 */
export function letDown<Field extends string, Output extends string>(
  gas: GasFields,
  { p1, t1, p2 }: Valve,
  work: Pick<ToolWork<GasKey | 'p1' | 't1' | Field, Output>, 'apply' | 'lead' | 'refuse' | 'likely'>,
  keys: NoInfer<{ output: Output; p2: Field }>,
): number {
  const flash = flashFor(gas);
  const outlet = work.apply(
    flash,
    { ...gas, p1, t1, through: { kind: 'valve', p2 } },
    { ...GAS_BLAME, p1: 'p1', t1: 't1', p2: keys.p2, t2: keys.p2 },
  );
  const flashed = outlet.t2;
  work.lead(flash);
  if (Number.isNaN(flashed)) return work.refuse(NO_STATE);

  // The coefficient knows only the gravity.
  const throttling = { sg: gas.sg, p1, t1, p2 };
  const tried = describeGas(gas).isDescribed ? undefined : tryCoefficient(throttling);

  // The range alone decides "Close to", once it reaches this far under any outlet that could lead. Unlike the
  // headline it has no step, so a colder inlet cannot lose a flag.
  const coldest = tried && tried.t2 < flashed ? Math.max(tried.t2, flashed - NEAR_THE_FLASH) : flashed;
  const reach = tried ? coldest - (CLOSE.ofEstimate - CLOSE.ofRange) : flashed;
  const at = { drop: t1 - flashed, liquid: Math.max(outlet.liquid, asLiquid(outlet.packing)), p1 };
  work.likely(keys.output, placingFor(gas, 'letdown', at), (error, end) =>
    end === 'low' ? Math.min(flashed + error, reach) : flashed + error,
  );

  if (!tried || !specLeads(tried, flashed, NEAR_THE_FLASH)) return flashed;
  work.lead(jouleThomson);
  return work.apply(jouleThomson, throttling, {
    sg: 'sg',
    p1: 'p1',
    t1: 't1',
    inletTpr: 't1',
    outletTpr: keys.p2,
  }).t2;
}
