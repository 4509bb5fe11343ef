import * as fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import type { ToolId } from '@/calc/tools';
import { between } from '@tests/support/arbitraries';
import { run, type Fields } from '@tests/support/run';
import { shareOf } from '@tests/support/tableRows';

export const LEAST_JOB_PERCENT = 90;
const CASES = 1000;

type Span = readonly [low: number, high: number];

/** The work that the tools exist for. Pressures are in psig, and other inputs stay at their defaults. */
export type Job = readonly [
  name: string,
  tool: ToolId,
  spans: Record<string, Span> & { sg: Span },
  fixed?: Fields,
];

// prettier-ignore
export const SHIFT_JOBS: readonly Job[] = [
  ['Hydrate: gathering', 'hydrate', { pressure: [60, 1200], sg: [0.6, 0.82] }],
  ['Hydrate: transmission', 'hydrate', { pressure: [500, 1440], sg: [0.57, 0.62] }],
  ['Hydrate: wellhead', 'hydrate', { pressure: [1000, 4000], sg: [0.58, 0.78] }],
  ['Letdown: city gate', 'letdown', { p1: [500, 1200], t1: [40, 110], p2: [60, 400], sg: [0.57, 0.62] }],
  ['Letdown: fuel gas', 'letdown', { p1: [600, 1100], t1: [70, 120], p2: [30, 150], sg: [0.58, 0.75] }],
  ['Letdown: wellhead choke', 'letdown', { p1: [1500, 4500], t1: [90, 170], p2: [500, 1200], sg: [0.58, 0.78] }],
  ['Letdown: JT skid', 'letdown', { p1: [900, 1200], t1: [10, 60], p2: [250, 600], sg: [0.65, 0.8] }],
  ['Expander: cryogenic', 'expander', { p1: [750, 1100], t1: [-60, 0], p2: [200, 380], sg: [0.59, 0.68] }],
  [
    'Chiller from a gas flow', 'propane',
    { pressure: [500, 1100], gasIn: [30, 80], gasOut: [-25, 10], sg: [0.64, 0.82] }, { mode: 'gas', evaporator: -35 },
  ],
  ['Vessel blowdown in winter', 'blowdown', { p1: [30, 1100], t1: [0, 80], target: [5, 5], sg: [0.57, 0.7] }],
  ['Line fill', 'linefill', { pressure: [0, 1200], temperature: [40, 140], sg: [0.58, 0.75] }],
];

/** The same job on a sour gas with the same hydrocarbons. */
export function onSourGas([name, tool, spans, fixed]: Job): Job {
  const [low, high] = spans.sg;
  // 5 % N2, 4 % CO2 and 3 % H2S add this to 88 % of the hydrocarbons' gravity.
  const gravityOf = (hydrocarbons: number): number => 0.88 * hydrocarbons + 0.1444;
  return [
    name,
    tool,
    { ...spans, sg: [gravityOf(low), gravityOf(high)] },
    { ...fixed, n2: 5, co2: 4, h2s: 3 },
  ];
}

export function casesOf([, , spans, fixed]: Job, count: number): Fields[] {
  const drawn = fc.record(mapValues(spans, ([low, high]) => between(low, high)));
  return fc.sample(drawn, { seed: 1, numRuns: count }).map((fields) => ({ ...fixed, ...fields }));
}

export interface JobShare {
  name: string;
  /** Of its cases, those with a likely range and no range flag. */
  percent: number;
}

export function jobShares(): JobShare[] {
  return SHIFT_JOBS.map((job) => {
    const [name, tool] = job;
    const share = shareOf(casesOf(job, CASES), (fields) => {
      const { outOfRange, likely, nearestLikely, rows } = run(tool, fields);
      const ranged = rows.find(({ key }) => key in nearestLikely);
      return outOfRange.length === 0 && !!ranged && ranged.key in likely;
    });
    return { name, percent: 100 * share };
  });
}
