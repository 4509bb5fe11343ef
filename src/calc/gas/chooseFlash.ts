import type { Method, MethodDef } from '@/domain/methodDef';
import { describedFlash, soaveFlash, type Flashed, type Passage } from '../methods/soaveFlash';
import { describeGas, type GasFields } from './description';
import { isDescribedBy, type GasKey } from './inputs';

type Flash = Method<Passage, Flashed, (typeof describedFlash)['validity'][number]['key']>;

/** The flash of a typical gas, or of a described one. */
export const flashFor = (gas: GasFields): Flash =>
  describeGas(gas).isDescribed ? describedFlash : soaveFlash;

/** The same choice, as far as the filled fields tell. */
export function flashMethods(isFilled: (key: GasKey) => boolean): MethodDef[] {
  const isDescribed = isDescribedBy(isFilled);
  return isDescribed === undefined ? [] : [isDescribed ? describedFlash : soaveFlash];
}
