import { router, useNavigation } from 'expo-router';
import { Platform } from 'react-native';
import { afterClosing } from './systemBack';

export interface ScreenRoute {
  name: string;
  params?: object;
}

/** Home lies under a linked screen, or Android's Back would leave the app. A browser has its own history. */
export const ROUTER_SETTINGS = { anchor: Platform.OS === 'web' ? undefined : 'index' };

/** The stack that a link to this screen opens. */
export function stackFor(route: ScreenRoute): ScreenRoute[] {
  const { anchor = route.name } = ROUTER_SETTINGS;
  return anchor === route.name ? [route] : [{ name: anchor }, route];
}

export function useReplaceStack(): (routes: ScreenRoute[]) => void {
  const navigation = useNavigation();
  return (routes) => navigation.dispatch({ type: 'RESET', payload: { index: routes.length - 1, routes } });
}

export function goTo(path: string): void {
  afterClosing(() => router.navigate(path));
}

export function goToTool(toolId: string): void {
  goTo(`/tool/${toolId}`);
}

/** With a tool, the page prints its ranges in that tool's units. */
export function goToMethod(methodId: string, toolId?: string): void {
  goTo(`/methods/${methodId}${toolId ? `?tool=${toolId}` : ''}`);
}

/** In a browser, a screen opened by its address has nothing behind it, and leads Home. */
export function goBack(): void {
  afterClosing(() => (router.canGoBack() ? router.back() : router.replace('/')));
}
