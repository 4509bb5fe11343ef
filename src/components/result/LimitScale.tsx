import type { ReactElement } from 'react';
import { describeScale } from '@/format/scaleText';
import { useToolResult } from '@/state/toolResult';
import { ScaleBar } from '../ScaleBar';

/** The headline against the plant's limits. */
export function LimitScale(): ReactElement | null {
  const scale = useToolResult(({ result, outputs }) => describeScale(result, outputs[0]));
  return scale && <ScaleBar testID="result-scale" {...scale} />;
}
