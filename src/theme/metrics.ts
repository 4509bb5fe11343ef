export const RADIUS = { badge: 12, note: 16, control: 20, sheet: 28, round: 999 } as const;

export const GAP = { hair: 4, tight: 8, snug: 12, gutter: 16, section: 24 } as const;

/** Least heights for a gloved finger: `main` for tiles, fields and main buttons, `least` for every other control. */
export const TARGET = { main: 64, least: 56 } as const;

/** Under this width, at normal text size, a long number no longer fits beside its chip. */
export const NARROW_SCREEN = 360;

/** Keeps lines readable in a wide browser window. */
export const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
