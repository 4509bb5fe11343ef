import type { Settings } from '@/domain/settings';

/** React Native Web has no `Appearance.setColorScheme`. This themes what the browser draws, such as scroll bars. */
export function setSystemTheme(choice: Settings['theme']): void {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
}
