import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Only iOS tells of the keyboard before it moves. */
const TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardUp(): boolean {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const shown = Keyboard.addListener(`keyboard${TENSE}Show`, () => setIsUp(true));
    const hidden = Keyboard.addListener(`keyboard${TENSE}Hide`, () => setIsUp(false));
    return () => [shown, hidden].forEach((listener) => listener.remove());
  }, []);
  return isUp;
}
