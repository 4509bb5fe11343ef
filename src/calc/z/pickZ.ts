import { kareemCompressibility } from '../methods/kareemZ';
import { pitzerAbbottCompressibility } from '../methods/virialZ';

/** The virial equation for low pressure and vapours, and Kareem for the rest. It names no method and raises no flag. */
export function pickZ(tpr: number, ppr: number, omega: number): { isVirial: boolean; z: number } {
  const virial = pitzerAbbottCompressibility(tpr, ppr, omega);
  const isVirial = tpr < 1.05 || ((ppr < 0.2 || tpr < 1.15) && virial >= 0.8);
  return { isVirial, z: isVirial ? virial : kareemCompressibility(tpr, ppr) };
}
