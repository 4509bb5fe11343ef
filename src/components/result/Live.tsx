import type { ComponentProps, ReactElement } from 'react';
import { useToolResult, type FormAndResult } from '@/state/toolResult';
import { AppText } from '../AppText';

interface Props {
  text: (open: FormAndResult) => string | null | undefined;
}

/** A bare string, which React updates without redrawing the text element and the row around it. */
export function Live({ text }: Props): string | null | undefined {
  return useToolResult(text);
}

/** A line that follows the result, and takes no room while it has nothing to say. */
export function LiveLine({ text, ...rest }: Props & ComponentProps<typeof AppText>): ReactElement | null {
  const line = useToolResult(text);
  return line ? <AppText {...rest}>{line}</AppText> : null;
}
