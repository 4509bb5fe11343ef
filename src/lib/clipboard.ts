import { setStringAsync } from 'expo-clipboard';

/** Tells whether the text reached the clipboard. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}
