import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { logText } from '@/format/logText';
import { feelCopied } from '@/lib/haptics';
import { replaceInputs } from '@/state/inputs';
import { showToast } from '@/state/toast';
import type { OpenTool } from '@/state/useTool';
import { ActionButton, ButtonRow } from '../ActionButton';

export function ResultActions({ form, result }: OpenTool): ReactElement {
  const { tool, values } = form;
  const canCopy =
    Object.keys(result.fieldErrors).length === 0 &&
    Object.values(result.outputs).some((value) => value !== null);

  const reset = (): void => {
    replaceInputs(tool.id, {});
    showToast({ text: 'Inputs reset', undo: () => replaceInputs(tool.id, values) });
  };
  const copy = async (): Promise<void> => {
    const copied = await setStringAsync(logText(form, result)).catch(() => false);
    if (copied) feelCopied();
    showToast({ text: copied ? 'Result copied' : 'Could not copy the result.' });
  };

  return (
    <ButtonRow>
      <ActionButton label="Reset inputs" icon="restore" onPress={reset} />
      <ActionButton
        label="Copy result"
        icon="content-copy"
        surface="solid"
        disabled={!canCopy}
        onPress={copy}
      />
    </ButtonRow>
  );
}
