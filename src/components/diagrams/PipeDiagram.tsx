import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useToolResult } from '@/state/toolResult';
import { usePalette } from '@/theme/theme';

const RADIUS = 55;

/** The cross-section, with the wall to scale. */
export function PipeDiagram(): ReactElement | null {
  const outputs = useToolResult(({ result }) => result.outputs);
  const palette = usePalette();
  if (!outputs.id || !outputs.od) return null;
  return (
    <View
      testID="diagram"
      accessible
      role="img"
      aria-label="Cross-section of the pipe, with its wall to scale"
    >
      <Svg width="100%" height={2 * RADIUS} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
        <Circle r={RADIUS} fill={palette.referenceInk} />
        <Circle r={(RADIUS * outputs.id) / outputs.od} fill={palette.referenceWash} />
      </Svg>
    </View>
  );
}
