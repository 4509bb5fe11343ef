import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Page } from '@/components/Page';
import { PageBody } from '@/components/PageBody';
import { Tile } from '@/components/Tile';
import { METHOD_LIST } from '@/calc/methods';
import { methodTitle } from '@/format/methodText';
import { goToMethod } from '@/lib/navigation';

export function MethodListPage(): ReactElement {
  return (
    <Page title="Methods">
      <PageBody>
        <AppText tone="inkQuiet">
          Every number in this app is an estimate from one of these methods. Each page says where the method
          holds and how wrong it can be. The app needs no signal, and nothing you type leaves this device.
        </AppText>
        {METHOD_LIST.map((method) => (
          <Tile
            key={method.id}
            testID={`method-${method.id}`}
            title={methodTitle(method)}
            subtitle={method.estimates}
            onPress={() => goToMethod(method.id)}
          />
        ))}
        <AppText type="label" tone="inkQuiet">
          Set in Onest, © 2021 The Onest Project Authors, under the SIL Open Font License 1.1. Icons: Material
          Design Icons by Pictogrammers, under the Apache License 2.0.
        </AppText>
      </PageBody>
    </Page>
  );
}
