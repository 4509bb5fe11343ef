import { setStringAsync } from 'expo-clipboard';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, StyleSheet } from 'react-native';
import { openExternal } from '@/lib/openExternal';
import { useInputsStore } from '@/state/inputs';
import { usePendingLink } from '@/state/pendingLink';
import { useSettingsStore } from '@/state/settings';
import { useToastStore } from '@/state/toast';
import { accepted, RETAP_MS, type Operator } from '@tests/journeys/operator';
import { memoryStore } from '@tests/support/memoryStore';
import { pressKey, tapField } from './keypad';
import { caret } from './nativeField';

/** Lets storage answer and timers run for this long. */
export async function wait(milliseconds: number = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function sendToBackground(): Promise<void> {
  for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (event === 'change') listener('background');
  }
  await wait();
}

let unmount: (() => void) | undefined;

/** Ends the process: nothing in memory survives. */
async function quit(): Promise<void> {
  if (!unmount) return;
  await sendToBackground();
  caret.field = undefined;
  unmount();
  unmount = undefined;
  useInputsStore.setState(useInputsStore.getInitialState(), true);
  useSettingsStore.setState(useSettingsStore.getInitialState());
  usePendingLink.setState(usePendingLink.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
}

async function start(initialUrl: string): Promise<void> {
  ({ unmount } = renderRouter('./app', { initialUrl }));
  await wait();
}

const tapped = new WeakSet<object>();

async function press(element: Parameters<typeof fireEvent.press>[0]): Promise<void> {
  if (tapped.has(element)) await wait(RETAP_MS);
  tapped.add(element);
  fireEvent.press(element);
  await wait();
}

export const phone: Operator = {
  async launch(path, rows = accepted()) {
    await quit();
    memoryStore.rows = new Map(Object.entries(rows));
    await start(path);
  },
  async relaunch(path) {
    await quit();
    await start(path);
  },
  async goOffline() {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  },
  tap: (name) =>
    press(screen.queryByLabelText(name) ?? screen.queryByRole('radio', { name }) ?? screen.getByText(name)),
  async tapId(testID) {
    if (!testID.startsWith('input-')) return press(screen.getByTestId(testID));
    tapField(testID);
    await wait();
  },
  async keys(text) {
    for (const key of text) {
      pressKey(key);
      await wait();
    }
  },
  async fill(testID, text) {
    fireEvent.changeText(screen.getByTestId(testID), text);
    await wait();
  },
  sees: async (text) => expect(screen.getAllByText(text)[0]).toBeVisible(),
  seesNo: async (text) => expect(screen.queryAllByText(text)).toHaveLength(0),
  reads: async (testID, text) => expect(screen.getByTestId(testID)).toHaveTextContent(text),
  lacks: async (testID) =>
    expect(screen.queryAllByTestId(testID, { includeHiddenElements: true })).toHaveLength(0),
  holds: async (testID, text) => expect(screen.getByTestId(testID)).toHaveDisplayValue(text),
  tiles: async () => screen.queryAllByTestId(/^tile-/).map(({ props }) => props.testID.replace('tile-', '')),
  pageColour: async () => StyleSheet.flatten(screen.getByTestId('page').props.style).backgroundColor,
  clipboard: async () => jest.mocked(setStringAsync).mock.lastCall?.[0] ?? '',
  openedLinks: async () => Array.from(jest.mocked(openExternal).mock.calls, ([url]) => url),
  storedRows: async () => Object.fromEntries(memoryStore.rows),
};

afterEach(async () => {
  memoryStore.before = () => undefined;
  await quit();
  jest.clearAllMocks();
});
