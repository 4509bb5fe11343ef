import { useLocalSearchParams, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { findTool } from '@/calc/tools';
import { ActionButton, ButtonRow } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Page } from '@/components/Page';
import { PageBody } from '@/components/PageBody';
import { resetInputs } from '@/state/undoable';

/** Stands in for a screen that threw. Stored inputs could make it throw at every opening, so it offers to reset them. */
export function BrokenPage({ retry }: ErrorBoundaryProps): ReactElement {
  const params = useLocalSearchParams<{ toolId?: string; tool?: string }>();
  const tool = findTool(params.toolId ?? params.tool ?? '');
  const recover = (): void => {
    if (tool) resetInputs(tool);
    void retry();
  };
  return (
    <Page title="This screen could not be shown">
      <PageBody>
        <AppText>
          {tool
            ? `One of the inputs of ${tool.name} may be the cause. Other tools keep their inputs.`
            : 'Your inputs and settings are kept.'}
        </AppText>
        <ButtonRow>
          <ActionButton
            label={tool ? 'Reset inputs' : 'Try again'}
            icon="restore"
            surface="solid"
            onPress={recover}
          />
        </ButtonRow>
      </PageBody>
    </Page>
  );
}
