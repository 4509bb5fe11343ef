import * as v from 'valibot';
import {
  ATMOSPHERE_KPA,
  INITIAL_SETTINGS,
  STD_CONDITIONS,
  THEME_CHOICES,
  UNIT_SYSTEMS,
  type Settings,
} from '@/domain/settings';
import { readRow, writeRow } from './rows';

const KEY = 'settings';

/** An unknown preference costs only itself. Any doubt about the acceptance spoils the row, so the disclaimer returns. */
const SHAPE = v.object({
  theme: v.fallback(v.picklist(THEME_CHOICES), INITIAL_SETTINGS.theme),
  unitSystem: v.fallback(v.picklist(UNIT_SYSTEMS), INITIAL_SETTINGS.unitSystem),
  stdCondition: v.fallback(v.picklist(STD_CONDITIONS), INITIAL_SETTINGS.stdCondition),
  atmPressureKpa: v.fallback(
    v.pipe(v.number(), v.minValue(ATMOSPHERE_KPA.min), v.maxValue(ATMOSPHERE_KPA.max)),
    INITIAL_SETTINGS.atmPressureKpa,
  ),
  disclaimerVersion: v.pipe(v.number(), v.integer()),
  disclaimerAcceptedAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
});

export async function readSettings(): Promise<Settings> {
  return (await readRow(KEY, SHAPE)) ?? INITIAL_SETTINGS;
}

export function writeSettings(settings: Settings): void {
  writeRow(KEY, settings);
}
