import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ToolInput } from '@/components/inputs/ToolInput';
import type { FieldFocus } from '@/components/inputs/useFieldFocus';
import type { InputDef } from '@/domain/toolDef';
import { useToolResult } from '@/state/toolResult';
import { AnalysisTotal } from './AnalysisTotal';
import { GasFold, RareFold } from './InputFolds';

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

function InputGroup({ inputs, focus }: GroupProps): ReactElement {
  const rowOf = (input: InputDef): ReactElement => <ToolInput key={input.key} input={input} focus={focus} />;
  const [rare, ofGas] = [inputs.filter(({ folded }) => folded), inputs.filter(({ inGasFold }) => inGasFold)];
  return (
    <>
      {inputs.map((input) =>
        input === ofGas[0] ? (
          <GasFold key="gas" inputs={ofGas}>
            {ofGas.map(rowOf)}
          </GasFold>
        ) : (
          !input.folded && !input.inGasFold && rowOf(input)
        ),
      )}
      {rare.length > 0 && <RareFold inputs={rare}>{rare.map(rowOf)}</RareFold>}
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
