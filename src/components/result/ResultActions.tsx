import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { evaluateForm } from '@/calc';
import type { ToolDef } from '@/domain/toolDef';
import { logText } from '@/format/logText';
import { feelCopied } from '@/lib/haptics';
import { currentForm, replaceInputs } from '@/state/inputs';
import { useOpenTool } from '@/state/openTool';
import { showToast } from '@/state/toast';
import { ActionButton, ButtonRow } from '../ActionButton';

function reset(tool: ToolDef): void {
  const { values } = currentForm(tool);
  replaceInputs(tool.id, {});
  showToast({ text: 'Inputs reset', undo: () => replaceInputs(tool.id, values) });
}

async function copy(tool: ToolDef): Promise<void> {
  const form = currentForm(tool);
  const copied = await setStringAsync(logText(form, evaluateForm(form))).catch(() => false);
  if (copied) feelCopied();
  showToast({ text: copied ? 'Result copied' : 'Could not copy the result.' });
}

export function ResultActions(): ReactElement {
  const {
    form: { tool },
    result,
    outputs,
  } = useOpenTool('deferred');
  const canCopy = Object.keys(result.fieldErrors).length === 0 && outputs.some(({ hasValue }) => hasValue);
  return (
    <ButtonRow>
      <ActionButton label="Reset inputs" icon="restore" onPress={() => reset(tool)} />
      <ActionButton
        label="Copy result"
        icon="content-copy"
        surface="solid"
        disabled={!canCopy}
        onPress={() => copy(tool)}
      />
    </ButtonRow>
  );
}
