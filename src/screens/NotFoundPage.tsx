import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButton, ButtonRow } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Page, PageBody } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';

export function NotFoundPage(): ReactElement {
  return (
    <Page>
      <PageHeader title="Page not found" />
      <PageBody>
        <AppText>The app has no tool or page at this address.</AppText>
        <ButtonRow>
          <ActionButton label="Go to Home" surface="solid" onPress={() => router.dismissTo('/')} />
        </ButtonRow>
      </PageBody>
    </Page>
  );
}
