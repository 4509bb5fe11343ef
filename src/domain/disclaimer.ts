import type { Settings } from './settings';
import type { IconName } from './icons';

/** Raise this when the meaning of the text below changes: every user is then asked again. */
export const DISCLAIMER_VERSION = 1;

export const DISCLAIMER_TITLE = 'This is a field estimation tool';

export const DISCLAIMER_POINTS: readonly { icon: IconName; heading: string; text: string }[] = [
  {
    icon: 'math-compass',
    heading: 'Not design software',
    text: 'It gives no certified or stamped result.',
  },
  {
    icon: 'shield-alert-outline',
    heading: 'Never the only basis',
    text: 'It must never be the only basis for a safety-critical decision.',
  },
  {
    icon: 'clipboard-check-outline',
    heading: 'Check every number',
    text: 'Check it against your facility’s approved methods.',
  },
];

export const ESTIMATE_ONLY = 'Estimate only';
export const ESTIMATE_ADVICE = 'Check against your facility’s approved methods.';

export function hasAccepted(settings: Settings): boolean {
  return settings.disclaimerVersion === DISCLAIMER_VERSION && settings.disclaimerAcceptedAt !== null;
}
