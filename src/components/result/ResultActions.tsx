import type { ReactElement } from 'react';
import { hasFieldError } from '@/domain/result';
import type { ToolDef } from '@/domain/toolDef';
import { logText } from '@/format/logText';
import { copyText } from '@/lib/clipboard';
import { feelCopied } from '@/lib/haptics';
import { currentResult, useToolResult, useTool } from '@/state/toolResult';
import { showToast } from '@/state/toast';
import { resetInputs } from '@/state/undoable';
import { ActionButton, ButtonRow } from '../ActionButton';

async function copy(tool: ToolDef): Promise<void> {
  const { form, result } = currentResult(tool);
  const copied = await copyText(logText(form, result));
  if (copied) feelCopied();
  showToast({ text: copied ? 'Result copied' : 'Could not copy the result.' });
}

export function ResultActions(): ReactElement {
  const tool = useTool();
  const canCopy = useToolResult(
    ({ result, outputs }) => !hasFieldError(result) && outputs.some(({ hasValue }) => hasValue),
  );
  return (
    <ButtonRow>
      <ActionButton label="Reset inputs" icon="restore" onPress={() => resetInputs(tool)} />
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
