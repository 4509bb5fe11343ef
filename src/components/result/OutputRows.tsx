import type { ReactElement } from 'react';
import { ownsUnitChip } from '@/domain/resultUnits';
import { useOpenTool, type Timing } from '@/state/openTool';
import { OutputRow } from './OutputRow';

/** The large first output, or all the others. */
export function OutputRows({ main = false, timing }: { main?: boolean; timing: Timing }): ReactElement[] {
  const { form, outputs, edit } = useOpenTool(timing);
  return (main ? outputs.slice(0, 1) : outputs.slice(1)).map((row) => (
    <OutputRow
      key={row.output.key}
      {...row}
      isMain={main}
      onEdit={ownsUnitChip(row.output, form.outputs) ? edit : undefined}
    />
  ));
}
