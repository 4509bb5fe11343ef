import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { guardTaps, useGuardedSpot } from '@/lib/tapGuard';
import { KEEPS_FOCUS } from '@/lib/textInput';

/** How far a glove may wander between the two halves of a double tap. */
const REACH = 40;

/** Takes the taps on a guarded spot. A screen or sheet may be slow to come or go, so that starts the guard again. */
export function TapCover(): ReactElement | null {
  useLayoutEffect(() => {
    guardTaps();
    return guardTaps;
  }, []);
  const spot = useGuardedSpot();
  return (
    spot && (
      <View style={styles.window}>
        <View
          testID="tap-cover"
          collapsable={false}
          style={[styles.cover, { left: spot.x, top: spot.y }]}
          {...KEEPS_FOCUS}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  window: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    zIndex: 2,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  cover: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, margin: -REACH },
});
