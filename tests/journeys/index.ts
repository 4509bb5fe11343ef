import { acceptance } from './acceptance';
import { calculators } from './calculators';
import { disclaimer } from './disclaimer';
import type { Journeys } from './operator';
import { referenceTools } from './referenceTools';

export const JOURNEYS: Journeys = { ...acceptance, ...disclaimer, ...calculators, ...referenceTools };
