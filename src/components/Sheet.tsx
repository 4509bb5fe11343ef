import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { closeOnBack } from '@/lib/systemBack';
import { WATCHES_TOUCHES } from '@/lib/tapGuard';
import { COLUMN, GAP, RADIUS, TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { ActionButton, ButtonRow } from './ActionButton';
import { AppText } from './AppText';
import { TapCover } from './TapCover';

interface Props {
  title: string;
  onClose: () => void;
  closeLabel?: string;
  /** The button beside Cancel. */
  action?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered. The backdrop and Back cancel. */
export function Sheet({ title, onClose, closeLabel = 'Cancel', action, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // A search may have the system's keyboard up.
  useEffect(() => Keyboard.dismiss(), []);
  const close = useEffectEvent(onClose);
  useEffect(() => closeOnBack(() => close()), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: top }]} {...WATCHES_TOUCHES}>
        <Pressable role="button" aria-label="Dismiss" style={styles.backdrop} onPress={onClose} />
        <View style={[styles.sheet, { paddingBottom: bottom + GAP.gutter }]}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" type="title">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <ButtonRow>
            <ActionButton label={closeLabel} onPress={onClose} />
            {action}
          </ButtonRow>
        </View>
        <TapCover />
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  backdrop: { flexGrow: 1, minHeight: TARGET.least },
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    gap: GAP.snug,
    paddingTop: GAP.section,
    paddingHorizontal: GAP.gutter,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.raised,
  },
  scroll: { flexGrow: 0 },
  content: { gap: GAP.snug },
}));
