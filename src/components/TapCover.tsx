import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { guardTaps, useTapsGuarded } from '@/lib/tapGuard';

let isFirstScreen = true;

/**
 * Lies over a screen or a sheet, and takes every tap while taps are guarded. Any screen or sheet that comes or goes
 * guards them, but for the first screen, which no tap brought.
 */
export function TapCover(): ReactElement | null {
  useLayoutEffect(() => {
    if (!isFirstScreen) guardTaps();
    isFirstScreen = false;
    return guardTaps;
  }, []);
  return useTapsGuarded() ? (
    <View testID="tap-cover" collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
