import { AccessibilityInfo } from 'react-native';

/** Says something to a screen reader. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
