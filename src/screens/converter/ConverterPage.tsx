import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ChoiceRows } from '@/components/inputs/ChoiceRows';
import { InputRow } from '@/components/inputs/InputRow';
import { inputRowProps } from '@/components/inputs/inputRowProps';
import { Page, PageBody } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { ResultActions } from '@/components/result/ResultActions';
import { ResultPanel } from '@/components/result/ResultPanel';
import { Tile } from '@/components/Tile';
import type { ToolDef } from '@/domain/toolDef';
import { printAtmosphere } from '@/format/statusText';
import { useOpenTool } from '@/state/openTool';
import { ConversionRows } from './ConversionRows';

function CategoryInput(): ReactElement[] {
  const open = useOpenTool();
  return open.form.inputs.map((input) => (
    <InputRow key={input.key} {...inputRowProps(open, input)} picksUnit />
  ));
}

function AtmosphereTile(): ReactElement | null {
  const { chosen, settings } = useOpenTool().form;
  if (chosen.category !== 'pressure') return null;
  return (
    <Tile
      title={`Atmosphere: ${printAtmosphere(settings)}`}
      subtitle="Change it in Settings"
      onPress={() => router.navigate('/settings')}
    />
  );
}

export function ConverterPage({ tool }: { tool: ToolDef }): ReactElement {
  return (
    <Page>
      <PageHeader title={tool.name} group={tool.group} />
      <PageBody keyboardDismissMode="on-drag">
        <ChoiceRows />
        <CategoryInput />
        <AtmosphereTile />
        <ResultPanel timing="live">
          <ConversionRows />
        </ResultPanel>
        <ResultActions />
      </PageBody>
    </Page>
  );
}
