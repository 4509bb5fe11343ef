import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { keepOfflineCopy } from '@/lib/offlineCopy';
import { saveInputsNow } from '@/state/inputs';
import { loadSettings, useSettingsStore } from '@/state/settings';
import { useFontsReady } from '@/theme/fonts';
import { PALETTES } from '@/theme/palettes';
import { setSystemTheme } from '@/theme/systemTheme';
import { ThemeContext } from '@/theme/theme';
import { BrokenPage } from './BrokenPage';
import { DisclaimerGate, type GatedScreen } from './DisclaimerGate';

void SplashScreen.preventAutoHideAsync();

function gateScreen({ route, children }: GatedScreen): ReactElement {
  return <DisclaimerGate route={route}>{children}</DisclaimerGate>;
}

/** Holds the splash until the settings and fonts are read, then shows the themed stack. */
export function AppShell(): ReactElement | null {
  const hasFonts = useFontsReady();
  const isReady = useSettingsStore(({ loaded }) => loaded) && hasFonts;
  const preferred = useSettingsStore(({ settings }) => settings.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = preferred === 'system' ? systemTheme : preferred;
  const backgroundColor = PALETTES[theme].canvas;

  useEffect(() => {
    void loadSettings();
    // Android pauses timers in the background, so a pending write cannot wait for its own.
    const listener = AppState.addEventListener('change', (state) => state !== 'active' && saveInputsNow());
    return () => listener.remove();
  }, []);

  useEffect(() => setSystemTheme(preferred), [preferred]);

  useEffect(() => {
    if (!isReady) return;
    void setBackgroundColorAsync(backgroundColor);
    SplashScreen.hide();
  }, [isReady, backgroundColor]);

  useEffect(() => {
    if (isReady) keepOfflineCopy();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}
        screenLayout={gateScreen}
        unstable_screenErrorBoundary={BrokenPage}
      />
    </ThemeContext>
  );
}
