import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MethodDef } from '@/domain/methodDef';
import { openExternal } from '@/lib/openExternal';
import { showToast } from '@/state/toast';
import { GAP } from '@/theme/metrics';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Panel } from '../Panel';
import { Sheet } from '../Sheet';
import { Touch } from '../Touch';

export function SourceRow({ method }: { method: MethodDef }): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => setIsAsking(false);
  const open = (): void => {
    close();
    openExternal(method.sourceUrl).catch(() => showToast({ text: 'No browser could open the link.' }));
  };

  return (
    <>
      <Touch testID="source" surface="bare" onPress={() => setIsAsking(true)}>
        <View style={styles.words}>
          <AppText type="row" tone="brandInk">
            Source
          </AppText>
          <AppText type="label" tone="inkQuiet" style={styles.citation}>
            {method.shortCitation}
          </AppText>
        </View>
        <Icon name="open-in-new" />
      </Touch>
      {isAsking && (
        <Sheet
          title="Opens in browser"
          onClose={close}
          action={<ActionButton label="Open browser" surface="solid" onPress={open} />}
        >
          <Panel>
            <AppText type="strong">{method.citation}</AppText>
            <AppText tone="inkQuiet">{method.linkNote}</AppText>
            <AppText type="label" tone="brandInk">
              {method.sourceUrl}
            </AppText>
          </Panel>
          <AppText tone="inkQuiet">The page needs a connection. Your inputs stay on this device.</AppText>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: GAP.tight },
  citation: { flexShrink: 1 },
});
