import { useState, type ReactElement } from 'react';
import { deliveriesFrom, type Delivery } from '@/calc';
import { ActionButton, ButtonRow } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { FlagBanner } from '@/components/result/FlagBanner';
import { Sheet } from '@/components/Sheet';
import { Tile } from '@/components/Tile';
import type { ToolDef } from '@/domain/toolDef';
import { faultText } from '@/format/statusText';
import { openTool } from '@/lib/navigation';
import { editInputs, loadInputs } from '@/state/inputs';
import { currentResult, type OpenTool } from '@/state/openTool';
import { showToast } from '@/state/toast';

function send({ to, edits }: Delivery): void {
  for (const tool of to) {
    editInputs(tool, edits);
    // An edit is stored only once the tool's row has been read.
    void loadInputs(tool);
  }
  if (to.length === 1 && to[0]) openTool(to[0].id);
  else showToast({ text: `Sent to ${to.length} tools` });
}

function DeliveryTile({ delivery, onSent }: { delivery: Delivery; onSent: () => void }): ReactElement {
  const { to, lines } = delivery;
  const only = to.length === 1 ? to[0] : undefined;
  return (
    <Tile
      testID={`send-${only?.id ?? 'all'}`}
      title={only?.name ?? 'Every tool that takes it'}
      subtitle={[...lines, ...(only ? [] : [to.map(({ name }) => name).join(', ')])].join('\n')}
      icon={only?.icon}
      tint={only?.group}
      onPress={() => {
        onSent();
        send(delivery);
      }}
    />
  );
}

/** Lists what will be sent, under every flag of the result that it comes from. */
function HandOffSheet({ form, result, onClose }: OpenTool & { onClose: () => void }): ReactElement {
  const deliveries = deliveriesFrom(form, result);
  return (
    <Sheet title="Use in another tool" onClose={onClose}>
      {result.handOffWarning && (
        <FlagBanner
          testID="send-warning"
          heading="Other tools assume sweet gas"
          text={result.handOffWarning}
        />
      )}
      {result.flags.map(({ key, heading, finding }) => (
        <FlagBanner key={key} compact testID="send-flag" heading={heading} text={finding} />
      ))}
      {deliveries.length === 0 && <AppText tone="faultInk">Nothing to send. {faultText(result)}</AppText>}
      {deliveries.map((delivery) => (
        <DeliveryTile key={delivery.to[0]?.id} delivery={delivery} onSent={onClose} />
      ))}
    </Sheet>
  );
}

export function HandOffButton({ tool }: { tool: ToolDef }): ReactElement | null {
  const [offered, setOffered] = useState<OpenTool | null>(null);
  if (!tool.handOffs) return null;
  return (
    <ButtonRow>
      <ActionButton
        label="Use in…"
        icon="arrow-right"
        surface="tonal"
        onPress={() => setOffered(currentResult(tool))}
      />
      {offered && <HandOffSheet {...offered} onClose={() => setOffered(null)} />}
    </ButtonRow>
  );
}
