import type { LikelyFit } from './likelyFit';
import fits from './likelyFits.json';
import figures from './studyFigures.json';

/** A comparison of the engine with reference answers. `npm run accuracy` writes its figures. */
export interface Study {
  /** What was measured. */
  subject: string;
  against: string;
  /** Errors are temperature differences in °F, lb/MMscf of water, or percentages of the reference. */
  measure: 'difference' | 'waterContent' | 'percent';
  ruleOfThumb?: string;
}

/** Errors are estimate minus reference, over the points that raise no range flag. */
export interface StudyFigures {
  points: number;
  flaggedPercent: number;
  /** The mean size of the error. */
  mean: number;
  /** The mean error with its sign. */
  bias: number;
  lowest: number;
  highest: number;
  ruleOfThumbMean?: number;
  /** Where it has a likely range: how often that held on rows that its fit had not seen, and its mean width. */
  heldPercent?: number;
  width?: number;
}

const NEQSIM = 'NeqSim 3.24 (SRK-CPA)';
const NEQSIM_FLOOR = `${NEQSIM}, which reads low`;

const zStudy = (subject: string): Study => ({
  subject,
  against: 'CoolProp 7.1.0, a reference equation of state',
  measure: 'percent',
  ruleOfThumb: 'Z = 0.9',
});

const inhibitorStudy = (subject: string): Study => ({
  subject,
  against: 'the depression that the strength delivers in NeqSim 3.24 (SRK-CPA)',
  measure: 'difference',
});

const blowdownStudy = (subject: string): Study => ({
  subject,
  against: 'a CoolProp real-gas model of a vessel with a steel wall',
  measure: 'percent',
});

const letdownStudy = {
  against: 'CoolProp 7.1.0 at constant enthalpy, with condensation',
  measure: 'difference',
  ruleOfThumb: '7 °F per 100 psi',
} as const;

const expanderStudy = {
  against: 'CoolProp 7.1.0, real gas with condensation',
  measure: 'difference',
} as const;

const PLAIN = {
  hydrate: {
    subject: 'Hydrate temperature',
    against: 'NeqSim 3.24 (SRK-CPA), a full hydrate model',
    measure: 'difference',
    ruleOfThumb: '°F = 8.9 × psia^0.285',
  },
  methanol: inhibitorStudy('Depression by methanol'),
  glycol: inhibitorStudy('Depression by glycol'),
  deepMethanol: inhibitorStudy('Depression by methanol, at Nielsen–Bucklin’s strength'),
  vapourLoss: { subject: 'Methanol lost to the gas', against: NEQSIM_FLOOR, measure: 'percent' },
  dose: {
    subject: 'Total methanol, with the usual margin',
    against: NEQSIM_FLOOR,
    measure: 'percent',
  },
  water: { subject: 'Water in saturated gas', against: NEQSIM, measure: 'percent' },
  coldWater: { subject: 'Water in saturated gas below 60 °F', against: NEQSIM, measure: 'waterContent' },
  pipeline: {
    subject: 'Pipeline blowdown time',
    against: 'a 24-cell isothermal flow model with wall friction',
    measure: 'percent',
  },
  letdown: { ...letdownStudy, subject: 'Letdown outlet, by whichever method leads' },
  letdownCoefficient: { ...letdownStudy, subject: 'Letdown outlet, where the JT coefficient leads' },
  expander: { ...expanderStudy, subject: 'Expander outlet, by whichever method leads' },
  expanderFormula: { ...expanderStudy, subject: 'Expander outlet, by the ideal-gas formula' },
  expanderFlash: { ...expanderStudy, subject: 'Expander outlet, by the flash' },
  blowdownIsothermal: blowdownStudy('Isothermal blowdown time'),
  blowdownAdiabatic: blowdownStudy('Adiabatic blowdown time'),
  propane: { subject: 'Propane circulation', against: 'CoolProp 7.1.0', measure: 'percent' },
  chiller: {
    subject: 'Chiller duty from gas flow',
    against: 'CoolProp 7.1.0, with condensation',
    measure: 'percent',
  },
  zKareem: zStudy('Z from an analysis, by Kareem'),
  zVirial: zStudy('Z from an analysis, by the virial equation'),
  zGravity: zStudy('Z of sweet gas from its gravity'),
  acidWater: { subject: 'Water in saturated gas with CO2 and H2S', against: NEQSIM, measure: 'percent' },
} satisfies Record<string, Study>;

const described = (study: Study, subject: string): Study => ({
  ...study,
  subject: `${subject}, with N2, CO2 and H2S`,
});

const STUDIES = {
  ...PLAIN,
  hydrateDescribed: {
    ...described(PLAIN.hydrate, 'Hydrate temperature'),
    against: 'NeqSim 3.24 (SRK-CPA), with its PVTsim-type hydrate model for sour gas',
  },
  letdownDescribed: described(PLAIN.letdown, 'Letdown outlet'),
  expanderDescribed: described(PLAIN.expander, 'Expander outlet'),
  chillerDescribed: described(PLAIN.chiller, 'Chiller duty'),
  blowdownIsothermalDescribed: described(PLAIN.blowdownIsothermal, 'Isothermal blowdown time'),
  blowdownAdiabaticDescribed: described(PLAIN.blowdownAdiabatic, 'Adiabatic blowdown time'),
  pipelineDescribed: described(PLAIN.pipeline, 'Pipeline blowdown time'),
  zGravityDescribed: described(PLAIN.zGravity, 'Z from gravity'),
};

export type StudyId = keyof typeof STUDIES;

export function findStudy(id: StudyId): Study & StudyFigures {
  return { ...STUDIES[id], ...(figures as Record<StudyId, StudyFigures>)[id] };
}

/** The studies whose tables give a likely range. */
export type FitId = keyof typeof fits;

export const LIKELY_FITS: Record<FitId, LikelyFit> = fits;

/** A fit for gases known by their gravity alone. Each has a twin for described gases. */
export type GravityFit = { [Id in FitId]: `${Id}Described` extends FitId ? Id : never }[FitId];

export const hasDescribedTwin = (fit: FitId): boolean => `${fit}Described` in fits;

/** The quantities by which a fit places a case. */
export type AxisOf<Id extends FitId> = keyof (typeof fits)[Id]['knots'];

/** Where a case falls in one of those tables. */
export type Placing = { [Id in FitId]: { fit: Id; at: Record<AxisOf<Id>, number> } }[FitId];
