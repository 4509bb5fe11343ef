import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, Path, Rect } from 'react-native-svg';
import { tankHeight, tankOf } from '@/calc';
import { useToolResult } from '@/state/toolResult';
import { usePalette } from '@/theme/theme';
import { AppText } from '../AppText';

const [WIDTH, HEIGHT, MARGIN] = [280, 110, 2];

/** A slender vessel is drawn this wide, so that its level shows. */
const LEAST_DIAMETER = 32;

/** The vessel with its liquid, to scale unless it is slender. */
export function VesselDiagram(): ReactElement {
  const { form, result } = useToolResult((open) => open);
  const palette = usePalette();
  const clipId = `vessel${useId().replace(/\W/g, '')}`;
  const { level } = result.inputs;
  if (result.value === null || level === undefined) return <View style={{ height: HEIGHT }} />;

  const tank = tankOf({ ...form.chosen, ...result.inputs });
  const [height, width] = [tankHeight(tank), tankHeight({ ...tank, vertical: !tank.vertical })];
  const scale = Math.min((WIDTH - 2 * MARGIN) / width, (HEIGHT - 2 * MARGIN) / height);
  const widening = Math.max(1, LEAST_DIAMETER / (2 * tank.radius * scale));
  const w = width * scale * (tank.vertical ? widening : 1);
  const h = height * scale * (tank.vertical ? 1 : widening);
  const depth = tank.headDepth * scale * widening;
  const liquid = (h * level) / height;
  const [rx, ry] = tank.vertical ? [w / 2, depth] : [depth, h / 2];
  const [left, top] = [(WIDTH - w) / 2, (HEIGHT - h) / 2];
  // A phone draws an arc of no depth as a curve, so a flat head is a line.
  const stroke = depth > 0 ? `a${rx} ${ry} 0 0 1 ` : 'l';
  const corner = (dx: number, dy: number): string => `${stroke}${dx * rx} ${dy * ry}`;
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
          testID="liquid"
          x={left}
          y={top + h - liquid}
          width={w}
          height={liquid}
          fill={palette.volumesFlowInk}
          clipPath={`url(#${clipId})`}
        />
        <Path d={outline} fill="none" stroke={palette.ink} strokeWidth={2} />
      </Svg>
      {widening > 1 && (
        <AppText type="label" tone="inkQuiet" style={{ textAlign: 'center' }}>
          Diameter not to scale
        </AppText>
      )}
    </View>
  );
}
