import isEqual from 'fast-deep-equal';

/** An open sheet or keypad has a history entry of its own, at its screen's address. The router never hears of it. */
let entry: { screenState: unknown; isLeaving: boolean } | undefined;
let closeOpen: (() => void) | undefined;
const navigations: (() => void)[] = [];

/** Takes one step towards what is wanted. Going back is slow, and nothing else may touch the history meanwhile. */
function settle(): void {
  if (entry) {
    if (closeOpen || entry.isLeaving) return;
    entry.isLeaving = true;
    history.back();
  } else if (closeOpen) {
    entry = { screenState: history.state, isLeaving: false };
    history.pushState({ ...history.state, isOverlay: true }, '');
  } else {
    for (const navigate of navigations.splice(0)) navigate();
  }
}

function onHistoryMove(event: PopStateEvent): void {
  if (event.state?.isOverlay) {
    // Forward has reached the entry of something that has closed.
    event.stopImmediatePropagation();
    history.back();
  } else if (entry) {
    if (isEqual(event.state, entry.screenState)) event.stopImmediatePropagation();
    if (!entry.isLeaving) {
      closeOpen?.();
      closeOpen = undefined;
    }
    entry = undefined;
    settle();
  }
}

addEventListener('popstate', onHistoryMove, { capture: true });

export function closeOnBack(close: () => void): () => void {
  closeOpen = close;
  settle();
  return () => {
    if (closeOpen === close) closeOpen = undefined;
    settle();
  };
}

/** The extra entry goes first, or it would lie between the two screens and swallow a Back. */
export function afterClosing(navigate: () => void): void {
  closeOpen = undefined;
  navigations.push(navigate);
  settle();
}
