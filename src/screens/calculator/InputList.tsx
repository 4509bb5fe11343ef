import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { ToolInput } from '@/components/inputs/ToolInput';
import type { FieldFocus } from '@/components/inputs/useFieldFocus';
import { isAtDefault, markOf } from '@/domain/form';
import { isInputFlagged } from '@/domain/result';
import type { InputDef } from '@/domain/toolDef';
import { guardTaps } from '@/lib/tapGuard';
import { useToolResult } from '@/state/toolResult';
import { AnalysisTotal } from './AnalysisTotal';

/** An analysis comes first. Within it, and within the rest, folded fields come last. */
export function fieldOrder(inputs: readonly InputDef[]): string[] {
  const rankOf = ({ share, folded }: InputDef): number => (share ? 0 : 2) + (folded ? 1 : 0);
  const ranked = [0, 1, 2, 3].flatMap((rank) => inputs.filter((input) => rankOf(input) === rank));
  return [...new Set(ranked.map(({ key }) => key))];
}

interface GroupProps {
  inputs: readonly InputDef[];
  focus: FieldFocus;
}

/** The rare fields, which open by themselves when one of them is in use or at fault. */
function FoldedInputs({ inputs, focus }: GroupProps): ReactElement {
  const mustUnfold = useToolResult(({ form, result }) =>
    inputs.some(
      (input) =>
        !isAtDefault(form, input) ||
        markOf(form, input) ||
        input.key in result.fieldErrors ||
        isInputFlagged(result, input.key),
    ),
  );
  // Once open it stays open, so that a field never vanishes while it is being typed in.
  const [isUnfolded, setIsUnfolded] = useState(mustUnfold);
  if (mustUnfold && !isUnfolded) setIsUnfolded(true);
  const toggle = (): void => {
    guardTaps();
    setIsUnfolded(!isUnfolded);
  };

  return (
    <>
      {isUnfolded && inputs.map((input) => <ToolInput key={input.key} input={input} focus={focus} />)}
      {!mustUnfold && (
        <ActionButton
          label={isUnfolded ? 'Fewer inputs' : 'More inputs'}
          icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
          onPress={toggle}
        />
      )}
    </>
  );
}

function InputGroup({ inputs, focus }: GroupProps): ReactElement {
  const rare = inputs.filter(({ folded }) => folded);
  return (
    <>
      {inputs.map((input) => !input.folded && <ToolInput key={input.key} input={input} focus={focus} />)}
      {rare.length > 0 && <FoldedInputs inputs={rare} focus={focus} />}
    </>
  );
}

export function InputList({ focus }: { focus: FieldFocus }): ReactElement {
  const inputs = useToolResult(({ form }) => form.inputs);
  const isAtTop = useToolResult(({ form }) => form.choices.length === 0);
  const shares = inputs.filter(({ share }) => share);
  return (
    <>
      {/* One more gap, or the top of the page would cut the first field's "Example". */}
      {isAtTop && <View />}
      <InputGroup inputs={shares} focus={focus} />
      {shares.length > 0 && <AnalysisTotal />}
      <InputGroup inputs={inputs.filter(({ share }) => !share)} focus={focus} />
    </>
  );
}
