import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { ICON_GLYPHS } from './icons';

test('each icon has the code point that the icon font gives it', () => {
  expect(ICON_GLYPHS).toEqual(
    Object.fromEntries(Object.keys(ICON_GLYPHS).map((name) => [name, glyphs[name]])),
  );
});
