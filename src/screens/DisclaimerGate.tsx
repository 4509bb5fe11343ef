import { Redirect, usePathname } from 'expo-router';
import { useState, useEffect, type ReactElement } from 'react';
import { hasAccepted } from '@/domain/disclaimer';
import { usePendingLink } from '@/state/pendingLink';
import { useSettingsStore } from '@/state/settings';

function SendToDisclaimer(): ReactElement {
  const [path] = useState(usePathname());
  useEffect(() => {
    if (path !== '/disclaimer') usePendingLink.setState({ path });
  }, [path]);
  return <Redirect href="/disclaimer" />;
}

/** Wraps every route but the disclaimer's own. Until it is accepted, the screen inside is never rendered. */
export function DisclaimerGate({ children }: { children: ReactElement }): ReactElement {
  return useSettingsStore(({ settings }) => hasAccepted(settings)) ? children : <SendToDisclaimer />;
}
