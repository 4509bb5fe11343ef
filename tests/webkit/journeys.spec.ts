import { acceptance } from '@tests/journeys/acceptance';
import { entries } from '@tests/journeys/entries';
import { handOffs } from '@tests/journeys/handOffs';
import { type } from '@tests/journeys/operator';
import { test } from './webkitOperator';

for (const [name, journey] of Object.entries({ ...entries, ...handOffs, ...acceptance }))
  test(name, ({ app }) => journey(app));

test('once ready offline, a link opens with the server gone, and holds what was typed', async ({ app }) => {
  await app.launch('/settings');
  await app.sees('Ready offline');
  await app.goOffline();
  await app.relaunch('/tool/linefill');
  await type(app, { id: '4.026', length: '1000' });
  await app.tap('Back');
  await app.relaunch('/tool/linefill');
  await app.reads('result-value', '88.4');
  await app.relaunch('/settings');
  await app.sees('Ready offline');
});
