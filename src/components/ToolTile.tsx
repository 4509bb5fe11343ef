import { memo, type ReactElement } from 'react';
import { toolSubtitle } from '@/domain/tools';
import type { ToolDef, ToolId } from '@/domain/tools/types';
import { Tile } from './Tile';

interface Props {
  tool: ToolDef;
  onOpen: (toolId: ToolId) => void;
  testID?: string;
}

export const ToolTile = memo(function ToolTile({ tool, onOpen, testID }: Props): ReactElement {
  return (
    <Tile
      testID={testID}
      title={tool.name}
      subtitle={toolSubtitle(tool)}
      icon={tool.icon}
      tint={tool.group}
      onPress={() => onOpen(tool.id)}
    />
  );
});
