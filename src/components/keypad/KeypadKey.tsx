import { useRef, type ReactElement } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP_MS } from '@/lib/tapGuard';
import { RADIUS } from '@/theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touch, type Surface } from '../Touch';

const FACES: Partial<Record<string, { id: string; name: string; sign?: string; surface?: Surface }>> = {
  '.': { id: 'point', name: 'Decimal point', sign: '.' },
  '-': { id: 'minus', name: 'Minus', sign: '−' },
  back: { id: 'back', name: 'Backspace', surface: 'tonal' },
  clear: { id: 'clear', name: 'Clear', surface: 'tonal' },
  next: { id: 'next', name: 'Next', surface: 'tonal' },
  done: { id: 'done', name: 'Done', surface: 'solid' },
};

interface Props {
  value: string;
  disabled: boolean;
  onKey: (key: string) => void;
}

export function KeypadKey({ value, disabled, onKey }: Props): ReactElement {
  const { id, name, sign, surface } = FACES[value] ?? { id: value, name: value, sign: value };
  // A key that edits acts as the finger lands, since a tap that overlaps the last one never becomes a press. Next and
  // Done can take the keypad away, so they wait for the press.
  const touchedUntil = useRef(0);
  const land = (): void => {
    touchedUntil.current = Infinity;
    onKey(value);
  };
  const lift = (event: GestureResponderEvent): void => {
    if (event.cancelable) event.preventDefault();
    touchedUntil.current = Date.now() + DOUBLE_TAP_MS;
  };
  const edits = !disabled && value !== 'next' && value !== 'done';
  return (
    <Touch
      testID={`key-${id}`}
      aria-label={name}
      surface={surface}
      style={styles.key}
      disabled={disabled}
      repeats
      servesField
      {...(edits && { onTouchStart: land, onTouchEnd: lift, onTouchCancel: lift })}
      onPress={() => Date.now() > touchedUntil.current && onKey(value)}
    >
      {value === 'back' ? (
        <Icon name="backspace-outline" />
      ) : (
        !disabled && (
          <AppText
            type={sign ? 'title' : 'compactStrong'}
            tone={sign ? 'ink' : surface === 'solid' ? 'onBrand' : 'brandInk'}
          >
            {sign ?? name}
          </AppText>
        )
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({ key: { flex: 1, minWidth: 0, borderRadius: RADIUS.badge } });
