/** Measures how far Letdown's outlet jumps where it changes between the JT coefficient and the flash. */
import * as fc from 'fast-check';
import meanBy from 'lodash/meanBy';
import { LARGEST_STEP, suitsCoefficient, type Throttling } from '@/calc/methods/jouleThomson';
import { between } from '@tests/support/arbitraries';
import { psia, run } from '@tests/support/run';

const CASES = 1500;
/** °F: a sample misses the very worst case, so the stated step may be this much more. */
const SLACK = 2;
const HALVINGS = 20;

const anyLetdown = fc
  .record({ sg: between(0.555, 0.9), p1: between(100, 1500), t1: between(0, 160), fall: between(0, 1) })
  .map(({ fall, ...inlet }): Throttling => ({ ...inlet, p2: 15 + fall * (inlet.p1 - 16) }));

/** Each lies beyond one of the coefficient's ranges, or may. */
const PUSHES = [
  ['t1', -1],
  ['t1', 161],
  ['p1', 1501],
  ['p2', 15],
  ['sg', 0.901],
] as const;

const outletOf = ({ p1, p2, ...rest }: Throttling): number =>
  run('letdown', { ...rest, p1: psia(p1), p2: psia(p2) }).value ?? NaN;

/** °F: the flash's outlet less the coefficient's, on the edge that this push meets. */
function stepAt(inside: Throttling, key: keyof Throttling, beyond: number): number[] {
  let [near, far] = [inside, { ...inside, [key]: beyond }];
  if (suitsCoefficient(far)) return [];
  for (let halving = 0; halving < HALVINGS; halving += 1) {
    const middle = { ...inside, [key]: (near[key] + far[key]) / 2 };
    if (suitsCoefficient(middle)) near = middle;
    else far = middle;
  }
  return [outletOf(far) - outletOf(near)];
}

export function largestStep(): { summary: string; faults: string[] } {
  const steps = fc
    .sample(anyLetdown, { seed: 1, numRuns: CASES })
    .filter(suitsCoefficient)
    .flatMap((inside) => PUSHES.flatMap(([key, beyond]) => stepAt(inside, key, beyond)));
  const largest = Math.max(...steps.map(Math.abs));
  return {
    summary: `Over ${steps.length} seeded crossings, the step is ${meanBy(steps, Math.abs).toFixed(1)} °F on average and ${largest.toFixed(1)} °F at most.`,
    faults:
      largest <= LARGEST_STEP && largest > LARGEST_STEP - SLACK
        ? []
        : [`The JT coefficient's page states a step of ${LARGEST_STEP} °F.`],
  };
}
