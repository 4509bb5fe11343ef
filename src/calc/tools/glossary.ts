import { defineTool } from '../declare/defineTool';

export const glossary = defineTool({
  id: 'glossary',
  group: 'reference',
  name: 'Glossary',
  icon: 'book-open-variant',
  keywords: ['terms', 'definitions', 'dictionary', 'abbreviations', 'acronyms', 'meaning'],
  inputs: [],
  outputs: [],
  methods: () => [],
  compute: (_, { refuse }) => {
    refuse('The glossary has nothing to work out.');
    return {};
  },
});
