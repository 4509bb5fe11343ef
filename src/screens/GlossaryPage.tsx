import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { AppText } from '@/components/AppText';
import { SearchBox } from '@/components/inputs/SearchBox';
import { Page } from '@/components/Page';
import { PageBody } from '@/components/PageBody';
import { TermSheet } from '@/components/TermSheet';
import { Tile } from '@/components/Tile';
import { glossarySearch, type GlossaryTerm } from '@/lookup/glossary';
import type { ToolDef } from '@/domain/toolDef';
import { COLUMN, GAP, TARGET } from '@/theme/metrics';

type OnOpen = (term: GlossaryTerm) => void;

function TermTile({ term, onOpen }: { term: GlossaryTerm; onOpen: OnOpen }): ReactElement {
  return <Tile title={term.term} onPress={() => onOpen(term)} />;
}

/** Draws one screenful of terms, and keeps two more ahead once scrolled. A FlatList costs several times as much. */
function TermFinder({ onOpen }: { onOpen: OnOpen }): ReactElement {
  const [query, setQuery] = useState('');
  const [screens, setScreens] = useState(1);
  const body = useRef<ScrollView>(null);
  const { height } = useWindowDimensions();
  const terms = glossarySearch
    .find(query)
    .slice(0, Math.ceil((screens * height) / (TARGET.main + GAP.tight)));

  const search = (text: string): void => {
    body.current?.scrollTo({ y: 0, animated: false });
    setScreens(1);
    setQuery(text);
  };
  const drawAhead = (offset: number): void => {
    if (offset > 0) setScreens((drawn) => Math.max(drawn, Math.ceil(offset / height) + 2));
  };

  return (
    <>
      <View style={styles.search}>
        <SearchBox label="Search terms" query={query} onChange={search} onFocus={glossarySearch.prepare} />
      </View>
      <PageBody
        ref={body}
        testID="terms"
        onScroll={({ nativeEvent }) => drawAhead(nativeEvent.contentOffset.y)}
      >
        {/* Keyed by place, since rewording a row is cheaper than making one. */}
        {terms.map((term, row) => (
          <TermTile key={row} term={term} onOpen={onOpen} />
        ))}
        {terms.length === 0 && (
          <AppText tone="inkQuiet">No term matches. Try another word, or its abbreviation.</AppText>
        )}
      </PageBody>
    </>
  );
}

export function GlossaryPage({ tool }: { tool: ToolDef }): ReactElement {
  const [shown, setShown] = useState<GlossaryTerm | null>(null);
  return (
    <Page title={tool.name} group={tool.group}>
      <TermFinder onOpen={setShown} />
      {shown && <TermSheet term={shown} onClose={() => setShown(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { ...COLUMN, paddingHorizontal: GAP.gutter, paddingBottom: GAP.tight },
});
