import { evaluateForm } from '@/calc';
import { TOOLS } from '@/calc/tools';
import { buildForm } from '@/domain/form';
import { INITIAL_SETTINGS } from '@/domain/settings';
import { logText } from './logText';
import { describeOutputs } from './outputText';
import { noteLines } from './statusText';

function textsOf(toolId, typed = {}, settings = {}) {
  const entries = Object.entries(typed).map(([key, text]) => {
    const [value, unit = ''] = text.split(' ');
    return [key, { value, unit }];
  });
  const form = buildForm(TOOLS[toolId], Object.fromEntries(entries), { ...INITIAL_SETTINGS, ...settings });
  const result = evaluateForm(form);
  return {
    notes: noteLines(form, result, describeOutputs(form, result)).join('\n'),
    copy: logText(form, result),
  };
}

test.each([
  ['hydrate', { pressure: '150 psig' }, {}, false],
  ['hydrate', { pressure: '149 psig' }, {}, true],
  ['hydrate', { pressure: '1000 kPag' }, {}, true],
  ['hydrate', { pressure: '100 psia' }, {}, false],
  ['hydrate', { pressure: '600 psig' }, { atmPressureKpa: 84 }, true],
  ['vessel', {}, { atmPressureKpa: 84 }, false],
  ['flare', {}, {}, true],
  ['purge', {}, {}, true],
  ['converter', { pressure: '5000 psia' }, {}, true],
  ['converter', { category: 'length' }, {}, false],
])('%s with %j and %j names the atmosphere: %s. Its copy always does', (toolId, typed, settings, isNamed) => {
  const { notes, copy } = textsOf(toolId, typed, settings);
  expect(notes.includes('Atmosphere in use')).toBe(isNamed);
  expect(copy).toMatch(/Atmosphere in use: 1\d\.\d+ psia/);
});

test('each standard base is stated once, for typed and shown units alike', () => {
  expect(textsOf('velocity').notes.match(/.* at 60 °F.*/g)).toEqual(['MMSCFD is at 60 °F and 14.696 psia.']);
  expect(textsOf('velocity', { flow: '560 e3m3/d' }).notes).toMatch(
    /MMSCFD is at 60 °F and 14.696 psia.\ne3m3\/d is at 15 °C and 101.325 kPa./,
  );
});
