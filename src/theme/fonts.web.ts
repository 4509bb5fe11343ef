/** public/index.html declares the fonts, and loads them alongside the bundle. */
export function useFontsReady(): boolean {
  return true;
}
