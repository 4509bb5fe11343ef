import { router } from 'expo-router';

export function openTool(toolId: string): void {
  router.navigate(`/tool/${toolId}`);
}

/** With a tool, the page prints its ranges in that tool's units. */
export function openMethod(methodId: string, toolId?: string): void {
  router.navigate(`/methods/${methodId}${toolId ? `?tool=${toolId}` : ''}`);
}

/** A screen opened by a deep link has nothing behind it, and leads Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
