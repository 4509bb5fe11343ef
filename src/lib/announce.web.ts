const SPOKEN_AFTER_MS = 5000;

/** React Native Web announces nothing, so the text goes into an unseen live region. */
const region = document.body.appendChild(document.createElement('div'));
region.id = 'announcements';
region.ariaLive = 'polite';
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announce(text: string): void {
  const line = region.appendChild(document.createTextNode(text));
  setTimeout(() => line.remove(), SPOKEN_AFTER_MS);
}
