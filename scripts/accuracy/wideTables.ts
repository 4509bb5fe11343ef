import type { ToolId } from '@/calc/tools';
import { GAS_COMPONENTS, MINOR_COMPONENTS } from '@/domain/gasComponents';
import type { Fields } from '@tests/support/run';
import { fieldsIn } from '@tests/support/tableRows';
import type { Row } from '../../reference/table';

/** How a table's rows are put to a tool. */
export interface Comparison {
  tool: ToolId;
  /** The output to compare, and the column that holds its reference. */
  output: string;
  reference: string;
  /** The column behind each input. */
  columns: Record<string, string>;
  fixed?: Fields;
  ruleOfThumb?: (row: Row) => number;
}

/** A reference table that spans a method's whole unflagged region, and so can carry a likely range. */
export interface WideTable extends Comparison {
  /** The columns that add up to 100. */
  shares?: readonly string[];
  /** Ends of inputs at which the table may stop short of the checked range. */
  open?: Record<string, readonly ('low' | 'high')[]>;
  maxFlaggedPercent: number;
  /** The mean width of the likely range, in °F or in percent of the estimate. */
  maxWidth: number;
}

/** The error does not depend on size. */
const SCALES = ['low', 'high'] as const;
/** It lies between a vacuum and another input. */
const BETWEEN = ['low', 'high'] as const;
/** Z goes to 1 as the pressure goes to 0. */
const IDEAL = ['low'] as const;

const VESSEL = {
  volume: 'volume_ft3',
  orifice: 'orifice_in',
  p1: 'p1_psia',
  t1: 't1_f',
  target: 'target_psia',
  sg: 'sg',
};
const STATE = { pressure: 'p_psia', temperature: 't_f' };

/** The table of analyses has each of these as a pure gas. */
const PURE = Object.fromEntries(GAS_COMPONENTS.map(({ id }) => [id, ['high'] as const]));

function analysisTable(components: readonly { id: string }[], open?: WideTable['open']): WideTable {
  const shares = components.map(({ id }) => id);
  return {
    tool: 'gas',
    output: 'z',
    reference: 'z',
    fixed: { gas: 'mixture' },
    columns: { ...STATE, ...Object.fromEntries(shares.map((id) => [id, id])) },
    shares,
    open: { ...open, pressure: IDEAL },
    maxFlaggedPercent: 14,
    maxWidth: 5.5,
    ruleOfThumb: () => 0.9,
  };
}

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
    // The inlet temperature bounds it.
    open: { gasOut: ['high'] },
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
  z_analysis: analysisTable(GAS_COMPONENTS),
  z_blends: analysisTable([...GAS_COMPONENTS, ...MINOR_COMPONENTS], PURE),
} satisfies Record<string, WideTable>;

export type WideName = keyof typeof WIDE_TABLES;

export function fieldsOf({ columns, fixed }: Comparison, row: Row): Fields {
  return { ...fixed, ...fieldsIn(row, columns) };
}
