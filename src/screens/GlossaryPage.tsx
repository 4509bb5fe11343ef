import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { SearchBox } from '@/components/inputs/SearchBox';
import { Page, useBodyProps } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { Sheet } from '@/components/Sheet';
import { Tile } from '@/components/Tile';
import { ToolTile } from '@/components/ToolTile';
import { searchGlossary, type GlossaryTerm } from '@/lookup/glossary';
import { TOOLS } from '@/calc/tools';
import type { ToolDef } from '@/domain/toolDef';
import { openTool } from '@/lib/navigation';
import { COLUMN, GAP } from '@/theme/metrics';

const TermTile = memo(function TermTile(props: {
  term: GlossaryTerm;
  onOpen: (term: GlossaryTerm) => void;
}): ReactElement {
  return <Tile title={props.term.term} onPress={() => props.onOpen(props.term)} />;
});

const TermList = memo(function TermList({
  query,
  onOpen,
}: {
  query: string;
  onOpen: (term: GlossaryTerm) => void;
}): ReactElement {
  return (
    <FlatList
      {...useBodyProps()}
      data={searchGlossary(query)}
      renderItem={({ item }) => <TermTile term={item} onOpen={onOpen} />}
      ListEmptyComponent={
        <AppText tone="inkQuiet">No term matches. Try a shorter word, or its abbreviation.</AppText>
      }
    />
  );
});

export function GlossaryPage({ tool }: { tool: ToolDef }): ReactElement {
  const [query, setQuery] = useState('');
  const [shown, setShown] = useState<GlossaryTerm | null>(null);
  const openRelated = (toolId: string): void => {
    setShown(null);
    openTool(toolId);
  };

  return (
    <Page>
      <PageHeader title={tool.name} group={tool.group} />
      <View style={styles.search}>
        <SearchBox label="Search terms" query={query} onChange={setQuery} />
      </View>
      <TermList query={useDeferredValue(query)} onOpen={setShown} />
      {shown && (
        <Sheet title={shown.term} closeLabel="Close" onClose={() => setShown(null)}>
          <AppText>{shown.definition}</AppText>
          {shown.relatedToolIds.map((toolId) => (
            <ToolTile key={toolId} tool={TOOLS[toolId]} onOpen={openRelated} />
          ))}
        </Sheet>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { ...COLUMN, paddingHorizontal: GAP.gutter, paddingBottom: GAP.tight },
});
