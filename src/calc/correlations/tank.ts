/** Jones (2002). All lengths in one unit. */
export interface Tank {
  vertical: boolean;
  radius: number;
  /** Tangent to tangent. */
  length: number;
  headDepth: number;
}

export function tankHeight({ vertical, radius, length, headDepth }: Tank): number {
  return vertical ? length + 2 * headDepth : 2 * radius;
}

export function tankCapacity({ radius, length, headDepth }: Tank): number {
  return Math.PI * radius * radius * (length + (4 * headDepth) / 3);
}

/** The volume under a level in the lower half. */
function lowerVolume({ vertical, radius: r, length, headDepth: a }: Tank, h: number): number {
  if (vertical) return Math.PI * r * r * (h <= a ? (h * h * (3 * a - h)) / (3 * a * a) : h - a / 3);
  // The segment is written by its angle, which keeps its digits, and its sign, at a very low level.
  const angle = 4 * Math.asin(Math.sqrt(h / (2 * r)));
  return (length * r * r * (angle - Math.sin(angle))) / 2 + Math.PI * a * h * h * (1 - h / (3 * r));
}

export function jonesLiquidVolume(tank: Tank, level: number): number {
  const empty = tankHeight(tank) - level;
  return level <= empty ? lowerVolume(tank, level) : tankCapacity(tank) - lowerVolume(tank, empty);
}
