import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { hasAccepted } from '@/domain/disclaimer';
import { useReplaceStack, type ScreenRoute } from '@/lib/navigation';
import { usePendingLink } from '@/state/pendingLink';
import { useSettingsStore } from '@/state/settings';

export interface GatedScreen {
  route: ScreenRoute;
  children: ReactElement;
}

/** Leaves the disclaimer alone on the stack, so that Back has nowhere to go but out of the app. */
function SendToDisclaimer({ name, params }: ScreenRoute): null {
  const replaceStack = useReplaceStack();
  useFocusEffect(() => {
    usePendingLink.setState({ route: { name, params } });
    replaceStack([{ name: 'disclaimer' }]);
  });
  return null;
}

/** Wraps every route. Until the disclaimer is accepted, no screen but its own is ever rendered. */
export function DisclaimerGate({ route: { name, params }, children }: GatedScreen): ReactElement {
  const isAccepted = useSettingsStore(({ settings }) => hasAccepted(settings));
  return isAccepted || name === 'disclaimer' ? children : <SendToDisclaimer name={name} params={params} />;
}
