import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { LONGEST_QUERY } from '@/lookup/search';
import { GAP, RADIUS, TARGET } from '@/theme/metrics';
import { themedStyles, usePalette } from '@/theme/theme';
import { inputType, maxScaleOf } from '@/theme/typography';
import { RoundButton } from '../ActionButton';
import { Icon } from '../Icon';

interface Props {
  label: string;
  query: string;
  onChange: (query: string) => void;
  onFocus: () => void;
}

export function SearchBox({ label, query, onChange, onFocus }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name="magnify" />
      <TextInput
        testID="search"
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().inkHint}
        value={query}
        onChangeText={onChange}
        onFocus={onFocus}
        maxLength={LONGEST_QUERY}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={maxScaleOf('body')}
        style={styles.input}
      />
      {query !== '' && (
        <RoundButton label="Clear search" icon="close" surface="bare" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GAP.gutter,
    paddingRight: GAP.hair,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.panel,
  },
  input: {
    ...inputType('body'),
    flex: 1,
    minWidth: 0,
    minHeight: TARGET.main,
    paddingHorizontal: GAP.snug,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
