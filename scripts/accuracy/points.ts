import type { ToolResult } from '@/domain/result';
import type { Placing } from '@/domain/studies';
import { psia, run, type Fields } from '@tests/support/run';
import type { Row } from '../../reference/table';

/** The engine's answer beside a reference answer. */
export interface Point {
  /** It raises a range flag. */
  isFlagged: boolean;
  estimate: number | null;
  reference: number;
  ruleOfThumb?: number;
  /** Where it falls in the fit of a likely range. */
  placing?: Placing;
}

export function point(result: ToolResult, reference: number, more?: Partial<Point>): Point {
  return {
    isFlagged: result.outOfRange.length > 0,

    estimate: result.value,
    reference,
    ...more,
  };
}

export function hydratePoint(row: Row): Point {
  const pressure = row.number('p_psia');
  const result = run('hydrate', { pressure: psia(pressure), sg: row.number('sg') });
  return point(result, row.number('t_f'), { ruleOfThumb: 8.9 * pressure ** 0.285 });
}

export function blowdownFields(row: Row): Fields {
  return {
    volume: row.number('volume_ft3'),
    orifice: row.number('orifice_in'),
    p1: psia(row.number('p0_psia')),
    t1: row.number('t0_F'),
    target: psia(row.number('target_psia')),
    back: psia(row.number('back_psia')),
    ...Object.fromEntries(['sg', 'k', 'cd', 'z'].map((key) => [key, row.number(key)])),
  };
}

export function blowdownPoint(row: Row, column: string, fields: Fields): Point {
  return point(run('blowdown', { ...blowdownFields(row), ...fields }), row.number(column));
}

export function propanePoint(row: Row): Point {
  const result = run('propane', {
    evaporator: row.number('t_evap_F'),
    liquid: row.number('t_liquid_F'),
    duty: row.number('duty_btu_h') / 1e6,
  });
  return point(result, row.number('ref_circulation_lb_h'), { estimate: result.outputs.circulation });
}
