import { chooseResultUnit } from '@/domain/resultUnits';
import { deliveries, handedTo } from '@tests/support/handOver';
import { formOf } from '@tests/support/run';
import { deliveriesFrom, evaluateForm } from './index';

test('the sheet lists what each field will hold', () => {
  expect(deliveries('hydrate', { temperature: 40 })[0].lines).toEqual([
    'Required depression: emptied',
    'Pressure at the coldest point: 600 psig',
    'Coldest temperature: 40 °F',
    'Gas gravity (air = 1): 0.65',
  ]);
  expect(deliveries('pipe')[2].lines).toEqual(['System: Pipeline', 'Inside diameter: 6.065 in']);
});

test('an empty field empties the receiver’s, so that nothing stays from another case', () => {
  expect(handedTo('methanol', 'hydrate')).toMatchObject({ temperature: ['', 'degF'] });
});

test('an output goes in the unit that it is shown in', () => {
  const form = formOf('vessel', {});
  const inBarrels = { ...form, values: chooseResultUnit(form.outputs[0], 'bbl', form.settings) };
  expect(deliveriesFrom(inBarrels, evaluateForm(inBarrels))[1].edits).toEqual({
    volume: { value: '110.789', unit: 'bbl' },
  });
});

test('nothing is sent while a field is at fault, or an output has no value', () => {
  expect(deliveries('hydrate', { sg: 'x' })).toEqual([]);
  expect(deliveries('letdown', { t1: -80 })).toEqual([]);
});
