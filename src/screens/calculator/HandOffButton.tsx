import { useState, type ReactElement } from 'react';
import { ActionButton, ButtonRow } from '@/components/ActionButton';
import { Sheet } from '@/components/Sheet';
import { ToolTile } from '@/components/ToolTile';
import { TOOLS } from '@/domain/tools';
import type { ToolId } from '@/domain/tools/types';
import { fromEngine } from '@/domain/units';
import { toFieldText, TYPED_FIGURES } from '@/format/number';
import type { OutputText } from '@/format/outputText';
import { openTool } from '@/lib/navigation';
import { editInputs } from '@/state/inputs';
import type { OpenTool } from '@/state/useTool';

/** Sends an output, with all its digits, to the same input of another tool. */
export function HandOffButton({
  open,
  outputs,
}: {
  open: OpenTool;
  outputs: readonly OutputText[];
}): ReactElement | null {
  const [isAsking, setIsAsking] = useState(false);
  const { handOff } = open.form.tool;
  const sent = outputs.find(({ output }) => output.key === handOff?.key);
  const value = sent && open.result.outputs[sent.output.key];
  if (!handOff || !sent || !value) return null;

  const send = (toolId: ToolId): void => {
    const exact = fromEngine(value, sent.output.dimension, sent.unit, open.result.context);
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
