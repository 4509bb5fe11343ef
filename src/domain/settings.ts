import { offering } from './measures';
import type { InputDef } from './toolDef';
import { unitContext } from './units';

export const THEME_CHOICES = ['dark', 'light', 'system'] as const;
export const UNIT_SYSTEMS = ['field', 'si'] as const;
export const STD_CONDITIONS = ['us', 'si'] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** The settings that change a result. */
export interface CalcSettings {
  unitSystem: UnitSystem;
  stdCondition: (typeof STD_CONDITIONS)[number];
  atmPressureKpa: number;
}

export interface Settings extends CalcSettings {
  theme: (typeof THEME_CHOICES)[number];
  disclaimerVersion: number;
  disclaimerAcceptedAt: string | null;
}

export const INITIAL_SETTINGS: Settings = {
  theme: 'system',
  unitSystem: 'field',
  stdCondition: 'us',
  atmPressureKpa: 101.325,
  disclaimerVersion: 0,
  disclaimerAcceptedAt: null,
};

export const ATMOSPHERE_KPA = { min: 50, max: 110 } as const;

/** Rounded to drop floating-point noise, which could put a value on a limit just outside it. */
export function atmosphereInKpa(psia: number): number {
  return Number((psia / unitContext(1).atmosphere).toPrecision(10));
}

export const ATMOSPHERE_INPUT: InputDef = {
  ...offering('pressure', ['psia', 'kPaa'], 'kPaa'),
  commaIsDecimalIn: ['psia', 'kPaa'],
  key: 'atmosphere',
  label: 'Local atmospheric pressure',
  called: 'atmosphere',
  min: unitContext(ATMOSPHERE_KPA.min).atmosphere,
  max: unitContext(ATMOSPHERE_KPA.max).atmosphere,
  required: true,
  hint: 'Station pressure at your site, not the sea-level figure in a weather report.',
};
