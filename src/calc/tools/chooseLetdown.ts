import type { ToolWork } from '@/domain/toolDef';
import { jouleThomson, NEAR_THE_FLASH, tryCoefficient, type Throttling } from '../methods/jouleThomson';
import { NO_STATE, soaveFlash } from '../methods/soaveFlash';
import { CLOSE } from './freezing';
import { specLeads } from './specOrFlash';

/**
 * The mol% of liquid that a dense outlet counts as, when its range is placed. Near the critical point the real share
 * jumps to 0 as two phases become one, and the range would jump with it.
 */
const asLiquid = (packing: number): number => 25 * (Math.max(0, packing - 0.14) / 0.08) ** 2;

/** The outlet in °F. The flash always runs and places the likely range, and `specLeads` picks the headline. */
export function letDown({ sg, p1, t1, p2 }: Throttling, work: ToolWork<keyof Throttling, 't2'>): number {
  const {
    t2: flashed,
    liquid,
    packing,
  } = work.apply(soaveFlash, { sg, p1, t1, through: { kind: 'valve', p2 } }, { t2: 'p2' });
  work.lead(soaveFlash);
  if (Number.isNaN(flashed)) return work.refuse(NO_STATE);

  // The range alone decides "Close to", once it reaches this far under any outlet that could lead. Unlike the
  // headline it has no step, so a colder inlet cannot lose a flag.
  const tried = tryCoefficient({ sg, p1, t1, p2 });
  const coldest = tried.t2 < flashed ? Math.max(tried.t2, flashed - NEAR_THE_FLASH) : flashed;
  const reach = coldest - (CLOSE.ofEstimate - CLOSE.ofRange);
  work.likely(
    't2',
    { fit: 'letdown', at: { drop: t1 - flashed, liquid: Math.max(liquid, asLiquid(packing)), p1 } },
    (error, end) => (end === 'low' ? Math.min(flashed + error, reach) : flashed + error),
  );
  if (!specLeads(tried, flashed, NEAR_THE_FLASH)) return flashed;
  work.lead(jouleThomson);
  return work.apply(jouleThomson, { sg, p1, t1, p2 }, { inletTpr: 't1', outletTpr: 'p2' }).t2;
}
