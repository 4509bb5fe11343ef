import type { ReactElement } from 'react';
import { findTool } from '@/domain/tools';
import { CalculatorPage } from './calculator/CalculatorPage';
import { ConverterPage } from './ConverterPage';
import { GlossaryPage } from './GlossaryPage';
import { NotFoundPage } from './NotFoundPage';

export function ToolPage({ toolId }: { toolId: string }): ReactElement {
  const tool = findTool(toolId);
  if (!tool) return <NotFoundPage />;
  if (tool.id === 'converter') return <ConverterPage tool={tool} />;
  if (tool.id === 'glossary') return <GlossaryPage tool={tool} />;
  return <CalculatorPage key={tool.id} tool={tool} />;
}
