import { JOURNEYS } from '@tests/journeys';
import { test } from './browserOperator';

for (const [name, journey] of Object.entries(JOURNEYS)) test(name, ({ app }) => journey(app));
