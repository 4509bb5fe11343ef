import { useContext, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { RoundButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { SearchBox } from '@/components/inputs/SearchBox';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Page } from '@/components/Page';
import { PageBody } from '@/components/PageBody';
import { SectionHeading } from '@/components/SectionHeading';
import { TermSheet } from '@/components/TermSheet';
import { Tile } from '@/components/Tile';
import { ToolTile } from '@/components/ToolTile';
import { GROUP_NAMES, TOOLS } from '@/calc/tools';
import type { GlossaryTerm } from '@/lookup/glossary';
import { termNamedBy } from '@/lookup/namedTerm';
import { toolSearch } from '@/lookup/toolSearch';
import { goTo, goToTool } from '@/lib/navigation';
import { changeSettings } from '@/state/settings';
import { GAP } from '@/theme/metrics';
import { ThemeContext } from '@/theme/theme';

function HomeHeader(): ReactElement {
  const other = useContext(ThemeContext) === 'dark' ? 'light' : 'dark';
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <AppText role="heading" type="display">
          Calculators
        </AppText>
        <AppText type="label" tone="inkQuiet">
          Field estimates only
        </AppText>
      </View>
      <View style={styles.buttons}>
        <RoundButton
          label={`Switch to ${other} theme`}
          icon={other === 'dark' ? 'weather-night' : 'white-balance-sunny'}
          onPress={() => changeSettings({ theme: other })}
        />
        <RoundButton label="Settings" icon="cog-outline" onPress={() => goTo('/settings')} />
      </View>
    </View>
  );
}

function NamedTerm({ term }: { term: GlossaryTerm }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tile
        testID="named-term"
        title={term.term}
        subtitle="What it means"
        icon={TOOLS.glossary.icon}
        tint={TOOLS.glossary.group}
        onPress={() => setOpen(true)}
      />
      {isOpen && <TermSheet term={term} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Enough for the largest group. Weaker matches are rarely wanted, and each costs time at every key. */
const MOST_MATCHES = 5;

function ToolFinder({ onSearch }: { onSearch: () => void }): ReactElement {
  const [query, setQuery] = useState('');
  const isGrouped = query.trim() === '';
  const tools = toolSearch.find(query).slice(0, isGrouped ? undefined : MOST_MATCHES);
  const term = termNamedBy(query);
  const search = (text: string): void => {
    onSearch();
    setQuery(text);
  };

  // One flat list, so that a tile keeps its place in the tree as the groups give way to ranked matches.
  const rows = tools.flatMap((tool, index) => [
    isGrouped && tool.group !== tools[index - 1]?.group && (
      <SectionHeading key={`group-${tool.group}`}>{GROUP_NAMES[tool.group]}</SectionHeading>
    ),
    <ToolTile key={tool.id} testID={`tile-${tool.id}`} tool={tool} onOpen={goToTool} />,
  ]);

  return (
    <>
      <SearchBox label="Search tools" query={query} onChange={search} onFocus={toolSearch.prepare} />
      {rows}
      {term && <NamedTerm term={term} />}
      {tools.length === 0 && !term && (
        <AppText tone="inkQuiet">No tool matches. Try another word, such as hydrate, purge or pipe.</AppText>
      )}
    </>
  );
}

export function HomePage(): ReactElement {
  const body = useRef<ScrollView>(null);
  return (
    <Page>
      <PageBody ref={body}>
        <HomeHeader />
        <ToolFinder onSearch={() => body.current?.scrollTo({ y: 0, animated: false })} />
        <OfflineNotice />
      </PageBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: GAP.tight,
    paddingTop: GAP.gutter,
    paddingBottom: GAP.hair,
  },
  words: { flexGrow: 1, flexShrink: 1, paddingLeft: GAP.hair },
  buttons: { flexDirection: 'row', gap: GAP.tight },
});
