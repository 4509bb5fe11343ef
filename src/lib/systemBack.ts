import { BackHandler } from 'react-native';

/** Lets the system's Back close a sheet or the keypad, until the function returned is called. */
export function closeOnBack(close: () => void): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    close();
    return true;
  });
  return () => listener.remove();
}

/** Runs a navigation that may start while one of them is open. */
export function afterClosing(navigate: () => void): void {
  navigate();
}
