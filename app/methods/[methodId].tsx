import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MethodPage } from '@/screens/MethodPage';

export default function MethodRoute(): ReactElement {
  const { methodId, tool } = useLocalSearchParams<{ methodId: string; tool?: string }>();
  return <MethodPage methodId={methodId} toolId={tool} />;
}
