import { Appearance } from 'react-native';
import type { Settings } from '@/domain/settings';

/** Themes what the system draws for the app, such as a search's keyboard. `useColorScheme` then reports the choice too. */
export function setSystemTheme(choice: Settings['theme']): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
