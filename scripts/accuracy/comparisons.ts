import type { ToolId } from '@/calc/tools';
import { GAS_COMPONENTS, MINOR_COMPONENTS } from '@/domain/gasComponents';
import type { Fields } from '@tests/support/run';
import { fieldsIn } from '@tests/support/tableRows';
import type { Row } from '../../reference/table';

/** How a table's rows are put to a tool. */
export interface Comparison {
  tool: ToolId;
  /** The output to compare, where that is not the headline, and the column that holds its reference. */
  output?: string;
  reference: string;
  /** The column behind each input. */
  columns: Record<string, string>;
  fixed?: Fields;
  ruleOfThumb?: (row: Row) => number;
}

/** The most that a table allows: in °F or percent for the first two, and as a percentage of its rows for the last. */
export interface Targets {
  meanError?: number;
  width: number;
  noRange: number;
}

/** An estimate whose tables together span its whole unflagged region, and so can carry a likely range. */
export interface Estimate extends Comparison {
  /** By their paths in `reference/`. */
  tables: Record<string, Targets>;
  /** The output that `meanError` judges, where that is not the one with the range. */
  bestOutput?: string;
  /** An input that is a plant limit on the output. Set to the reference, it must raise a flag. */
  limit?: string;
  /** The columns that add up to 100. */
  shares?: readonly string[];
  /** Ends of inputs at which the tables may stop short of the checked range. */
  open?: Record<string, readonly ('low' | 'high')[]>;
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

function analyses(table: string, components: readonly { id: string }[], open?: Estimate['open']): Estimate {
  const shares = components.map(({ id }) => id);
  return {
    tool: 'gas',
    output: 'z',
    reference: 'z',
    fixed: { gas: 'mixture' },
    columns: { ...STATE, ...Object.fromEntries(shares.map((id) => [id, id])) },
    shares,
    open: { ...open, pressure: IDEAL },
    tables: { [table]: { width: 5.5, noRange: 14 } },
    ruleOfThumb: () => 0.9,
  };
}

export const ESTIMATES = {
  hydrate: {
    tool: 'hydrate',
    output: 'hydrateTemp',
    reference: 't_f',
    columns: { pressure: 'p_psia', sg: 'sg' },
    limit: 'temperature',
    tables: {
      'wide/hydrate': { width: 13, noRange: 48 },
      'service/hydrate': { meanError: 6, width: 13, noRange: 10 },
    },
    ruleOfThumb: (row) => 8.9 * row.number('p_psia') ** 0.285,
  },
  letdown: {
    tool: 'letdown',
    output: 't2',
    reference: 't2_f',
    columns: { p1: 'p1_psia', t1: 't1_f', p2: 'p2_psia', sg: 'sg' },
    open: { p2: ['low'] },
    limit: 'mdmt',
    tables: {
      'wide/letdown': { width: 12, noRange: 18 },
      'service/choke': { meanError: 3, width: 14, noRange: 5 },
      'service/jt_skid': { meanError: 3, width: 17, noRange: 5 },
    },
    ruleOfThumb: (row) => row.number('t1_f') - 0.07 * (row.number('p1_psia') - row.number('p2_psia')),
  },
  expander: {
    tool: 'expander',
    reference: 't2_f',
    columns: { p1: 'p1_psia', t1: 't1_f', p2: 'p2_psia', efficiency: 'efficiency_pct', sg: 'sg' },
    bestOutput: 'realT2',
    tables: { 'wide/expander': { meanError: 3, width: 23, noRange: 18 } },
  },
  blowdown: {
    tool: 'blowdown',
    output: 'time',
    reference: 'time_s',
    columns: VESSEL,
    open: { volume: SCALES, orifice: SCALES, target: BETWEEN },
    tables: {
      'wide/blowdown': { width: 25, noRange: 6 },
      'service/edge_blowdown': { meanError: 16, width: 27, noRange: 15 },
    },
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
    tables: {
      'wide/pipeline': { meanError: 5, width: 24, noRange: 10 },
      'service/any_pipeline': { meanError: 5, width: 24, noRange: 15 },
    },
  },
  chiller: {
    tool: 'propane',
    output: 'duty',
    reference: 'btu_h_per_mmscfd',
    fixed: { mode: 'gas', flow: 1, evaporator: -60 },
    columns: { pressure: 'p_psia', gasIn: 't_in_f', gasOut: 't_out_f', sg: 'sg' },
    // The inlet temperature bounds it.
    open: { gasOut: ['high'] },
    tables: {
      'wide/chiller': { width: 25, noRange: 45 },
      'service/rich_chiller': { meanError: 6, width: 32, noRange: 5 },
    },
  },
  zGravity: {
    tool: 'linefill',
    output: 'z',
    reference: 'z',
    columns: { ...STATE, sg: 'sg' },
    open: { pressure: IDEAL },
    tables: { 'wide/z_gravity': { width: 6, noRange: 7 } },
    ruleOfThumb: () => 0.9,
  },
  zAnalysis: analyses('wide/z_analysis', GAS_COMPONENTS),
  zBlends: analyses('wide/z_blends', [...GAS_COMPONENTS, ...MINOR_COMPONENTS], PURE),
} satisfies Record<string, Estimate>;

export function fieldsOf({ columns, fixed }: Comparison, row: Row): Fields {
  return { ...fixed, ...fieldsIn(row, columns) };
}
