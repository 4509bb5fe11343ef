import { create } from 'zustand';
import { DISCLAIMER_VERSION } from '@/domain/disclaimer';
import { INITIAL_SETTINGS, type Settings, type UnitSystem } from '@/domain/settings';
import { followSettings, readSettings, writeSettings } from '@/storage/settingsRow';

interface SettingsState {
  settings: Settings;
  loaded: boolean;
}

export const useSettingsStore = create<SettingsState>(() => ({ settings: INITIAL_SETTINGS, loaded: false }));

export function useSettings(): Settings {
  return useSettingsStore(({ settings }) => settings);
}

export function currentSettings(): Settings {
  return useSettingsStore.getState().settings;
}

export async function loadSettings(): Promise<void> {
  useSettingsStore.setState({ settings: await readSettings(), loaded: true });
}

followSettings(() => void loadSettings());

export function changeSettings(changes: Partial<Settings>): void {
  const settings = { ...currentSettings(), ...changes };
  useSettingsStore.setState({ settings });
  writeSettings(settings);
}

export function chooseUnitSystem(unitSystem: UnitSystem): void {
  if (unitSystem === currentSettings().unitSystem) return;
  changeSettings({ unitSystem, stdCondition: unitSystem === 'si' ? 'si' : 'us' });
}

export function acceptDisclaimer(): void {
  changeSettings({ disclaimerVersion: DISCLAIMER_VERSION, disclaimerAcceptedAt: new Date().toISOString() });
}
