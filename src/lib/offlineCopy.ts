/** Whether a browser holds the whole app, and if not, why. */
export type OfflineCopy = 'ready' | 'saving' | 'failed' | 'insecure' | 'refused' | 'notOffered';

/** An installed phone app is its own copy. */
export function keepOfflineCopy(): void {}

/** Null where there is nothing to say: on a phone, and in a browser until it has answered. */
export function useOfflineCopy(): OfflineCopy | null {
  return null;
}
