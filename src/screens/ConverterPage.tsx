import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ChoiceRows } from '@/components/inputs/ChoiceRows';
import { ToolInputRow } from '@/components/inputs/ToolInputRow';
import { Page, PageBody } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { OutputRow } from '@/components/result/OutputRow';
import { ResultActions } from '@/components/result/ResultActions';
import { ResultPanel } from '@/components/result/ResultPanel';
import { Tile } from '@/components/Tile';
import type { ToolDef } from '@/domain/tools/types';
import { describeOutputs } from '@/format/outputText';
import { printAtmosphere } from '@/format/statusText';
import { useTool } from '@/state/useTool';

export function ConverterPage({ tool }: { tool: ToolDef }): ReactElement {
  const open = useTool(tool);
  const { form, result } = open;
  const outputs = describeOutputs(form, result);
  return (
    <Page>
      <PageHeader title={tool.name} group={tool.group} />
      <PageBody keyboardDismissMode="on-drag">
        <ChoiceRows {...open} />
        {form.inputs.map((input) => (
          <ToolInputRow key={input.key} open={open} input={input} picksUnit />
        ))}
        {form.chosen.category === 'pressure' && (
          <Tile
            title={`Atmosphere: ${printAtmosphere(form.settings)}`}
            subtitle="Change it in Settings"
            onPress={() => router.navigate('/settings')}
          />
        )}
        <ResultPanel open={open} outputs={outputs}>
          {outputs.map((row) => (
            <OutputRow key={row.output.key} {...row} />
          ))}
        </ResultPanel>
        <ResultActions {...open} />
      </PageBody>
    </Page>
  );
}
