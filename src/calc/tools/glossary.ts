import type { ToolDef } from '@/domain/toolDef';

export const glossary: ToolDef = {
  id: 'glossary',
  group: 'reference',
  name: 'Glossary',
  icon: 'book-open-variant',
  keywords: ['terms', 'definitions', 'dictionary', 'abbreviations', 'acronyms', 'meaning'],
  methodId: null,
  inputs: [],
  outputs: [],
};
