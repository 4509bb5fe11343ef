import { METHODS } from '@/domain/methods';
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
import type { GroupId, ToolDef } from '@/domain/toolDef';
import { velocity } from './velocity';
import { vessel } from './vessel';

export const GROUP_NAMES: Record<GroupId, string> = {
  hydrates: 'Hydrates and injection',
  pressureTemp: 'Pressure and temperature',
  volumesFlow: 'Volumes and flow',
  reference: 'Reference',
};

export const TOOLS = {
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

export type ToolId = keyof typeof TOOLS;

/** In the order of the Home screen. */
export const TOOL_LIST = Object.values(TOOLS) as readonly (ToolDef & { id: ToolId })[];

export function findTool(id: string): ToolDef | undefined {
  return TOOL_LIST.find((tool) => tool.id === id);
}

/** A tile's second line: the tool's method. */
export function toolSubtitle({ methodId }: ToolDef): string {
  return methodId ? METHODS[methodId].name : 'Plant terms, A to Z';
}
