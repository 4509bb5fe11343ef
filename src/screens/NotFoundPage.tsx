import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButton, ButtonRow } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Page } from '@/components/Page';
import { PageBody } from '@/components/PageBody';

export function NotFoundPage(): ReactElement {
  return (
    <Page title="Page not found">
      <PageBody>
        <AppText>The app has no tool or page at this address.</AppText>
        <ButtonRow>
          <ActionButton label="Go to Home" surface="solid" onPress={() => router.dismissTo('/')} />
        </ButtonRow>
      </PageBody>
    </Page>
  );
}
