import type { Method, ValidityRange } from '@/domain/methodDef';
import { runMethod } from './runMethod';

/** The arguments at which the range's value, and then each of its conditions' values, is as given. */
type Reach = (value: number, ...conditions: number[]) => object;

/** A range by its name. Alone, or with other arguments to set, where its values are arguments themselves. */
export type RangeCase = string | readonly [name: string, reach: Reach | object];

/** "checked sg from 0.58 when t2 under -40". A case spells it out, so a changed limit fails. */
function nameOf({ kind, key, min, max, when = [], only }: ValidityRange): string {
  const conditions = when.map((condition) => `when ${condition.key} ${condition.side} ${condition.limit}`);
  const ends = [min === undefined ? [] : `from ${min}`, max === undefined ? [] : `to ${max}`];
  return [kind, key, ...ends, ...conditions, only ? `if ${only}` : []].flat().join(' ');
}

const nudged = (limit: number, steps: number): number => limit + steps * 1e-6 * Math.max(1, Math.abs(limit));

/**
 * Tests both sides of each end and each condition of every range, and fails for a range with no case.
 * `switchedOff` holds the arguments under which the ranges named "if …" do not apply.
 */
export function testRanges<Args, Out, Checked extends string>(
  method: Method<Args, Out, Checked>,
  usual: Args,
  cases: readonly RangeCase[],
  switchedOff: Partial<Args> = {},
): void {
  const reaches = new Map(cases.map((row) => (typeof row === 'string' ? [row, {}] : row)));

  test(`${method.id} has a case for each range, and its usual case is inside them all`, () => {
    expect(method.validity.map(nameOf).sort()).toEqual([...reaches.keys()].sort());
    expect(runMethod(method, usual).outside).toEqual([]);
  });

  for (const range of method.validity) {
    const { key, min, max, when = [], only } = range;
    const reach = reaches.get(nameOf(range));
    const keys = [key, ...when.map((condition) => condition.key)];
    const sidesAt = (value: number, conditions: number[], more = {}): string[] => {
      const direct = Object.fromEntries([value, ...conditions].map((number, at) => [keys[at], number]));
      const varied = typeof reach === 'function' ? reach(value, ...conditions) : { ...reach, ...direct };
      const { outside } = runMethod(method, { ...usual, ...varied, ...more });
      return outside
        .filter((found) => found.method === method && found.range === range)
        .map(({ side }) => side);
    };
    const met = when.map(({ side, limit }) => nudged(limit, side === 'over' ? 1 : -1));

    for (const [limit, outward, side] of [
      [min, -1, 'below'],
      [max, 1, 'above'],
    ] as const) {
      if (limit === undefined || !reach) continue;
      test(`${method.id}: ${nameOf(range)} flags only ${side} ${limit}`, () => {
        const beyond = nudged(limit, outward);
        expect(sidesAt(nudged(limit, -outward), met)).toEqual([]);
        expect(sidesAt(limit, met)).toEqual([]);
        expect(sidesAt(beyond, met)).toEqual([side]);
        for (const unmet of when) {
          const conditions = when.map((condition, at) =>
            condition === unmet ? unmet.limit : Number(met[at]),
          );
          expect(sidesAt(beyond, conditions)).toEqual([]);
        }
        if (only) expect(sidesAt(beyond, met, switchedOff)).toEqual([]);
      });
    }
  }
}

/** Where a steady function reaches a target, on the side of `from`. For a value with no closed inverse. */
export function solve(valueAt: (x: number) => number, target: number, from: number, to: number): number {
  const isUnder = valueAt(from) < target;
  let [near, far] = [from, to];
  for (let step = 0; step < 60; step += 1) {
    const middle = (near + far) / 2;
    if (valueAt(middle) < target === isUnder) near = middle;
    else far = middle;
  }
  return near;
}
