import type { ReactElement } from 'react';
import { ownsUnitChip } from '@/domain/resultUnits';
import { useOpenTool } from '@/state/openTool';
import { OutputRow } from './OutputRow';

/** The large first output, or all the others. */
export function OutputRows({ main = false }: { main?: boolean }): ReactElement[] {
  const { form, outputs, edit } = useOpenTool(main ? 'live' : 'deferred');
  return (main ? outputs.slice(0, 1) : outputs.slice(1)).map((row) => (
    <OutputRow
      key={row.output.key}
      {...row}
      isMain={main}
      onEdit={ownsUnitChip(row.output, form.outputs) ? edit : undefined}
    />
  ));
}
