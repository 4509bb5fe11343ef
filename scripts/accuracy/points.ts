import { GAS_COMPONENTS } from '@/domain/gasComponents';
import type { ToolResult } from '@/domain/result';
import { psia, run, type Fields } from '@tests/support/run';
import type { Row } from '../../reference/table';

/** The engine's answer beside a reference answer. */
export interface Point {
  /** It raises a range flag. */
  isFlagged: boolean;
  methodId?: string | null;
  estimate: number | null;
  /** NaN where the reference has no value, as for the Z of a two-phase fluid. */
  reference: number;
  ruleOfThumb?: number;
  /** The reference fluid is liquid, so any unflagged answer is a miss. */
  mustFlag?: boolean;
}

export function point(result: ToolResult, reference: number, more?: Partial<Point>): Point {
  return {
    isFlagged: result.outOfRange.length > 0,
    methodId: result.methodId,
    estimate: result.value,
    reference,
    ...more,
  };
}

export const sumOf = (row: Row, ...columns: string[]): number =>
  columns.reduce((sum, column) => sum + row.number(column), 0);

export function hydratePoint(row: Row): Point {
  const pressure = row.number('p_psia');
  const result = run('hydrate', { pressure: psia(pressure), sg: row.number('sg') });
  return point(result, row.number('t_f'), { ruleOfThumb: 8.9 * pressure ** 0.285 });
}

export function letdownPoint(row: Row): Point {
  const [p1, t1, p2] = [row.number('P1_psia'), row.number('T1_F'), row.number('P2_psia')];
  const result = run('letdown', { p1: psia(p1), t1, p2: psia(p2), sg: row.number('SG') });
  return point(result, row.number('T2_F'), { ruleOfThumb: t1 - 0.07 * (p1 - p2) });
}

export function expanderPoint(row: Row): Point {
  const result = run('expander', {
    p1: psia(row.number('p1_psia')),
    t1: row.number('t1_F'),
    p2: psia(row.number('p2_psia')),
    efficiency: 100 * row.number('eta'),
    sg: row.number('sg'),
  });
  return point(result, row.number('ref_t2_F'));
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

export function pipelinePoint(row: Row): Point {
  const result = run('blowdown', {
    system: 'pipeline',
    id: row.number('id_in'),
    length: row.number('length_mi'),
    orifice: row.number('vent_in'),
    p1: psia(row.number('p1_psia')),
    t1: row.number('t1_f'),
    target: psia(row.number('target_psia')),
    sg: row.number('sg'),
  });
  return point(result, row.number('time_s'));
}

export function propanePoint(row: Row): Point {
  const result = run('propane', {
    evaporator: row.number('t_evap_F'),
    liquid: row.number('t_liquid_F'),
    duty: row.number('duty_btu_h') / 1e6,
  });
  return point(result, row.number('ref_circulation_lb_h'), { estimate: result.outputs.circulation });
}

export function chillerPoint(row: Row): Point {
  const gasOut = row.number('t_out_F');
  const result = run('propane', {
    mode: 'gas',
    evaporator: gasOut - 10,
    flow: 1,
    pressure: psia(row.number('p_psia')),
    sg: row.number('sg'),
    gasIn: row.number('t_in_F'),
    gasOut,
  });
  return point(result, row.number('ref_btu_h_per_mmscfd'), { estimate: result.outputs.duty });
}

function zPoint(row: Row, tool: 'gas' | 'linefill', fields: Fields): Point {
  const result = run(tool, {
    pressure: psia(row.number('P_psia')),
    temperature: row.number('T_F'),
    ...fields,
  });
  const mustFlag = row.text('phase') === 'liquid';
  return point(result, row.number('Z'), { estimate: result.outputs.z, ruleOfThumb: 0.9, mustFlag });
}

export function analysisZPoint(row: Row): Point {
  return zPoint(row, 'gas', {
    gas: 'mixture',
    ...Object.fromEntries(GAS_COMPONENTS.map(({ id }) => [id, row.number(id)])),
  });
}

export function gravityZPoint(row: Row): Point {
  return zPoint(row, 'linefill', { sg: row.number('SG') });
}
