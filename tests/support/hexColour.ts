/** From a browser's `rgb(14, 19, 34)` to `#0E1322`. */
export function hexColour(rgb: string): string {
  const channels = rgb.match(/\d+/g) ?? [];
  return `#${channels.map((channel) => Number(channel).toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}
