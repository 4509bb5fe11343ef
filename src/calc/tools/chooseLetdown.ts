import type { ToolWork } from '@/domain/toolDef';
import { jouleThomson, suitsCoefficient, type Throttling } from '../methods/jouleThomson';
import { soaveFlash } from '../methods/soaveFlash';

/** The outlet in °F, with its likely range: by the JT coefficient inside its ranges, and by the flash beyond them. */
export function letDown({ sg, p1, t1, p2 }: Throttling, work: ToolWork<keyof Throttling, 't2'>): number {
  if (suitsCoefficient({ sg, p1, t1, p2 })) {
    const { t2 } = work.apply(jouleThomson, { sg, p1, t1, p2 }, { inletTpr: 't1', outletTpr: 'p2' });
    work.likely('t2', { fit: 'letdown', at: { drop: t1 - t2, t2, p1 } });
    return t2;
  }
  const { t2, liquid } = work.apply(soaveFlash, { sg, p1, t1, through: { kind: 'valve', p2 } }, { t2: 'p2' });
  work.lead(soaveFlash);
  work.likely('t2', { fit: 'letdownFlash', at: { drop: t1 - t2, liquid, p1 } });
  return t2;
}
