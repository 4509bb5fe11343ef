import { Activity, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** After the first screen is painted, and sooner than anyone can read it and tap. */
const PAUSE_MS = 300;

const OFF_THE_PAGE = document.createElement('div');

function LateStandIns(): ReactElement {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would slow the start, or split the bundle.
  const { StandIns }: typeof import('./calculator/StandIns') = require('./calculator/StandIns');
  return <StandIns />;
}

/**
 * A browser compiles code as it first runs it, which makes the first tool slow to open. So calculators are drawn off
 * the page while the app is idle. They are hidden, so none of their effects run.
 */
export function Rehearsal(): ReactNode {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), PAUSE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isDue &&
    createPortal(
      <Activity mode="hidden">
        <LateStandIns />
      </Activity>,
      OFF_THE_PAGE,
    )
  );
}
