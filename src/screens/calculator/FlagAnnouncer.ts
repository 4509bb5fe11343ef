import { useEffect, useRef } from 'react';
import { hasFieldError } from '@/domain/result';
import { announce } from '@/lib/announce';
import { useToolResult } from '@/state/toolResult';

/** Tells a screen reader of each flag once, when it is raised. */
export function FlagAnnouncer(): null {
  const { flags, isHalfTyped } = useToolResult(({ result }) => ({
    flags: result.flags,
    isHalfTyped: hasFieldError(result),
  }));
  const heard = useRef<readonly string[]>([]);
  useEffect(() => {
    const raised = flags.filter(({ key }) => !heard.current.includes(key));
    if (raised.length > 0) announce(raised.map(({ heading, message }) => `${heading}. ${message}`).join(' '));
    // A half-typed number hides the flags without clearing them.
    const kept = isHalfTyped ? heard.current : [];
    heard.current = [...new Set([...kept, ...flags.map(({ key }) => key)])];
  }, [flags, isHalfTyped]);
  return null;
}
