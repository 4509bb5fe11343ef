import { TOOLS } from '@/calc/tools';
import { tapEach, type } from '@tests/journeys/operator';
import { phone } from './phoneOperator';

test('a screen that throws on a stored number offers Reset inputs, and other tools keep theirs', async () => {
  const { compute } = TOOLS.flare;
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(TOOLS.flare, 'compute').mockImplementation((given, work) => {
    if (given.flow === 13) throw new Error('A fault in the tool');
    return compute(given, work);
  });
  await phone.launch('/tool/hydrate');
  await type(phone, { pressure: '777' });
  await phone.relaunch('/tool/flare');
  await type(phone, { flow: '13' });
  await phone.sees('This screen could not be shown');

  await phone.relaunch('/tool/flare');
  await phone.sees('This screen could not be shown');
  await phone.tap('Reset inputs');
  await phone.holds('input-flow', '20');
  await tapEach(phone, 'Back', 'Hydrate temperature');
  await phone.holds('input-pressure', '777');
});
