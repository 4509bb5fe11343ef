import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';

/** One line of a CSV table. */
export interface Row {
  text: (column: string) => string;
  number: (column: string) => number;
}

export function readTable(name: string, folder: string = __dirname): Row[] {
  const records = parse<Record<string, string>>(readFileSync(join(folder, `${name}.csv`)), { columns: true });
  return records.map((record) => {
    const text = (column: string): string => {
      const cell = record[column];
      if (cell === undefined) throw new Error(`${name}.csv has no column ${column}`);
      return cell;
    };
    return { text, number: (column) => parseFloat(text(column)) };
  });
}
