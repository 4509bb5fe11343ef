import type { ReactElement } from 'react';
import { totalsOneHundred } from '@/calc';
import { ActionButton } from '@/components/ActionButton';
import { FieldMessage } from '@/components/inputs/FieldMessage';
import { isFilled } from '@/domain/form';
import { printTotal } from '@/format/statusText';
import { useToolResult, useTool } from '@/state/toolResult';
import { clearAnalysis } from '@/state/undoable';

/** The running total of a gas analysis, and the action that empties it. */
export function AnalysisTotal(): ReactElement {
  const tool = useTool();
  const total = useToolResult(({ result }) => result.total ?? 0);
  const isEmpty = useToolResult(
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
