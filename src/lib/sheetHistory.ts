/** Lets Back close a sheet, until the function returned is called. On a phone, `Modal` does that itself. */
export function closeOnBack(_close: () => void): () => void {
  return () => undefined;
}

/** Runs a navigation that may start from a sheet. */
export function afterSheet(navigate: () => void): void {
  navigate();
}
