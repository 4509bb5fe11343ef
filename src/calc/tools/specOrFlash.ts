import { exceeds } from '../numeric/tolerance';

interface Outlets {
  /** °F, by the specification's method, and whether the case is inside that method's ranges. */
  t2: number;
  isInRange: boolean;
}

/** The rule that Letdown and Turboexpander share: the specification's method leads in range and near the flash. */
export function specLeads({ t2, isInRange }: Outlets, flashed: number, within: number): boolean {
  return isInRange && !exceeds(Math.abs(t2 - flashed), within);
}
