import { useState, type ReactElement } from 'react';
import { deliveriesFrom } from '@/calc';
import { ActionButton, ButtonRow } from '@/components/ActionButton';
import type { ToolDef } from '@/domain/toolDef';
import { loadInputs } from '@/state/inputs';
import { currentResult } from '@/state/openTool';
import { HandOffSheet, type Offer } from './HandOffSheet';

/** The receivers' rows are read first, since the sheet says what each value would replace. */
async function offerFrom(tool: ToolDef): Promise<Offer> {
  const { form, result } = currentResult(tool);
  const deliveries = deliveriesFrom(form, result);
  await Promise.all(deliveries.flatMap(({ to }) => to.map(loadInputs)));
  return { from: tool, result, deliveries };
}

export function HandOffButton({ tool }: { tool: ToolDef }): ReactElement | null {
  const [offer, setOffer] = useState<Offer | null>(null);
  if (!tool.handOffs) return null;
  return (
    <ButtonRow>
      <ActionButton
        label="Use in…"
        icon="arrow-right"
        surface="tonal"
        onPress={() => offerFrom(tool).then(setOffer)}
      />
      {offer && <HandOffSheet {...offer} onClose={() => setOffer(null)} />}
    </ButtonRow>
  );
}
