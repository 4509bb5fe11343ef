import { acceptance } from './acceptance';
import { calculators } from './calculators';
import { disclaimer } from './disclaimer';
import { entries } from './entries';
import { handOffs } from './handOffs';
import type { Journeys } from './operator';
import { ownGas } from './ownGas';
import { referenceTools } from './referenceTools';
import { resultCard } from './resultCard';
import { searching } from './searching';
import { secondCases } from './secondCases';
import { settingsToMake } from './settingsToMake';

export const JOURNEYS: Journeys = {
  ...acceptance,
  ...disclaimer,
  ...entries,
  ...calculators,
  ...resultCard,
  ...handOffs,
  ...secondCases,
  ...ownGas,
  ...settingsToMake,
  ...referenceTools,
  ...searching,
};
