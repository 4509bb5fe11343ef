import { DISCLAIMER_VERSION } from '@/domain/disclaimer';
import { INITIAL_SETTINGS, type Settings } from '@/domain/settings';

export type Wanted = string | RegExp;

/** An operator waits this long to tap the same thing again, or the app or a browser would see a double tap. */
export const RETAP_MS = 450;

/** Any number of taps on these count, however fast. */
export const EVERY_TAP_COUNTS = /^key-(\d|point|back|clear)$/;

/** What a user can do and see. Each journey is written once against this, and run in Jest and in Chromium. */
export interface Operator {
  /** Starts the app afresh with these stored rows. By default the disclaimer has been accepted. */
  launch(path: string, rows?: Record<string, string>): Promise<void>;
  /** Quits fully and starts again, keeping what is stored. */
  relaunch(path: string): Promise<void>;
  goOffline(): Promise<void>;
  /** Presses the control with this exact text or accessible name. */
  tap(name: string): Promise<void>;
  tapId(testID: string): Promise<void>;
  /** Two taps on one spot, as a glove gives. */
  doubleTap(testID: string): Promise<void>;
  /** Replaces the text of an input. */
  fill(testID: string, text: string): Promise<void>;
  /** Types on a hardware keyboard. Tap the field first. */
  keys(text: string): Promise<void>;
  sees(text: Wanted): Promise<void>;
  seesNo(text: Wanted): Promise<void>;
  /** A string must be the element's whole text. */
  reads(testID: string, text: Wanted): Promise<void>;
  lacks(testID: string): Promise<void>;
  holds(testID: string, text: string): Promise<void>;
  /** The tools listed on Home, in order. */
  tiles(): Promise<string[]>;
  /** As `#RRGGBB`. */
  pageColour(): Promise<string>;
  clipboard(): Promise<string>;
  openedLinks(): Promise<string[]>;
  storedRows(): Promise<Record<string, string>>;
}

export type Journeys = Record<string, (app: Operator) => Promise<void>>;

export const FRESH_INSTALL = {};

export function accepted(changes: Partial<Settings> = {}): Record<string, string> {
  const acceptance = {
    disclaimerVersion: DISCLAIMER_VERSION,
    disclaimerAcceptedAt: '2027-01-06T06:00:00.000Z',
  };
  return { settings: JSON.stringify({ ...INITIAL_SETTINGS, ...acceptance, ...changes }) };
}

export function remembering(toolId: string, values: object): Record<string, string> {
  return {
    [`lastInputs:${toolId}`]: JSON.stringify({ toolId, values, updatedAt: '2027-01-06T06:00:00.000Z' }),
  };
}

export async function type(app: Operator, fields: Record<string, string>): Promise<void> {
  for (const [key, text] of Object.entries(fields)) await app.fill(`input-${key}`, text);
}

export async function tapEach(app: Operator, ...names: string[]): Promise<void> {
  for (const name of names) await app.tap(name);
}

// prettier-ignore
export const CALCULATORS = [
  'hydrate', 'methanol', 'glycol', 'letdown', 'expander', 'blowdown', 'purge', 'propane',
  'linefill', 'vessel', 'velocity', 'flare', 'gas',
] as const;

export async function sendTo(app: Operator, toolId: string): Promise<void> {
  await app.tap('Use in…');
  await app.tapId(`send-${toolId}`);
}

export async function holdsEach(app: Operator, fields: Record<string, string>): Promise<void> {
  for (const [key, text] of Object.entries(fields)) await app.holds(`input-${key}`, text);
}

const KEY_IDS: Record<string, string> = { '.': 'point', '-': 'minus' };

/** The test id of a digit, `.`, `-`, or a key's name. */
export const keyId = (key: string): string => `key-${KEY_IDS[key] ?? key}`;

/** Opens a field, and types on the app's keypad. */
export async function keyIn(app: Operator, field: string, text: string): Promise<void> {
  await app.tapId(`input-${field}`);
  for (const key of text) await app.tapId(keyId(key));
}
