/** Page text that the two Z methods share. */
export const Z_NOTES = [
  'The virial equation is used where Ppr is under 0.2 or Tpr is under 1.15, if it gives 0.80 or more, and always where Tpr is under 1.05. Kareem is used elsewhere.',
  'Gas properties first tests for liquid, and gives no Z for one. A single gas is tested with the Lee–Kesler (1975) vapour pressure, and a mixture with Wilson’s K-values.',
];

export const REDUCED_SYMBOLS = [
  'Tpr: absolute temperature ÷ the gas’s pseudo-critical temperature. Near 1, the gas is close to turning liquid.',
  'Ppr: absolute pressure ÷ the gas’s pseudo-critical pressure. The higher it is, the denser the gas.',
];
