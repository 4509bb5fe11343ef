import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { FlagBanner } from '@/components/result/FlagBanner';
import { Sheet } from '@/components/Sheet';
import { Tile } from '@/components/Tile';
import type { Delivery } from '@/domain/delivery';
import type { ToolResult } from '@/domain/result';
import type { ToolDef } from '@/domain/toolDef';
import { bannersOf } from '@/format/banners';
import { describeDeliveries } from '@/format/handOffText';
import { faultText } from '@/format/statusText';
import { goToTool } from '@/lib/navigation';
import { valuesOf } from '@/state/inputs';
import { currentSettings } from '@/state/settings';
import { handOver } from '@/state/undoable';
import { GAP } from '@/theme/metrics';

export interface PendingHandOff {
  from: ToolDef;
  result: ToolResult;
  deliveries: readonly Delivery[];
}

const loneReceiver = ({ to }: Delivery): ToolDef | undefined => (to.length === 1 ? to[0] : undefined);

function Destination({ delivery, onSend }: { delivery: Delivery; onSend: () => void }): ReactElement {
  const only = loneReceiver(delivery);
  const title = only?.name ?? 'Every tool that takes it';
  if (delivery.fault)
    return (
      <AppText tone="faultInk">{`Nothing to send to ${only?.name ?? 'other tools'}. ${delivery.fault}`}</AppText>
    );
  return (
    <Tile
      testID={`send-${only?.id ?? 'all'}`}
      title={title}
      icon={only?.icon}
      tint={only?.group}
      onPress={onSend}
    />
  );
}

/** The sender's flags and the values to be sent, under the destinations, which so need no scrolling. */
export function HandOffSheet({
  from,
  result,
  deliveries,
  onClose,
}: PendingHandOff & { onClose: () => void }): ReactElement {
  const lines = describeDeliveries(
    deliveries.filter(({ fault }) => !fault),
    valuesOf,
    currentSettings().unitSystem,
  );
  const send = (delivery: Delivery): void => {
    const only = loneReceiver(delivery);
    onClose();
    handOver(from, delivery);
    if (only) goToTool(only.id);
  };
  return (
    <Sheet title="Use in another tool" onClose={onClose}>
      {deliveries.map((delivery) => (
        <Destination key={delivery.to[0]?.id} delivery={delivery} onSend={() => send(delivery)} />
      ))}
      {result.handOffWarning && (
        <FlagBanner
          compact
          testID="send-warning"
          heading="Other tools may misread this gas"
          text={result.handOffWarning}
        />
      )}
      {bannersOf(result.flags).map(({ heading }) => (
        <FlagBanner key={heading} compact testID="send-flag" heading={heading} />
      ))}
      {deliveries.length === 0 && <AppText tone="faultInk">Nothing to send. {faultText(result)}</AppText>}
      <View testID="send-values" style={styles.values}>
        {lines.map(({ text, details }) => (
          <View key={text}>
            <AppText>{text}</AppText>
            {details.length > 0 && (
              <AppText type="label" tone="inkQuiet">
                {details.join(' ')}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ values: { gap: GAP.hair } });
