/** Calls back when another window may have changed a stored row. A phone runs the app in one window only. */
export function followRow(_key: string, _onChange: () => void): void {}
