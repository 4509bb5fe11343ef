import { ICON_GLYPHS } from '@/domain/icons';

interface FontSource {
  /** The font's PostScript name. */
  family: string;
  path: string;
  characters: string;
}

const between = (first: number, last: number): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, at) => first + at));

/** Latin-1, general punctuation, fractions, arrows and mathematical operators. Anything else is drawn in the system's font. */
const TEXT = between(0x20, 0xff) + between(0x2000, 0x206f) + between(0x2150, 0x22ff);

export const FONT_SOURCES: readonly FontSource[] = [
  ...['400Regular', '500Medium', '600SemiBold', '700Bold'].map((weight) => ({
    family: `Onest-${weight.slice(3)}`,
    path: require.resolve(`@expo-google-fonts/onest/${weight}/Onest_${weight}.ttf`),
    characters: TEXT,
  })),
  {
    family: 'MaterialDesignIcons',
    path: require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf'),
    characters: String.fromCodePoint(...Object.values(ICON_GLYPHS)),
  },
];
