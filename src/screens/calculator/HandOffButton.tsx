import { useState, type ReactElement } from 'react';
import { ActionButton, ButtonRow } from '@/components/ActionButton';
import { Sheet } from '@/components/Sheet';
import { ToolTile } from '@/components/ToolTile';
import { TOOLS } from '@/domain/tools';
import type { ToolDef, ToolId } from '@/domain/tools/types';
import { fromEngine } from '@/domain/units';
import { toFieldText, TYPED_FIGURES } from '@/format/number';
import { openTool } from '@/lib/navigation';
import { editInputs } from '@/state/inputs';
import { useOpenTool } from '@/state/openTool';

/** Sends an output, with all its digits, to the same input of another tool. */
export function HandOffButton({
  handOff,
}: {
  handOff: NonNullable<ToolDef['handOff']>;
}): ReactElement | null {
  const { result, outputs } = useOpenTool();
  const [isAsking, setIsAsking] = useState(false);
  const sent = outputs.find(({ output }) => output.key === handOff.key);
  const value = sent && result.outputs[sent.output.key];
  if (!sent || !value) return null;

  const send = (toolId: ToolId): void => {
    const exact = fromEngine(value, sent.output.dimension, sent.unit, result.context);
    editInputs(TOOLS[toolId], {
      [handOff.key]: { value: toFieldText(exact, TYPED_FIGURES), unit: sent.unit },
    });
    setIsAsking(false);
    openTool(toolId);
  };

  return (
    <ButtonRow>
      <ActionButton label="Use in…" icon="arrow-right" surface="tonal" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Sheet title={`Use ${sent.text} ${sent.unitLabel} in`} onClose={() => setIsAsking(false)}>
          {handOff.to.map((toolId) => (
            <ToolTile key={toolId} tool={TOOLS[toolId]} onOpen={send} />
          ))}
        </Sheet>
      )}
    </ButtonRow>
  );
}
