import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { goToMethod } from '@/lib/navigation';
import { useToolResult, useTool } from '@/state/toolResult';
import { GAP, TARGET } from '@/theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Tile } from '../Tile';
import { Touch } from '../Touch';

/** Names every method behind a result. It opens the page of a lone method, and a list of several. */
export function MethodsRow(): ReactElement {
  const tool = useTool();
  const methods = useToolResult(({ result }) => result.methods);
  const [isListing, setIsListing] = useState(false);
  const [main, ...others] = methods;
  if (!main)
    return (
      <View testID="methods" style={styles.unnamed}>
        <AppText tone="inkQuiet">The numbers pick the method, so it is named with the result.</AppText>
      </View>
    );

  const helpers =
    others.length > 0 && `with ${others.map(({ name, shortName }) => shortName ?? name).join(' · ')}`;
  const open = (id: string): void => {
    setIsListing(false);
    goToMethod(id, tool.id);
  };

  return (
    <>
      <Touch
        testID="methods"
        aria-label={helpers ? `Methods: ${main.name}, ${helpers}` : `Method: ${main.name}`}
        surface="bare"
        style={styles.row}
        onPress={() => (helpers ? setIsListing(true) : open(main.id))}
      >
        <View style={styles.words}>
          <AppText type="row" tone="brandInk">
            {main.name}
          </AppText>
          {helpers && (
            <AppText type="label" tone="inkQuiet">
              {helpers}
            </AppText>
          )}
        </View>
        <Icon name="chevron-right" />
      </Touch>
      {isListing && (
        <Sheet title="Methods behind this result" closeLabel="Close" onClose={() => setIsListing(false)}>
          {methods.map(({ id, name, shortCitation }) => (
            <Tile
              key={id}
              testID={`method-${id}`}
              title={name}
              subtitle={shortCitation}
              onPress={() => open(id)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -GAP.hair, paddingVertical: GAP.hair },
  words: { flex: 1 },
  unnamed: { minHeight: TARGET.least - GAP.tight, justifyContent: 'center' },
});
