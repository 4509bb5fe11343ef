import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';

/** One family for each weight, since Android ignores `fontWeight` on a bundled font. */
export const FONT_FILES = {
  'Onest-Regular': Onest_400Regular,
  'Onest-Medium': Onest_500Medium,
  'Onest-SemiBold': Onest_600SemiBold,
  'Onest-Bold': Onest_700Bold,
};
