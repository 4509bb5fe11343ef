import { GLOSSARY_ENTRIES } from './glossaryEntries';
import { searchOver } from './search';
import type { ToolId } from '@/calc/tools';

export interface GlossaryTerm {
  id: string;
  term: string;
  definition: string;
  relatedToolIds: readonly ToolId[];
  /** Abbreviations and other names. */
  keywords: readonly string[];
}

export const GLOSSARY: readonly GlossaryTerm[] = GLOSSARY_ENTRIES.map(
  ([term, definition, relatedToolIds, keywords]) => ({
    id: term,
    term,
    definition,
    relatedToolIds,
    keywords,
  }),
);

export const glossarySearch = searchOver(GLOSSARY, ({ term, keywords, definition }) => ({
  name: term,
  keywords,
  details: [],
  mentions: [definition],
}));
