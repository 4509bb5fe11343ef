import { useFonts } from 'expo-font';

/**
 * One family for each weight, since Android ignores `fontWeight` on a bundled font. Android names an embedded font
 * by its file and iOS by its PostScript name, so each file has that name.
 */
const FONT_FILES = {
  'Onest-Regular': require('../../assets/fonts/Onest-Regular.ttf'),
  'Onest-Medium': require('../../assets/fonts/Onest-Medium.ttf'),
  'Onest-SemiBold': require('../../assets/fonts/Onest-SemiBold.ttf'),
  'Onest-Bold': require('../../assets/fonts/Onest-Bold.ttf'),
  MaterialDesignIcons: require('../../assets/fonts/MaterialDesignIcons.ttf'),
};

export type FontName = keyof typeof FONT_FILES;

/** True at once in a build, which embeds the fonts. Expo Go has to load them. */
export function useFontsReady(): boolean {
  const [hasFonts, error] = useFonts(FONT_FILES);
  return hasFonts || error !== null;
}
