import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Page, PageBody } from '@/components/Page';
import { PageHeader } from '@/components/PageHeader';
import { Tile } from '@/components/Tile';
import { METHODS } from '@/domain/methods';
import { openMethod } from '@/lib/navigation';

export function MethodListPage(): ReactElement {
  return (
    <Page>
      <PageHeader title="Methods" />
      <PageBody>
        <AppText tone="inkQuiet">
          Every number in this app is an estimate from one of these methods. Each page says where the method
          holds and how wrong it can be. The app needs no signal, and nothing you type leaves this device.
        </AppText>
        {Object.values(METHODS).map(({ id, name, estimates }) => (
          <Tile
            key={id}
            testID={`method-${id}`}
            title={name}
            subtitle={estimates}
            onPress={() => openMethod(id)}
          />
        ))}
        <AppText type="label" tone="inkQuiet">
          Set in Onest, © 2021 The Onest Project Authors, under the SIL Open Font License 1.1.
        </AppText>
      </PageBody>
    </Page>
  );
}
