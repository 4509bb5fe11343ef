import type { ReactElement } from 'react';
import { findTool } from '@/calc/tools';
import { OpenToolProvider } from '@/state/openTool';
import { CalculatorPage } from './calculator/CalculatorPage';
import { ConverterPage } from './converter/ConverterPage';
import { GlossaryPage } from './GlossaryPage';
import { NotFoundPage } from './NotFoundPage';

export function ToolPage({ toolId }: { toolId: string }): ReactElement {
  const tool = findTool(toolId);
  if (!tool) return <NotFoundPage />;
  if (tool.id === 'glossary') return <GlossaryPage tool={tool} />;
  return (
    <OpenToolProvider key={tool.id} tool={tool}>
      {tool.id === 'converter' ? <ConverterPage tool={tool} /> : <CalculatorPage tool={tool} />}
    </OpenToolProvider>
  );
}
