import { Activity, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { TOOLS } from '@/calc/tools';

/** After the first screen is painted, and sooner than anyone can read it and tap. */
const PAUSE_MS = 300;

const OFF_THE_PAGE = document.createElement('div');
/** Together they use nearly every part of the screen. Under another id, they have no stored inputs. */
const STAND_INS = [TOOLS.letdown, TOOLS.methanol].map((tool) => ({ ...tool, id: 'rehearsal' }));

function DefaultCalculators(): ReactElement[] {
  /* eslint-disable @typescript-eslint/no-require-imports -- An import would slow the start, or split the bundle. */
  require('./ToolPage');
  const { ToolContext }: typeof import('@/state/openTool') = require('@/state/openTool');
  const { Calculator }: typeof import('./calculator/Calculator') = require('./calculator/Calculator');
  /* eslint-enable @typescript-eslint/no-require-imports */
  return STAND_INS.map((tool) => (
    <ToolContext key={tool.name} value={tool}>
      <Calculator />
    </ToolContext>
  ));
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
        <DefaultCalculators />
      </Activity>,
      OFF_THE_PAGE,
    )
  );
}
