/**
 * The compiler checks every caller against a module's phone version, and the web build swaps in its `.web` twin. So each
 * twin must have all of its sibling's exports, with types that fit. Nothing runs this file.
 */
type Twin<Phone, Web extends Phone> = Web;

export type Twins = [
  Twin<typeof import('./lib/announce'), typeof import('./lib/announce.web')>,
  Twin<typeof import('./lib/clipboard'), typeof import('./lib/clipboard.web')>,
  Twin<typeof import('./lib/offlineCopy'), typeof import('./lib/offlineCopy.web')>,
  Twin<typeof import('./lib/systemBack'), typeof import('./lib/systemBack.web')>,
  Twin<typeof import('./lib/textInput'), typeof import('./lib/textInput.web')>,
  Twin<typeof import('./storage/otherWindows'), typeof import('./storage/otherWindows.web')>,
  Twin<typeof import('./theme/fonts'), typeof import('./theme/fonts.web')>,
  Twin<typeof import('./theme/systemTheme'), typeof import('./theme/systemTheme.web')>,
  Twin<typeof import('./theme/textScale'), typeof import('./theme/textScale.web')>,
];
