import type { ReactElement } from 'react';
import { ToolInput } from '@/components/inputs/ToolInput';
import type { InputDef } from '@/domain/toolDef';
import { useTool, useToolResult } from '@/state/toolResult';
import { AnalysisTotal } from './AnalysisTotal';
import { GasFold, RareFold } from './InputFolds';

/** The order on screen. An analysis comes first. Within it, and within the rest, folded fields come last. */
function placeOf(input: InputDef, all: readonly InputDef[]): number {
  return ((input.share ? 0 : 2) + (input.folded ? 1 : 0)) * all.length + all.indexOf(input);
}

function InputGroup({ inputs }: { inputs: readonly InputDef[] }): ReactElement {
  const tool = useTool();
  const rowOf = (input: InputDef): ReactElement => (
    <ToolInput key={input.key} input={input} place={placeOf(input, tool.inputs)} />
  );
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

export function InputList(): ReactElement {
  const inputs = useToolResult(({ form }) => form.inputs);
  const shares = inputs.filter(({ share }) => share);
  return (
    <>
      <InputGroup inputs={shares} />
      {shares.length > 0 && <AnalysisTotal />}
      <InputGroup inputs={inputs.filter(({ share }) => !share)} />
    </>
  );
}
