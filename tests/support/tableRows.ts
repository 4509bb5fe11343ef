import type { ToolResult } from '@/domain/result';
import type { CalcSettings } from '@/domain/settings';
import type { Row } from '../../reference/table';
import { expectNear } from './expectNear';
import { psia, type Fields } from './run';

/** A reference table's column behind each of a tool's keys. */
type Columns = Record<string, string>;

export function fieldsIn(row: Row, columns: Columns): Fields {
  return Object.fromEntries(
    Object.entries(columns).map(([key, column]) => [
      key,
      column.endsWith('_psia') ? psia(row.number(column)) : row.number(column),
    ]),
  );
}

export function expectOutputs({ outputs }: ToolResult, row: Row, columns: Columns, share: number): void {
  for (const [key, column] of Object.entries(columns)) expectNear(outputs[key], row.number(column), share);
}

export const atmosphereIn = (row: Row): Partial<CalcSettings> => ({ atmPressureKpa: row.number('atmKpa') });

export const shareOf = <Item>(items: readonly Item[], holds: (item: Item) => boolean): number =>
  items.filter(holds).length / items.length;
