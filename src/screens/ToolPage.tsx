import type { ReactElement } from 'react';
import { findTool } from '@/calc/tools';
import { Page } from '@/components/Page';
import { ToolProvider } from '@/state/toolResult';
import { Calculator } from './calculator/Calculator';
import { Converter } from './converter/Converter';
import { GlossaryPage } from './GlossaryPage';
import { NotFoundPage } from './NotFoundPage';

export function ToolPage({ toolId }: { toolId: string }): ReactElement {
  const tool = findTool(toolId);
  if (!tool) return <NotFoundPage />;
  if (tool.id === 'glossary') return <GlossaryPage tool={tool} />;
  return (
    <Page title={tool.name} group={tool.group}>
      <ToolProvider key={tool.id} tool={tool}>
        {tool.listsUnits ? <Converter /> : <Calculator />}
      </ToolProvider>
    </Page>
  );
}
