import { setStringAsync } from 'expo-clipboard';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, StyleSheet } from 'react-native';
import { openExternal } from '@/lib/openExternal';
import { useInputsStore } from '@/state/inputs';
import { leaveField, useOpenField } from '@/state/openField';
import { usePendingLink } from '@/state/pendingLink';
import { useSettingsStore } from '@/state/settings';
import { useToastStore } from '@/state/toast';
import { accepted, EVERY_TAP_COUNTS, RETAP_MS, type Operator } from '@tests/journeys/operator';
import { memoryStore } from '@tests/support/memoryStore';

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

type Target = Parameters<typeof fireEvent.press>[0];

const tapped = new WeakSet<object>();

/** There is no layout here, so every touch lands on one spot. The page hears of it before its target does. */
export function touch(element: Target): void {
  const page = screen.getAllByTestId('page', { includeHiddenElements: true }).at(-1);
  page?.props.onStartShouldSetResponderCapture({ nativeEvent: { pageX: 100, pageY: 100 } });
  fireEvent(element, 'touchStart');
  fireEvent.press(element);
  fireEvent(element, 'touchEnd', {});
}

async function press(element: Target, again?: () => void): Promise<void> {
  const isHeld = tapped.has(element) || screen.queryAllByTestId('tap-cover').length > 0;
  if (isHeld && (again || !EVERY_TAP_COUNTS.test(element.props.testID))) await wait(RETAP_MS);
  tapped.add(element);
  touch(element);
  await wait();
  again?.();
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
  tapId: (testID) => press(screen.getByTestId(testID)),
  doubleTap: (testID) =>
    press(
      screen.getByTestId(testID),
      () => screen.queryByTestId('tap-cover') || touch(screen.getByTestId(testID)),
    ),
  // A phone reports a hardware key as the text with that key put in.
  async keys(text) {
    for (const key of text) {
      const field = screen.getByTestId(`input-${useOpenField.getState().field?.input.key}`);
      fireEvent.changeText(field, field.props.value + key);
      await wait();
    }
  },
  // As a screen reader sets a text, with no field open.
  async fill(testID, text) {
    act(leaveField);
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
