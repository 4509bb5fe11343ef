/** What the tools that watch for hydrates and ice share. */
import { FREEZING } from '@/domain/constants';
import type { PlantLimit } from '@/domain/plantLimit';

/** A temperature is close to a limit within 5 °F of its estimate, or 2 °F of its likely range. */
export const CLOSE = { ofEstimate: 5, ofRange: 2 };

export const closeTo = (what: string): PlantLimit['near'] => ({ heading: `Close to ${what}`, ...CLOSE });

type Wording = Pick<PlantLimit, 'id' | 'hazard' | 'flagsWhen' | 'heading' | 'consequence' | 'near'>;

/** `part` is what can plug. */
export const hydratesIn = (part: string): Wording => ({
  id: 'hydrateTemp',
  hazard: 'plug',
  flagsWhen: 'below',
  heading: 'Hydrates can form',
  consequence: (degF, formsAt) =>
    `With free water, ${part} can plug.${degF < FREEZING && formsAt >= FREEZING ? ' Water freezes to ice too.' : ''}`,
  near: closeTo('hydrate temperature'),
});

export const iceIn = (
  part: string,
): Wording & { against: { label: string; lead: string; value: number } } => ({
  id: 'freezing',
  hazard: 'plug',
  against: { value: FREEZING, label: 'freezing', lead: 'freezing at' },
  flagsWhen: 'below',
  heading: 'Water can freeze',
  consequence: `With free water, ice can plug ${part}.`,
  near: closeTo('freezing'),
});

export const THE_ESTIMATE = { key: 'hydrateEstimate', label: 'the estimate', lead: 'the estimated' } as const;

/** °F: a typed hydrate temperature further than this below the estimate may be left from another case. */
const STALE_GAP = 5;

export function isStale({
  hydrateTemp,
  hydrateEstimate,
}: Record<'hydrateTemp' | 'hydrateEstimate', number | null>): boolean {
  return hydrateTemp !== null && Number(hydrateEstimate) - hydrateTemp > STALE_GAP;
}

export const STALE_HYDRATE_TEMP = {
  id: 'staleHydrateTemp',
  against: THE_ESTIMATE,
  flagsWhen: 'below',
  heading: 'Hydrates can form in wet gas',
  consequence: 'Your hydrate temperature is right only for dry or inhibited gas; otherwise empty it.',
  near: closeTo('hydrates in wet gas'),
  input: 'hydrateTemp',
} as const;
