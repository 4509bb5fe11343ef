import type { ComponentProps, ReactElement } from 'react';
import { isMinus } from '@/calc/typing/parseNumber';
import { useOpenVisit } from '../inputs/openVisit';
import { LiveLine } from './Live';

/** Why there is no value. It is silent while a lone minus waits for its digits, since no field is marked for that. */
export function FaultLine(props: ComponentProps<typeof LiveLine>): ReactElement | null {
  const isWaiting = useOpenVisit(({ visit }) => visit !== undefined && isMinus(visit.text));
  return isWaiting ? null : <LiveLine tone="faultInk" {...props} />;
}
