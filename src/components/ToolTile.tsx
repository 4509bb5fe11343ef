import type { ReactElement } from 'react';
import { toolSubtitle } from '@/calc/tools';
import type { ToolDef } from '@/domain/toolDef';
import { Tile } from './Tile';

interface Props {
  tool: ToolDef;
  onOpen: (toolId: string) => void;
  testID?: string;
}

export function ToolTile({ tool, onOpen, testID }: Props): ReactElement {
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
}
