import { run } from '@tests/support/run';
import { readTable, type Row } from '../../reference/table';
import { fieldsOf, WIDE_TABLES, type WideName, type WideTable } from './wideTables';

const PROBED_ROWS = 40;

/** The rows are random draws, so a table stops a little short of the round limits that it was drawn within. */
function slackOf(end: number, span: number): number {
  return Math.max(0.03 * span, 0.025 * Math.abs(end));
}

/** The row with one column changed. The other shares of an analysis make room, so that it still totals 100. */
function withValue({ shares = [] }: WideTable, row: Row, column: string, value: number): Row {
  const room = shares.includes(column) ? (100 - value) / (100 - row.number(column)) : 1;
  return {
    ...row,
    number: (other) => (other === column ? value : row.number(other) * (shares.includes(other) ? room : 1)),
  };
}

/** Pushes each input just past the table's ends, and names those at which an answer still has a likely range. */
export function overreaches(name: WideName): string[] {
  const table: WideTable = WIDE_TABLES[name];
  const rows = readTable(`wide/${name}`);
  return Object.entries(table.columns).flatMap(([key, column]) => {
    const values = rows.map((row) => row.number(column));
    const [least, most] = [Math.min(...values), Math.max(...values)];
    const beyond = { low: least - slackOf(least, most - least), high: most + slackOf(most, most - least) };
    return (['low', 'high'] as const)
      .filter((end) => !table.open?.[key]?.includes(end))
      .filter((end) =>
        rows
          .slice(0, PROBED_ROWS)
          .some(
            (row) =>
              table.output in
              run(table.tool, fieldsOf(table, withValue(table, row, column, beyond[end]))).likely,
          ),
      )
      .map((end) => `the checked range of ${key} reaches past the table's ${end} end`);
  });
}
