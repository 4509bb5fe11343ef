import { Redirect, type UnknownInputParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { hasAccepted } from '@/domain/disclaimer';
import { usePendingLink } from '@/state/pendingLink';
import { useSettingsStore } from '@/state/settings';

export interface GatedScreen {
  route: { name: string; params?: object };
  children: ReactElement;
}

/** The address comes from the screen's own route: the router's current path lags behind a link that has just arrived. */
function SendToDisclaimer({ name, params }: GatedScreen['route']): ReactElement {
  useEffect(() => {
    usePendingLink.setState({
      href: { pathname: `/${name.replace(/\/?index$/, '')}`, params: params as UnknownInputParams },
    });
  }, [name, params]);
  return <Redirect href="/disclaimer" />;
}

/** Wraps every route. Until the disclaimer is accepted, no screen but its own is ever rendered. */
export function DisclaimerGate({ route: { name, params }, children }: GatedScreen): ReactElement {
  const isAccepted = useSettingsStore(({ settings }) => hasAccepted(settings));
  return isAccepted || name === 'disclaimer' ? children : <SendToDisclaimer name={name} params={params} />;
}
