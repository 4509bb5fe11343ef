import { useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { feelKey } from '@/lib/haptics';
import { closeOnBack } from '@/lib/systemBack';
import { DOUBLE_TAP_MS, guardTaps } from '@/lib/tapGuard';
import { hearKeyboard, KEEPS_FOCUS } from '@/lib/textInput';
import { leaveField, pressKey, replaceText, useOpenField } from '@/state/openField';
import { themedStyles } from '@/theme/theme';
import { KeypadKey } from './KeypadKey';
import { KEY_GAP, keyRows } from './layout';

/** A second tap on one of these would undo or overshoot the first. */
const ONCE_ONLY = ['-', 'next', 'done'];

function replace(text: string): void {
  const { field } = useOpenField.getState();
  if (field) replaceText(field, text);
}

/** Up for as long as it is rendered. */
export function Keypad(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const rows = keyRows(useWindowDimensions());
  const takesMinus = useOpenField((open) => open.takesMinus);
  useEffect(() => closeOnBack(leaveField), []);
  useEffect(() => hearKeyboard({ press: pressKey, replace }), []);

  const last = useRef({ key: '', at: 0 });
  const tap = (key: string): void => {
    const at = Date.now();
    if (ONCE_ONLY.includes(key) && key === last.current.key && at - last.current.at < DOUBLE_TAP_MS) return;
    last.current = { key, at };
    feelKey();
    pressKey(key);
    if (!useOpenField.getState().field) guardTaps();
  };

  return (
    <View
      testID="keypad"
      role="group"
      aria-label="Keypad"
      style={[styles.pad, { paddingBottom: KEY_GAP + bottom }]}
      {...KEEPS_FOCUS}
    >
      {rows.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <KeypadKey key={key} value={key} disabled={key === '-' && !takesMinus} onKey={tap} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pad: { gap: KEY_GAP, padding: KEY_GAP, backgroundColor: palette.raised },
  row: { flexDirection: 'row', gap: KEY_GAP, width: '100%', maxWidth: 900, alignSelf: 'center' },
}));
