/** A native build runs ready-made bytecode, so it has little to gain from the browser's rehearsal. */
export function Rehearsal(): null {
  return null;
}
