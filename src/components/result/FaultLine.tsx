import type { ComponentProps, ReactElement } from 'react';
import { awaitsDigits } from '@/calc/typing/visit';
import { useOpenField } from '@/state/openField';
import { LiveLine } from './Live';

/** Why there is no value. It is silent while a lone minus or point waits for its digits, since no field is marked for that. */
export function FaultLine({ text, ...rest }: ComponentProps<typeof LiveLine>): ReactElement | null {
  const open = useOpenField(({ field }) => field);
  return (
    <LiveLine
      tone="faultInk"
      {...rest}
      text={(whole) => (open && awaitsDigits(open.entry().value) ? null : text(whole))}
    />
  );
}
