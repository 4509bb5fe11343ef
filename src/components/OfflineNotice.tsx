import { useEffect, useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOfflineCopy, type OfflineCopy } from '@/lib/offlineCopy';
import { GAP } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { AppText } from './AppText';
import { Panel } from './Panel';
import { FlagBanner } from './result/FlagBanner';

const NOT_READY = 'Not ready offline';

/** With a good signal the download is over by then, and Home's notice would only flash. */
const QUICK_DOWNLOAD_MS = 1500;

const REASONS: Record<Exclude<OfflineCopy, 'ready'>, string> = {
  saving: 'The app is still downloading. Keep it open, with a signal.',
  failed: 'The download failed. The app tries again when it has a signal.',
  insecure: 'This address uses plain HTTP, and a browser keeps a copy only over HTTPS.',
  refused: 'This browser keeps no copy. Try another, or a window that is not private.',
  notOffered: 'This server offers no copy to keep.',
};

/** Says, in a browser, whether the app will start with no signal. */
export function OfflineStatus(): ReactElement | null {
  const copy = useOfflineCopy();
  if (!copy) return null;
  if (copy !== 'ready')
    return <FlagBanner testID="offline-status" heading={NOT_READY} text={REASONS[copy]} />;
  return (
    <Panel testID="offline-status">
      <AppText type="row">Ready offline</AppText>
      <AppText type="label" tone="inkQuiet">
        This browser holds the whole app, so it starts with no signal.
      </AppText>
    </Panel>
  );
}

/**
 * Goes last in a page's body, and floats at the foot of the screen until the app is ready offline. It keeps its room
 * at the end of the list afterwards, so that nothing moves even when the list is scrolled to its end.
 */
export function OfflineNotice(): ReactElement | null {
  const copy = useOfflineCopy();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [room, setRoom] = useState(0);
  const [isEarly, setIsEarly] = useState(true);
  useEffect(() => {
    if (copy !== 'saving') return;
    const timer = setTimeout(() => setIsEarly(false), QUICK_DOWNLOAD_MS);
    return () => clearTimeout(timer);
  }, [copy]);
  if (!copy || copy === 'ready' || (copy === 'saving' && isEarly))
    return room > 0 ? <View style={{ height: room }} /> : null;
  return (
    <View
      style={[styles.floating, { minHeight: room, paddingBottom: bottom + GAP.tight }]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
    >
      <FlagBanner compact testID="offline-notice" heading={NOT_READY} text={REASONS[copy]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  floating: {
    // Only a browser shows the notice, and React Native's types lack this position.
    position: 'sticky' as ViewStyle['position'],
    bottom: 0,
    justifyContent: 'flex-end',
    marginTop: 'auto',
    marginHorizontal: -GAP.gutter,
    paddingTop: GAP.hair,
    paddingHorizontal: GAP.gutter,
    backgroundColor: palette.canvas,
  },
}));
