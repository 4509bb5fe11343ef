/** Fields that are drawn only once their fold is open. */
import { useState, type ReactElement, type ReactNode } from 'react';
import { FoldRow } from '@/components/FoldRow';
import { isAtDefault, markOf } from '@/domain/form';
import { isInputFlagged } from '@/domain/result';
import type { InputDef } from '@/domain/toolDef';
import { gasSummary } from '@/format/gasText';
import { useToolResult, type FormAndResult } from '@/state/toolResult';

interface Props {
  inputs: readonly InputDef[];
  children: ReactNode;
}

type FieldTest = (input: InputDef, whole: FormAndResult) => boolean;

const needsALook: FieldTest = (input, { form, result }) =>
  markOf(form, input) !== undefined || input.key in result.fieldErrors || isInputFlagged(result, input.key);

const isInUse: FieldTest = (input, whole) => !isAtDefault(whole.form, input) || needsALook(input, whole);

/** Once open it stays open, so that a field never vanishes while it is being typed in. */
function useFold(
  inputs: readonly InputDef[],
  opensFor: FieldTest,
): { isOpen: boolean; isHeld: boolean; onToggle: () => void } {
  const isHeld = useToolResult((whole) => inputs.some((input) => opensFor(input, whole)));
  const [isOpen, setIsOpen] = useState(isHeld);
  if (isHeld && !isOpen) setIsOpen(true);
  return { isOpen, isHeld, onToggle: () => setIsOpen(!isOpen) };
}

/** Its row shows what the fields hold, so it can stay closed while they are in use. */
export function GasFold({ inputs, children }: Props): ReactElement {
  const { isOpen, onToggle } = useFold(inputs, needsALook);
  const label = useToolResult(({ form }) => gasSummary(form));
  return (
    <>
      <FoldRow testID="fold-gas" label={label} isOpen={isOpen} onToggle={onToggle} />
      {isOpen && children}
    </>
  );
}

export function RareFold({ inputs, children }: Props): ReactElement {
  const { isOpen, isHeld, onToggle } = useFold(inputs, isInUse);
  return (
    <>
      {isOpen && children}
      {!isHeld && (
        <FoldRow
          testID="fold-inputs"
          label={isOpen ? 'Fewer inputs' : 'More inputs'}
          isOpen={isOpen}
          onToggle={onToggle}
        />
      )}
    </>
  );
}
