import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, Path, Rect } from 'react-native-svg';
import { tankHeight, tankOf } from '@/calc';
import { useOpenTool } from '@/state/openTool';
import { usePalette } from '@/theme/theme';

const [WIDTH, HEIGHT, MARGIN] = [280, 110, 2];

/** The vessel to scale, with its liquid. */
export function VesselDiagram(): ReactElement {
  const { form, result } = useOpenTool((open) => open);
  const palette = usePalette();
  const clipId = `vessel${useId().replace(/\W/g, '')}`;
  const { level } = result.inputs;
  if (result.value === null || level === undefined) return <View style={{ height: HEIGHT }} />;

  const tank = tankOf({ ...form.chosen, ...result.inputs });
  const [height, width] = [tankHeight(tank), tankHeight({ ...tank, vertical: !tank.vertical })];
  const scale = Math.min((WIDTH - 2 * MARGIN) / width, (HEIGHT - 2 * MARGIN) / height);
  const [w, h, depth] = [width * scale, height * scale, tank.headDepth * scale];
  const [rx, ry] = tank.vertical ? [w / 2, depth] : [depth, h / 2];
  const [left, top] = [(WIDTH - w) / 2, (HEIGHT - h) / 2];
  const corner = (dx: number, dy: number): string => `a${rx} ${ry} 0 0 1 ${dx * rx} ${dy * ry}`;
  const outline = [
    `M${left + rx} ${top}H${left + w - rx}${corner(1, 1)}`,
    `V${top + h - ry}${corner(-1, 1)}`,
    `H${left + rx}${corner(-1, -1)}`,
    `V${top + ry}${corner(1, -1)}Z`,
  ].join('');

  return (
    <View
      testID="diagram"
      accessible
      role="img"
      aria-label={`Vessel with liquid at ${Math.round((100 * level) / height)} % of its height`}
    >
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={outline} />
          </ClipPath>
        </Defs>
        <Path d={outline} fill={palette.volumesFlowWash} />
        <Rect
          x={left}
          y={top + h - level * scale}
          width={w}
          height={level * scale}
          fill={palette.volumesFlowInk}
          clipPath={`url(#${clipId})`}
        />
        <Path d={outline} fill="none" stroke={palette.ink} strokeWidth={2} />
      </Svg>
    </View>
  );
}
