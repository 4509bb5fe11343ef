import { create } from 'zustand';
import type { OfflineCopy } from './offlineCopy';

/** A weak signal comes back with no event. The wait doubles, since a faulty server fails every time. */
const FIRST_RETRY_MS = 10_000;
const LAST_RETRY_MS = 300_000;

export const useOfflineCopy = create<OfflineCopy | null>(() => null);

/** A failure stands while the app tries again, so that the notice does not flicker. */
function report(copy: OfflineCopy): void {
  useOfflineCopy.setState((last) => (copy === 'saving' && last === 'failed' ? last : copy));
}

/** Asks the worker, which answers by message. With no worker yet, it installs one. */
async function check(script: string): Promise<void> {
  const { active } = (await navigator.serviceWorker.getRegistration()) ?? {};
  if (active) return active.postMessage('check');

  report('saving');
  const registration = await navigator.serviceWorker.register(script);
  const worker = registration.installing ?? registration.waiting ?? registration.active;
  const follow = (): void => {
    if (worker?.state === 'activated') worker.postMessage('check');
    else if (!worker || (worker.state === 'redundant' && !registration.active)) report('failed');
  };
  worker?.addEventListener('statechange', follow);
  follow();
}

/** Guards the copy and the stored inputs when the device fills up. Firefox alone would ask the user. */
function askToPersist(): void {
  if (!navigator.userAgent.includes('Firefox')) navigator.storage?.persist?.().catch(() => undefined);
}

function keep(script: string): void {
  const attempt = (): void => void check(script).catch(() => report('failed'));
  const retryAfter = (wait: number): void => {
    setTimeout(() => {
      if (useOfflineCopy.getState() !== 'ready') attempt();
      retryAfter(Math.min(2 * wait, LAST_RETRY_MS));
    }, wait);
  };

  useOfflineCopy.subscribe((copy) => copy === 'ready' && askToPersist());
  navigator.serviceWorker.onmessage = ({ data }: MessageEvent<OfflineCopy>) => report(data);
  navigator.serviceWorker.addEventListener('controllerchange', attempt);
  addEventListener('online', attempt);
  document.addEventListener('visibilitychange', () => document.hidden || attempt());
  attempt();
  retryAfter(FIRST_RETRY_MS);
}

/** Only a page written by `npm run export:web` names a worker, so the dev server never gets one. */
export function keepOfflineCopy(): void {
  const script = document.querySelector<HTMLMetaElement>('meta[name="offline-worker"]')?.content;
  if (!isSecureContext) report('insecure');
  else if (!script) report('notOffered');
  else if (!navigator.serviceWorker) report('refused');
  else keep(script);
}
