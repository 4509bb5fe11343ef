import { run } from '@tests/support/run';
import { readTable, type Row } from '../../reference/table';
import { fieldsOf, type Estimate } from './comparisons';

const PROBED_ROWS = 40;

/** The rows are random draws, so a table stops a little short of the round limits that it was drawn within. */
function slackOf(end: number, span: number): number {
  return Math.max(0.03 * span, 0.025 * Math.abs(end));
}

/** The row with one column changed. The other shares of an analysis make room, so that it still totals 100. */
function withValue({ shares = [] }: Estimate, row: Row, column: string, value: number): Row {
  const room = shares.includes(column) ? (100 - value) / (100 - row.number(column)) : 1;
  return {
    ...row,
    number: (other) => (other === column ? value : row.number(other) * (shares.includes(other) ? room : 1)),
  };
}

function hasRange(estimate: Estimate, row: Row): boolean {
  const { likely, rows } = run(estimate.tool, fieldsOf(estimate, row));
  return (estimate.output ?? rows[0]?.key ?? '') in likely;
}

/** Pushes each input just past the tables' ends, and names those at which an answer still has a likely range. */
export function overreaches(estimate: Estimate): string[] {
  const tables = Object.keys(estimate.tables).map((name) => readTable(name));
  const rows = tables.flat();
  const probes = tables.flatMap((each) => each.slice(0, PROBED_ROWS));
  return Object.entries(estimate.columns).flatMap(([key, column]) => {
    const values = rows.map((row) => row.number(column));
    const [least, most] = [Math.min(...values), Math.max(...values)];
    const beyond = { low: least - slackOf(least, most - least), high: most + slackOf(most, most - least) };
    return (['low', 'high'] as const)
      .filter((end) => !estimate.open?.[key]?.includes(end))
      .filter((end) =>
        probes.some((row) => hasRange(estimate, withValue(estimate, row, column, beyond[end]))),
      )
      .map((end) => `the checked range of ${key} reaches past the ${end} end of its tables`);
  });
}
