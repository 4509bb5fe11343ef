/** °R at 0 °F. */
export const RANKINE_OFFSET = 459.67;
export const PA_PER_PSI = 6894.757293168;
export const AIR_MOLAR_MASS = 28.9655;

/** The base of a standard cubic foot. */
export const STANDARD_PSIA = 14.696;
export const STANDARD_RANKINE = 519.67;
export const SCF_PER_LBMOL = 379.48276;

/** The gas constant in psia·ft³/(lbmol·°R). */
export const R_VOLUME = 10.731577;
/** The gas constant in ft²·lb/(s²·lbmol·°R). */
export const R_SPEED = 49720.07;
/** The gas constant in Btu/(lbmol·°R). */
export const R_HEAT = 1.985875;

export const METHANOL_MOLAR_MASS = 32.04;
export const WATER_MOLAR_MASS = 18.015;
/** °F */
export const FREEZING = 32;
