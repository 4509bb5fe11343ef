import isEqual from 'fast-deep-equal';

/** An open sheet has a history entry of its own, at its screen's address. The router never hears of it. */
let entry: { screenState: unknown; isLeaving: boolean } | undefined;
let closeSheet: (() => void) | undefined;
const navigations: (() => void)[] = [];

/** Takes one step towards what is wanted. Going back is slow, and nothing else may touch the history meanwhile. */
function settle(): void {
  if (entry) {
    if (closeSheet || entry.isLeaving) return;
    entry.isLeaving = true;
    history.back();
  } else if (closeSheet) {
    entry = { screenState: history.state, isLeaving: false };
    history.pushState({ ...history.state, isSheet: true }, '');
  } else {
    for (const navigate of navigations.splice(0)) navigate();
  }
}

function onHistoryMove(event: PopStateEvent): void {
  if (event.state?.isSheet) {
    // Forward has reached the entry of a sheet that is gone.
    event.stopImmediatePropagation();
    history.back();
  } else if (entry) {
    if (isEqual(event.state, entry.screenState)) event.stopImmediatePropagation();
    if (!entry.isLeaving) {
      closeSheet?.();
      closeSheet = undefined;
    }
    entry = undefined;
    settle();
  }
}

addEventListener('popstate', onHistoryMove, { capture: true });

export function closeOnBack(close: () => void): () => void {
  closeSheet = close;
  settle();
  return () => {
    if (closeSheet === close) closeSheet = undefined;
    settle();
  };
}

/** The sheet's entry goes first, or it would lie between the two screens and swallow a Back. */
export function afterSheet(navigate: () => void): void {
  closeSheet = undefined;
  navigations.push(navigate);
  settle();
}
