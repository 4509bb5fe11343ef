import type { ReactElement } from 'react';
import { canScale, totalsOneHundred } from '@/calc';
import { ActionButton, ButtonRow } from '@/components/ActionButton';
import { FieldMessage } from '@/components/inputs/FieldMessage';
import { isFilled } from '@/domain/form';
import { printTotal } from '@/format/statusText';
import { useToolResult, useTool } from '@/state/toolResult';
import { clearAnalysis, scaleAnalysis } from '@/state/undoable';

/** The running total of a gas analysis, and the actions that scale and empty it. */
export function AnalysisTotal(): ReactElement {
  const tool = useTool();
  const total = useToolResult(({ result }) => result.total ?? 0);
  const isEmpty = useToolResult(
    ({ form }) => !form.inputs.some(({ key, share }) => share && isFilled(form, key)),
  );
  const isScalable = useToolResult(({ form, result }) => canScale(form, result));
  return (
    <>
      <FieldMessage testID="total" text={printTotal(total)} isError={!totalsOneHundred(total)} />
      <ButtonRow>
        <ActionButton
          label="Clear analysis"
          icon="delete-outline"
          disabled={isEmpty}
          onPress={() => clearAnalysis(tool)}
        />
        {isScalable && (
          <ActionButton label="Scale to 100 %" surface="solid" onPress={() => scaleAnalysis(tool)} />
        )}
      </ButtonRow>
    </>
  );
}
