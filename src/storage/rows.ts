import { create, type Struct } from 'superstruct';
import { deviceStore } from './keyValueStore';

let lastChange: Promise<unknown> = Promise.resolve();

/**
 * Changes run in order, so a slow write cannot undo a later removal. Each says whether it worked. After a failure the
 * app runs on in memory.
 */
function change(action: () => Promise<unknown>): Promise<boolean> {
  const done = lastChange.then(action).then(
    () => true,
    () => false,
  );
  lastChange = done;
  return done;
}

export function writeRow(key: string, row: object): void {
  void change(() => deviceStore.setItem(key, JSON.stringify(row)));
}

export function removeRow(key: string): void {
  void change(() => deviceStore.removeItem(key));
}

export function removeRowsUnder(prefix: string): Promise<boolean> {
  return change(async () => {
    const keys = (await deviceStore.getAllKeys()).filter((key) => key.startsWith(prefix));
    await Promise.all(keys.map((key) => deviceStore.removeItem(key)));
  });
}

/** Null if the row is missing. One that is corrupt, or of the wrong shape, is deleted. An unread one must not be written over. */
export async function readRow<Row, Schema>(
  key: string,
  shape: Struct<Row, Schema>,
): Promise<Row | null | 'unread'> {
  let text: string | null;
  try {
    text = await deviceStore.getItem(key);
  } catch {
    return 'unread';
  }
  if (text === null) return null;
  try {
    return create(JSON.parse(text), shape);
  } catch {
    removeRow(key);
    return null;
  }
}
