import { MEASURES } from '@/domain/measures';
import { unitDef, unitIds } from '@/domain/units';

const LABELS = Object.values(MEASURES).flatMap(({ dimension }) =>
  unitIds(dimension).map((id) => unitDef(dimension, id).label),
);
/** Units that sentences use and no chip does. */
const OTHERS = ['psi', 'bar', 'kPa', 'minutes'];

const UNIT = [...new Set([...LABELS, ...OTHERS])].filter(Boolean).join('|');
const NUMBER_THEN_UNIT = new RegExp(`(\\d) (?=(?:${UNIT})(?![a-z]))`, 'g');

/** For the screen only: joins each number to its unit with a no-break space. */
export function keepUnitsWhole(text: string): string {
  return text.replace(NUMBER_THEN_UNIT, '$1\u00a0');
}
