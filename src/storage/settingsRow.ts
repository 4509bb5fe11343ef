import { enums, integer, is, nullable, number, pattern, size, string, type, type Struct } from 'superstruct';
import {
  ATMOSPHERE_KPA,
  INITIAL_SETTINGS,
  STD_CONDITIONS,
  THEME_CHOICES,
  UNIT_SYSTEMS,
  type Settings,
} from '@/domain/settings';
import { followRow } from './otherWindows';
import { readRow, writeRow } from './rows';

const KEY = 'settings';

/** Any doubt about the acceptance spoils the whole row, so the disclaimer returns. */
const SHAPE = type({
  disclaimerVersion: integer(),
  disclaimerAcceptedAt: nullable(pattern(string(), /^\d{4}-\d\d-\d\dT\d\d:\d\d/)),
});

export async function readSettings(): Promise<Settings | 'unread'> {
  const row = await readRow(KEY, SHAPE);
  if (!row) return INITIAL_SETTINGS;
  if (row === 'unread') return row;

  /** An unknown preference costs only itself. */
  const preference = <Key extends keyof Settings, Schema>(
    key: Key,
    shape: Struct<Settings[Key], Schema>,
  ): Settings[Key] => {
    const value = (row as Record<string, unknown>)[key];
    return is(value, shape) ? value : INITIAL_SETTINGS[key];
  };
  return {
    theme: preference('theme', enums(THEME_CHOICES)),
    unitSystem: preference('unitSystem', enums(UNIT_SYSTEMS)),
    stdCondition: preference('stdCondition', enums(STD_CONDITIONS)),
    atmPressureKpa: preference('atmPressureKpa', size(number(), ATMOSPHERE_KPA.min, ATMOSPHERE_KPA.max)),
    disclaimerVersion: row.disclaimerVersion,
    disclaimerAcceptedAt: row.disclaimerAcceptedAt,
  };
}

export function followSettings(onChange: () => void): void {
  followRow(KEY, onChange);
}

export function writeSettings(settings: Settings): void {
  writeRow(KEY, settings);
}
