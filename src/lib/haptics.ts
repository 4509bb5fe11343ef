import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** Android's view haptics are the only kind that need no permission. A device with none is not an error. */
function feel(android: Haptics.AndroidHaptics, elsewhere: () => Promise<void>): void {
  (Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(android) : elsewhere()).catch(
    () => undefined,
  );
}

export function feelUnitChange(): void {
  feel(Haptics.AndroidHaptics.Clock_Tick, Haptics.selectionAsync);
}

export function feelCopied(): void {
  feel(Haptics.AndroidHaptics.Virtual_Key, () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  );
}

export function feelKey(): void {
  feel(Haptics.AndroidHaptics.Virtual_Key, () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
}
