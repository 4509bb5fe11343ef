/** An event with no key means that all storage was cleared. A page back from the browser's history has missed its events. */
export function followRow(key: string, onChange: () => void): void {
  window.addEventListener('storage', (event) => (event.key ?? key) === key && onChange());
  window.addEventListener('pageshow', ({ persisted }) => persisted && onChange());
}
