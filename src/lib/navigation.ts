import { router } from 'expo-router';
import type { MethodId } from '@/domain/methods/types';
import type { ToolId } from '@/domain/tools/types';

export function openTool(toolId: ToolId): void {
  router.navigate(`/tool/${toolId}`);
}

/** With a tool, the page prints its ranges in that tool's units. */
export function openMethod(methodId: MethodId, toolId?: ToolId): void {
  router.navigate(`/methods/${methodId}${toolId ? `?tool=${toolId}` : ''}`);
}

/** A screen opened by a deep link has nothing behind it, and leads Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
