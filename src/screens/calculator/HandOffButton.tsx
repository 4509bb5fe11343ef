import { useState, type ReactElement } from 'react';
import { ActionButton, ButtonRow } from '@/components/ActionButton';
import { Sheet } from '@/components/Sheet';
import { ToolTile } from '@/components/ToolTile';
import { findTool, TOOL_LIST } from '@/calc/tools';
import type { ToolDef } from '@/domain/toolDef';
import { fromEngine } from '@/domain/units';
import { toFieldText, TYPED_FIGURES } from '@/format/number';
import { openTool } from '@/lib/navigation';
import { currentForm, editInputs } from '@/state/inputs';
import { evaluateForm } from '@/calc';
import { describeOutputs } from '@/format/outputText';

/** Sends an output, with all its digits, to the same input of another tool. */
export function HandOffButton({ tool }: { tool: ToolDef }): ReactElement | null {
  'use no memo';
  const { handOff = { key: '', to: [] } } = tool;
  const form = currentForm(tool);
  const result = evaluateForm(form);
  const outputs = describeOutputs(form, result);
  const [isAsking, setIsAsking] = useState(false);
  const sent = outputs.find(({ output }) => output.key === handOff.key);
  const value = sent && result.outputs[sent.output.key];
  if (!sent || !value) return null;

  const send = (toolId: string): void => {
    const target = findTool(toolId);
    if (!target) return;
    const exact = fromEngine(value, sent.output.dimension, sent.unit, result.context);
    editInputs(target, {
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
          {TOOL_LIST.filter(({ id }) => handOff.to.includes(id)).map((tool) => (
            <ToolTile key={tool.id} tool={tool} onOpen={send} />
          ))}
        </Sheet>
      )}
    </ButtonRow>
  );
}
