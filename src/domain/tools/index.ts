import { METHODS } from '../methods';
import { searchOver } from '../search';
import { blowdown } from './blowdown';
import { converter } from './converter';
import { expander } from './expander';
import { flare } from './flare';
import { gas } from './gas';
import { glossary } from './glossary';
import { hydrate } from './hydrate';
import { glycol, methanol } from './inhibitors';
import { letdown } from './letdown';
import { linefill } from './linefill';
import { pipe } from './pipe';
import { propane } from './propane';
import { purge } from './purge';
import type { GroupId, ToolDef, ToolId } from './types';
import { velocity } from './velocity';
import { vessel } from './vessel';

export const GROUP_NAMES: Record<GroupId, string> = {
  hydrates: 'Hydrates and injection',
  pressureTemp: 'Pressure and temperature',
  volumesFlow: 'Volumes and flow',
  reference: 'Reference',
};

export const TOOLS: Record<ToolId, ToolDef> = {
  hydrate,
  methanol,
  glycol,
  letdown,
  expander,
  blowdown,
  purge,
  propane,
  linefill,
  vessel,
  velocity,
  flare,
  pipe,
  gas,
  converter,
  glossary,
};

/** In the order of the Home screen. */
export const TOOL_LIST: readonly ToolDef[] = Object.values(TOOLS);

export function findTool(id: string): ToolDef | undefined {
  return TOOL_LIST.find((tool) => tool.id === id);
}

/** A tile's second line: the tool's method. */
export function toolSubtitle({ methodId }: ToolDef): string {
  return methodId ? METHODS[methodId].name : 'Plant terms, A to Z';
}

export const searchTools = searchOver(TOOL_LIST, (tool) => ({
  name: tool.name,
  keywords: [...tool.keywords, toolSubtitle(tool)],
}));
