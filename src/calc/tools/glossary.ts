import { defineTool } from '../declare/defineTool';

export const glossary = defineTool({
  id: 'glossary',
  group: 'reference',
  name: 'Glossary',
  icon: 'book-open-variant',
  // prettier-ignore
  keywords: [
    'terms', 'definitions', 'dictionary', 'abbreviations', 'acronyms', 'meaning', 'define', 'terminology',
    'jargon', 'vocabulary', 'stands for', 'explain', 'look up', 'words', 'help', 'lingo',
  ],
  inputs: [],
  outputs: [],
  methods: () => [],
  compute: (_, { refuse }) => {
    refuse('The glossary has nothing to work out.');
    return {};
  },
});
