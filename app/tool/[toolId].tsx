import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ToolPage } from '@/screens/ToolPage';

export default function ToolRoute(): ReactElement {
  const { toolId } = useLocalSearchParams<{ toolId: string }>();
  return <ToolPage toolId={toolId} />;
}
