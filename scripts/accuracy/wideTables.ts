import { assess } from '@/calc/assess';
import type { ToolId } from '@/calc/tools';
import { GAS_COMPONENTS } from '@/domain/gasComponents';
import { formOf, psia, type Fields } from '@tests/support/run';
import { readTable, type Row } from '../../reference/table';
import type { Point } from './points';

/** A reference table that spans a method's whole unflagged region, and so can carry a likely range. */
export interface WideTable {
  tool: ToolId;
  /** The output to compare, and the column that holds its reference. */
  output: string;
  reference: string;
  /** The column behind each input. */
  columns: Record<string, string>;
  fixed?: Fields;
  /** Ends of inputs at which the table may stop short of the checked range, and why. */
  open?: Record<string, { ends: readonly ('low' | 'high')[]; because: string }>;
  maxFlaggedPercent: number;
  /** The mean width of the likely range, in °F or in percent of the estimate. */
  maxWidth: number;
  ruleOfThumb?: (row: Row) => number;
}

const SCALES = { ends: ['low', 'high'], because: 'The error does not depend on size.' } as const;
const BETWEEN = { ends: ['low', 'high'], because: 'It lies between a vacuum and another input.' } as const;
const IDEAL = { ends: ['low'], because: 'Z goes to 1 as the pressure goes to 0.' } as const;
const VESSEL = {
  volume: 'volume_ft3',
  orifice: 'orifice_in',
  p1: 'p1_psia',
  t1: 't1_f',
  target: 'target_psia',
  sg: 'sg',
};
const STATE = { pressure: 'p_psia', temperature: 't_f' };

export const WIDE_TABLES = {
  hydrate: {
    tool: 'hydrate',
    output: 'hydrateTemp',
    reference: 't_f',
    columns: { pressure: 'p_psia', sg: 'sg' },
    maxFlaggedPercent: 48,
    maxWidth: 11,
    ruleOfThumb: (row) => 8.9 * row.number('p_psia') ** 0.285,
  },
  letdown: {
    tool: 'letdown',
    output: 't2',
    reference: 't2_f',
    columns: { p1: 'p1_psia', t1: 't1_f', p2: 'p2_psia', sg: 'sg' },
    open: { p2: BETWEEN },
    maxFlaggedPercent: 18,
    maxWidth: 10,
    ruleOfThumb: (row) => row.number('t1_f') - 0.07 * (row.number('p1_psia') - row.number('p2_psia')),
  },
  expander: {
    tool: 'expander',
    output: 't2',
    reference: 't2_f',
    columns: { p1: 'p1_psia', t1: 't1_f', p2: 'p2_psia', efficiency: 'efficiency_pct', sg: 'sg' },
    maxFlaggedPercent: 18,
    maxWidth: 32,
  },
  blowdown: {
    tool: 'blowdown',
    output: 'time',
    reference: 'time_s',
    columns: VESSEL,
    open: { volume: SCALES, orifice: SCALES, target: BETWEEN },
    maxFlaggedPercent: 6,
    maxWidth: 25,
  },
  pipeline: {
    tool: 'blowdown',
    output: 'time',
    reference: 'time_s',
    fixed: { system: 'pipeline' },
    columns: {
      id: 'id_in',
      length: 'length_mi',
      orifice: 'vent_in',
      p1: 'p1_psia',
      t1: 't1_f',
      target: 'target_psia',
      sg: 'sg',
    },
    open: { id: SCALES, length: SCALES, orifice: SCALES, target: BETWEEN },
    maxFlaggedPercent: 10,
    maxWidth: 24,
  },
  chiller: {
    tool: 'propane',
    output: 'duty',
    reference: 'btu_h_per_mmscfd',
    fixed: { mode: 'gas', flow: 1, evaporator: -60 },
    columns: { pressure: 'p_psia', gasIn: 't_in_f', gasOut: 't_out_f', sg: 'sg' },
    open: { gasOut: { ...BETWEEN, ends: ['high'] } },
    maxFlaggedPercent: 45,
    maxWidth: 16,
  },
  z_gravity: {
    tool: 'linefill',
    output: 'z',
    reference: 'z',
    columns: { ...STATE, sg: 'sg' },
    open: { pressure: IDEAL },
    maxFlaggedPercent: 7,
    maxWidth: 6,
    ruleOfThumb: () => 0.9,
  },
  z_analysis: {
    tool: 'gas',
    output: 'z',
    reference: 'z',
    fixed: { gas: 'mixture' },
    columns: { ...STATE, ...Object.fromEntries(GAS_COMPONENTS.map(({ id }) => [id, id])) },
    open: { pressure: IDEAL },
    maxFlaggedPercent: 14,
    maxWidth: 5.5,
    ruleOfThumb: () => 0.9,
  },
} satisfies Record<string, WideTable>;

export type WideName = keyof typeof WIDE_TABLES;

/** A column's value as its input's field. */
export const fieldOf = (column: string, value: number): Fields[string] =>
  column.endsWith('_psia') ? psia(value) : value;

export function fieldsOf({ columns, fixed }: WideTable, row: Row): Fields {
  return {
    ...fixed,
    ...Object.fromEntries(
      Object.entries(columns).map(([key, column]) => [key, fieldOf(column, row.number(column))]),
    ),
  };
}

export function widePoints(name: WideName, more: Fields = {}): Point[] {
  const table: WideTable = WIDE_TABLES[name];
  return readTable(`wide/${name}`).map((row) => {
    const { outputs, outside, spreads } = assess(formOf(table.tool, { ...fieldsOf(table, row), ...more }));
    return {
      isFlagged: outside.length > 0,
      estimate: outputs[table.output] ?? null,
      reference: row.number(table.reference),
      ruleOfThumb: table.ruleOfThumb?.(row),
      placing: spreads.find(({ output }) => output === table.output),
    };
  });
}
