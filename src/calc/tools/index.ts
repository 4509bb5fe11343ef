import type { GroupId, ToolDef } from '@/domain/toolDef';
import { findMethod } from '../methods';
import { blowdown } from './blowdown';
import { converter } from './converter';
import { expander } from './expander';
import { flare } from './flare';
import { gas } from './gas';
import { glossary } from './glossary';
import { glycol } from './glycol';
import { hydrate } from './hydrate';
import { letdown } from './letdown';
import { linefill } from './linefill';
import { methanol } from './methanol';
import { pipe } from './pipe';
import { propane } from './propane';
import { purge } from './purge';
import { velocity } from './velocity';
import { vessel } from './vessel';

export const GROUP_NAMES: Record<GroupId, string> = {
  hydrates: 'Hydrates and injection',
  pressureTemp: 'Pressure and temperature',
  volumesFlow: 'Volumes and flow',
  reference: 'Reference',
};

const REGISTRY = [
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
] as const;

export type ToolId = (typeof REGISTRY)[number]['id'];

type Registered = ToolDef & { id: ToolId };

/** In the order of the Home screen. */
export const TOOL_LIST: readonly Registered[] = REGISTRY;

export const TOOLS = Object.fromEntries(TOOL_LIST.map((tool) => [tool.id, tool])) as Record<
  ToolId,
  Registered
>;

export function findTool(id: string): ToolDef | undefined {
  return TOOL_LIST.find((tool) => tool.id === id);
}

/** A tile's second line. */
export function toolSubtitle({ methodId }: ToolDef): string {
  return findMethod(methodId ?? '')?.name ?? 'Plant terms, A to Z';
}
