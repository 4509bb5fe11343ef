import { useState, type ReactElement } from 'react';
import { deliveriesFrom } from '@/calc';
import { ActionButton, ButtonRow } from '@/components/ActionButton';
import type { ToolDef } from '@/domain/toolDef';
import { loadInputs } from '@/state/inputs';
import { currentResult } from '@/state/toolResult';
import { HandOffSheet, type PendingHandOff } from './HandOffSheet';

/** The receivers' rows are read first, since the sheet says what each value would replace. */
async function prepare(tool: ToolDef): Promise<PendingHandOff> {
  const { form, result } = currentResult(tool);
  const deliveries = deliveriesFrom(form, result);
  await Promise.all(deliveries.flatMap(({ to }) => to.map(loadInputs)));
  return { from: tool, result, deliveries };
}

export function HandOffButton({ tool }: { tool: ToolDef }): ReactElement | null {
  const [pending, setPending] = useState<PendingHandOff | null>(null);
  if (!tool.handOffs) return null;
  return (
    <ButtonRow>
      <ActionButton
        label="Use in…"
        icon="arrow-right"
        surface="tonal"
        onPress={() => prepare(tool).then(setPending)}
      />
      {pending && <HandOffSheet {...pending} onClose={() => setPending(null)} />}
    </ButtonRow>
  );
}
