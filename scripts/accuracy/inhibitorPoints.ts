import type { Amounts } from '@/calc/gas/description';
import { bukacek } from '@/calc/methods/bukacek';
import { moshfeghian } from '@/calc/methods/moshfeghian';
import type { ToolResult } from '@/domain/result';
import { run } from '@tests/support/run';
import { runMethod } from '@tests/support/runMethod';
import type { Row } from '../../reference/table';
import { pointOf, type Point } from './points';
import type { Comparison } from './comparisons';

const NO_LINE = { waterFrom: 'rate', water: 1, pressure: '', flow: '', lean: 100 };

/** The depression for which the app prescribes the row's strength, beside the one that the strength delivers. */
function inhibitorPoint(row: Row, strength: 'wtPct' | 'strength'): Point {
  const tool = row.text('inhibitor') === 'methanol' ? 'methanol' : 'glycol';
  const ask = (depression: number): ToolResult => run(tool, { ...NO_LINE, depression });
  let [low, high] = [0, 300];
  while (high - low > 1e-9) {
    const middle = (low + high) / 2;
    if ((ask(middle).outputs[strength] ?? 0) <= row.number('wt_pct')) low = middle;
    else high = middle;
  }
  const { outOfRange } = ask(low);
  const own = strength === 'strength' ? 'nielsenBucklin' : 'hammerschmidt';
  return {
    isFlagged: outOfRange.some((key) => key.startsWith(own)),
    estimate: low,
    reference: row.number('depression_f'),
  };
}

export function hammerschmidtPoints(rows: Row[], inhibitor: string): Point[] {
  return rows.filter((row) => row.text('inhibitor') === inhibitor).map((row) => inhibitorPoint(row, 'wtPct'));
}

/** Nielsen–Bucklin takes over at about 27 wt%. */
export function deepMethanolPoints(rows: Row[]): Point[] {
  return rows
    .filter((row) => row.text('inhibitor') === 'methanol' && row.number('wt_pct') > 27)
    .map((row) => inhibitorPoint(row, 'strength'));
}

function saturatedPoint(row: Row, amounts: Partial<Amounts>): Point {
  const [pressure, temperature] = [row.number('p_psia'), row.number('t_f')];
  // The gravity has no part in Bukacek's equation.
  const state = {
    ...amounts,
    sg: 0.8,
    inletPressure: pressure,
    inletTemp: temperature,
    pressure,
    temperature,
  };
  const { out, outside } = runMethod(bukacek, state);
  const isFlagged = outside.some(({ range }) => range.kind === 'checked');
  return { isFlagged, estimate: out.held, reference: row.number('water_lb_mmscf') };
}

export const waterPoint = (row: Row): Point => saturatedPoint(row, {});

export const acidWaterPoint = (row: Row): Point =>
  saturatedPoint(row, { co2: row.number('co2_pct'), h2s: row.number('h2s_pct') });

export function vapourLossPoint(row: Row): Point {
  const { out, outside } = runMethod(moshfeghian, {
    pressure: row.number('p_psia'),
    temperature: row.number('t_f'),
    strength: row.number('wt_pct'),
  });
  return {
    isFlagged: outside.length > 0,
    estimate: out.lbPerMmscf,
    reference: row.number('methanol_lb_mmscf'),
  };
}

/** 791.7 kg/m³ */
const METHANOL_LB_PER_GAL = 6.607;

/** The whole job for 1 MMSCFD of gas that was saturated upstream, with no other water. */
const DOSE: Comparison = {
  tool: 'methanol',
  output: 'total',
  reference: 'methanol_lb_mmscf',
  columns: {
    pressure: 'p2_psia',
    temperature: 't2_f',
    sg: 'sg',
    inletTemp: 't1_f',
    inletPressure: 'p1_psia',
  },
  fixed: { flow: 1 },
};

export function dosePoint(row: Row): Point {
  const point = pointOf(DOSE, row);
  return { ...point, reference: point.reference / METHANOL_LB_PER_GAL };
}
