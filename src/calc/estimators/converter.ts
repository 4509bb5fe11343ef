import { converter } from '@/calc/tools/converter';
import type { Estimate } from '../estimate';

/** Every output is the same engine value; each is printed in its own unit. */
export function restateInEveryUnit(given: { category: string; [key: string]: string | number }): Estimate {
  const value = Number(given[given.category]);
  return { outputs: Object.fromEntries(converter.outputs.map(({ key }) => [key, value])) };
}
