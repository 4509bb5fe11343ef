import { JOURNEYS } from '@tests/journeys';
import { phone } from './phoneOperator';

test.each(Object.entries(JOURNEYS))('%s', (_, journey) => journey(phone));
