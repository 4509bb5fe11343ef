import type { ReactElement } from 'react';
import { TOOLS } from '@/calc/tools';
import { goToTool } from '@/lib/navigation';
import type { GlossaryTerm } from '@/lookup/glossary';
import { AppText } from './AppText';
import { Sheet } from './Sheet';
import { ToolTile } from './ToolTile';

/** A glossary term's definition, with the tools that use it. */
export function TermSheet({ term, onClose }: { term: GlossaryTerm; onClose: () => void }): ReactElement {
  const openRelated = (toolId: string): void => {
    onClose();
    goToTool(toolId);
  };
  return (
    <Sheet title={term.term} closeLabel="Close" onClose={onClose}>
      <AppText>{term.definition}</AppText>
      {term.relatedToolIds.map((toolId) => (
        <ToolTile key={toolId} tool={TOOLS[toolId]} onOpen={openRelated} />
      ))}
    </Sheet>
  );
}
