import type { ReactElement } from 'react';
import { ChoiceRows } from '@/components/inputs/ChoiceRows';
import { ToolInput } from '@/components/inputs/ToolInput';
import { PageBody } from '@/components/PageBody';
import { ResultActions } from '@/components/result/ResultActions';
import { ResultBar } from '@/components/result/ResultBar';
import { ResultPanel } from '@/components/result/ResultPanel';
import { Tile } from '@/components/Tile';
import { printAtmosphere } from '@/format/statusText';
import { goTo } from '@/lib/navigation';
import { useToolResult } from '@/state/toolResult';
import { ConversionRows } from './ConversionRows';

function CategoryInput(): ReactElement[] {
  const inputs = useToolResult(({ form }) => form.inputs);
  return inputs.map((input) => <ToolInput key={input.key} input={input} picksUnit />);
}

function AtmosphereTile(): ReactElement | null {
  const atmosphere = useToolResult(
    ({ form }) => form.chosen.category === 'pressure' && printAtmosphere(form.settings),
  );
  if (!atmosphere) return null;
  return (
    <Tile
      title={`Atmosphere: ${atmosphere}`}
      subtitle="Change it in Settings"
      onPress={() => goTo('/settings')}
    />
  );
}

export function Converter(): ReactElement {
  return (
    <>
      <PageBody>
        <ChoiceRows />
        <CategoryInput />
        <AtmosphereTile />
        <ResultPanel headline={<ConversionRows />} />
        <ResultActions />
      </PageBody>
      <ResultBar />
    </>
  );
}
