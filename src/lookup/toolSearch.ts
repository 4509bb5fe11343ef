import { GROUP_NAMES, TOOL_LIST, toolSubtitle } from '@/calc/tools';
import type { ToolDef } from '@/domain/toolDef';
import { unitDef } from '@/domain/units';
import { GLOSSARY } from './glossary';
import { searchOver, type Description } from './search';

function describe(tool: ToolDef): Description {
  const quantities = [...tool.inputs, ...tool.outputs];
  const choices = (tool.choices ?? []).flatMap((choice) => [choice, ...choice.options]);
  const labels = [...quantities, ...choices].map(({ label }) => label);
  const units = quantities.flatMap(({ dimension, units }) => units.map((id) => unitDef(dimension, id).label));
  const terms = GLOSSARY.filter(
    ({ relatedToolIds }) => tool.id === 'glossary' || relatedToolIds[0] === tool.id,
  );
  return {
    name: tool.name,
    // Many tools take a unit, but a unit alone asks for the converter.
    keywords: tool.listsUnits ? [...tool.keywords, ...units] : tool.keywords,
    details: [toolSubtitle(tool), GROUP_NAMES[tool.group], ...labels, ...units],
    mentions: terms.flatMap(({ term, keywords }) => [term, ...keywords]),
  };
}

export const toolSearch = searchOver(TOOL_LIST, describe);
