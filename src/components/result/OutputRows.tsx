import type { ReactElement } from 'react';
import { ownsUnitChip } from '@/domain/resultUnits';
import { useOpenTool } from '@/state/openTool';
import { OutputRow } from './OutputRow';

export function OutputRows(): ReactElement[] {
  const { form, outputs, edit } = useOpenTool();
  return outputs.map((row, index) => (
    <OutputRow
      key={row.output.key}
      {...row}
      isMain={index === 0}
      onEdit={ownsUnitChip(row.output, form.outputs) ? edit : undefined}
    />
  ));
}
