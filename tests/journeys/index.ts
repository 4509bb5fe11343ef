import { acceptance } from './acceptance';
import { calculators } from './calculators';
import { disclaimer } from './disclaimer';
import { entries } from './entries';
import type { Journeys } from './operator';
import { referenceTools } from './referenceTools';

export const JOURNEYS: Journeys = {
  ...acceptance,
  ...disclaimer,
  ...entries,
  ...calculators,
  ...referenceTools,
};
