import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { withUnit } from '@/format/display';
import { guardTaps } from '@/lib/tapGuard';
import { LEAVES_FOCUS } from '@/lib/textField';
import { GAP, TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { AppText } from '../AppText';
import { Touch } from '../Touch';
import { OutlineNote } from './OutlineNote';

/** What the operator may have meant by a field's number. */
interface Offer {
  label: string;
  verb?: string;
  texts: readonly string[];
  unitLabel: string;
  onPick: (text: string) => void;
}

/** The open screen's offers, newest last. */
const useOffers = create<readonly Offer[]>(() => []);

/** Makes an offer for as long as it is rendered on the open screen. */
export function Readings(offer: Offer): null {
  useFocusEffect(
    useCallback(() => {
      useOffers.setState((offers) => [...offers, offer], true);
      return () => useOffers.setState((offers) => offers.filter((other) => other !== offer), true);
    }, [offer]),
  );
  return null;
}

/**
 * Shows the newest offer over a page's title. Under its field it would land where the next field was, while here it
 * moves nothing and covers nothing that a finger could be heading for.
 */
export function ReadingsHost(): ReactElement | undefined {
  const offer = useOffers((offers) => offers[offers.length - 1]);
  return offer && <ReadingButtons {...offer} />;
}

function ReadingButtons({ label, verb = '', texts, unitLabel, onPick }: Offer): ReactElement | null {
  const styles = useStyles();
  if (!useIsFocused()) return null;
  return (
    <View style={styles.cover}>
      <View role="group" aria-label={label} style={styles.row}>
        {texts.map((text) => (
          <Touch
            key={text}
            accessibilityHint={label}
            surface="solid"
            style={styles.button}
            onPress={() => {
              guardTaps();
              onPick(text);
            }}
            {...LEAVES_FOCUS}
          >
            <AppText type="compactStrong" tone="onBrand" style={styles.text}>
              {verb + withUnit(text.trim(), unitLabel)}
            </AppText>
          </Touch>
        ))}
        <OutlineNote text={label} isCentred />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  cover: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: TARGET.least + GAP.hair,
    right: GAP.gutter,
    justifyContent: 'center',
    backgroundColor: palette.canvas,
  },
  row: { flexDirection: 'row', justifyContent: 'center', gap: GAP.tight },
  button: { flex: 1, paddingHorizontal: GAP.hair },
  text: { flexShrink: 1, textAlign: 'center' },
}));
