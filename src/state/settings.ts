import { create } from 'zustand';
import { DISCLAIMER_VERSION } from '@/domain/disclaimer';
import { INITIAL_SETTINGS, type Settings, type UnitSystem } from '@/domain/settings';
import { followSettings, readSettings, writeSettings } from '@/storage/settingsRow';
import { showToast } from './toast';

interface SettingsState {
  settings: Settings;
  loaded: boolean;
  /** While the stored row cannot be read, the changes that wait for it. */
  waiting?: Partial<Settings>;
}

export const useSettingsStore = create<SettingsState>(() => ({
  settings: INITIAL_SETTINGS,
  loaded: false,
  waiting: undefined,
}));

export function useSettings(): Settings {
  return useSettingsStore(({ settings }) => settings);
}

export function currentSettings(): Settings {
  return useSettingsStore.getState().settings;
}

export async function loadSettings(): Promise<void> {
  const stored = await readSettings();
  const { waiting = {} } = useSettingsStore.getState();
  const hasChanges = Object.keys(waiting).length > 0;
  if (stored === 'unread') {
    if (hasChanges) showToast({ text: 'Not saved: the stored settings could not be read.' });
    return useSettingsStore.setState({ waiting, loaded: true });
  }
  const settings = { ...stored, ...waiting };
  useSettingsStore.setState({ settings, waiting: undefined, loaded: true });
  if (hasChanges) writeSettings(settings);
}

followSettings(() => void loadSettings());

export function changeSettings(changes: Partial<Settings>): void {
  const { waiting } = useSettingsStore.getState();
  const settings = { ...currentSettings(), ...changes };
  useSettingsStore.setState({ settings, waiting: waiting && { ...waiting, ...changes } });
  if (waiting) void loadSettings();
  else writeSettings(settings);
}

export function chooseUnitSystem(unitSystem: UnitSystem): void {
  if (unitSystem === currentSettings().unitSystem) return;
  changeSettings({ unitSystem, stdCondition: unitSystem === 'si' ? 'si' : 'us' });
}

export function acceptDisclaimer(): void {
  changeSettings({ disclaimerVersion: DISCLAIMER_VERSION, disclaimerAcceptedAt: new Date().toISOString() });
}
