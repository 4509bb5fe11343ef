import { TOOL_LIST, toolSubtitle } from '@/calc/tools';
import { searchOver } from './search';

export const searchTools = searchOver(TOOL_LIST, (tool) => ({
  name: tool.name,
  keywords: [...tool.keywords, toolSubtitle(tool)],
}));
