import type { ReactElement } from 'react';
import { totalsOneHundred } from '@/calc';
import { ActionButton } from '@/components/ActionButton';
import { FieldMessage } from '@/components/inputs/FieldMessage';
import { entryOf, isFilled } from '@/domain/form';
import type { ToolDef } from '@/domain/toolDef';
import { printTotal } from '@/format/statusText';
import { guardTaps } from '@/lib/tapGuard';
import { editInputs } from '@/state/inputs';
import { currentResult, useOpenTool, useTool } from '@/state/openTool';
import { showToast } from '@/state/toast';

function clearAnalysis(tool: ToolDef): void {
  const { form } = currentResult(tool);
  const typed = form.inputs
    .filter(({ share }) => share)
    .map((input) => [input.key, entryOf(form, input)] as const);
  guardTaps();
  editInputs(tool, Object.fromEntries(typed.map(([key, { unit }]) => [key, { value: '', unit }])));
  showToast({ text: 'Analysis cleared', undo: () => editInputs(tool, Object.fromEntries(typed)) });
}

/** The running total of a gas analysis, and the action that empties it. */
export function AnalysisTotal(): ReactElement {
  const tool = useTool();
  const total = useOpenTool(({ result }) => result.total ?? 0);
  const isEmpty = useOpenTool(
    ({ form }) => !form.inputs.some(({ key, share }) => share && isFilled(form, key)),
  );
  return (
    <>
      <FieldMessage testID="total" text={printTotal(total)} isError={!totalsOneHundred(total)} />
      <ActionButton
        label="Clear analysis"
        icon="delete-outline"
        disabled={isEmpty}
        onPress={() => clearAnalysis(tool)}
      />
    </>
  );
}
