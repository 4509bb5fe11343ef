import { memo, useState, type ReactElement } from 'react';
import { totalsOneHundred } from '@/calc';
import { ActionButton } from '@/components/ActionButton';
import { FieldMessage } from '@/components/inputs/FieldMessage';
import { InputRow } from '@/components/inputs/InputRow';
import { inputRowProps } from '@/components/inputs/inputRowProps';
import type { FieldFocus } from '@/components/inputs/useFieldFocus';
import { isAtDefault } from '@/domain/form';
import type { InputDef } from '@/domain/toolDef';
import { printTotal } from '@/format/statusText';
import { useOpenTool } from '@/state/openTool';

const FoldButton = memo(function FoldButton({
  isUnfolded,
  onChange,
}: {
  isUnfolded: boolean;
  onChange: (isUnfolded: boolean) => void;
}): ReactElement {
  return (
    <ActionButton
      label={isUnfolded ? 'Fewer inputs' : 'More inputs'}
      icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
      onPress={() => onChange(!isUnfolded)}
    />
  );
});

export function InputList({ focus }: { focus: FieldFocus }): ReactElement {
  // Text paints with the key. Errors and marks, which move every row under them, follow by a frame.
  const open = { ...useOpenTool(), result: useOpenTool('deferred').result };
  const { form, result } = open;
  const folded = form.inputs.filter((input) => input.folded);
  const mustUnfold = folded.some(
    (input) =>
      !isAtDefault(form, input) ||
      input.key in result.fieldErrors ||
      result.flags.some(({ inputKey }) => inputKey === input.key),
  );
  // Once open it stays open, so that a field never vanishes while it is being typed in.
  const [isUnfolded, setIsUnfolded] = useState(false);
  if (mustUnfold && !isUnfolded) setIsUnfolded(true);

  const shares = form.inputs.filter(({ share }) => share);
  const row = (input: InputDef): ReactElement => (
    <InputRow key={input.key} {...inputRowProps(open, input)} focus={focus} />
  );

  return (
    <>
      {shares.map(row)}
      {result.total !== null && (
        <FieldMessage
          testID="total"
          text={printTotal(result.total)}
          isError={!totalsOneHundred(result.total)}
        />
      )}
      {form.inputs.filter((input) => !input.share && !input.folded).map(row)}
      {isUnfolded && folded.map(row)}
      {folded.length > 0 && !mustUnfold && <FoldButton isUnfolded={isUnfolded} onChange={setIsUnfolded} />}
    </>
  );
}
