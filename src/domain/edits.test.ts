import { evaluateTool } from '@/calc';
import { TOOL_LIST, TOOLS } from '@/calc/tools';
import { formOf, run, valuesOf } from '@tests/support/run';
import { applyEdits, keptOnReset, mergeEdits } from './edits';
import { markOf } from './form';
import { INITIAL_SETTINGS } from './settings';

const edit = (tool, values, fields) => applyEdits(TOOLS[tool], values, valuesOf(tool, fields), 'field');
const examplesAfter = (tool, ...steps) =>
  evaluateTool(
    tool,
    steps.reduce((values, fields) => edit(tool, values, fields), {}),
    INITIAL_SETTINGS,
  ).examples;

test('an example stays one until it is typed, even as the same number', () => {
  expect(examplesAfter('hydrate')).toEqual(['pressure', 'gravity']);
  expect(examplesAfter('hydrate', { temperature: 40 })).toEqual(['pressure', 'gravity']);
  expect(examplesAfter('hydrate', { pressure: [614.696, 'psia'] })).toEqual(['pressure', 'gravity']);
  expect(examplesAfter('hydrate', { pressure: 600 })).toEqual(['gravity']);
  expect(examplesAfter('hydrate', { pressure: 600 }, { pressure: [614.696, 'psia'] }, { sg: 0.65 })).toEqual(
    [],
  );
});

test('every default is an example, a zero too, but for the usual constants and hidden fields', () => {
  const unmarked = TOOL_LIST.filter(({ listsUnits }) => !listsUnits).flatMap(({ id, inputs }) =>
    inputs
      .filter((input) => input.defaults && !markOf(formOf(id, {}), input))
      .map(({ key }) => `${id}.${key}`),
  );
  expect(unmarked.join(' ')).toBe(
    'methanol.lean methanol.margin glycol.margin expander.k blowdown.back blowdown.k blowdown.cd purge.vent velocity.c flare.k flare.limit',
  );
  expect(run('glycol').examples).toEqual(expect.arrayContaining(['free water', 'lean glycol strength']));
  expect(run('glycol', { waterFrom: 'rate' }).examples).not.toContain('free water');
  expect(run('converter').examples).toEqual([]);
  expect(run('gas').examples).toEqual(['pressure', 'temperature']);
  expect(run('gas', { gas: 'mixture' }).examples).toEqual(['analysis', 'pressure', 'temperature']);
});

test('the converter’s Reset clears only the category on screen', () => {
  const kept = keptOnReset(formOf('converter', { category: 'length', length: 7, pressure: 55 }));
  expect(kept).toEqual(valuesOf('converter', { category: 'length', pressure: 55 }));
  expect(keptOnReset(formOf('purge', { mode: 'cycles', volume: 7 }))).toEqual({});
});

test('two windows that each type in one tool both keep what they typed', () => {
  const [here, there] = [edit('letdown', {}, { p1: 900 }), edit('letdown', {}, { t1: 70, mdmt: -20 })];
  expect(mergeEdits({}, here, there)).toMatchObject(valuesOf('letdown', { p1: 900, t1: 70, mdmt: -20 }));
  expect(mergeEdits(here, here, {})).toEqual({});
});
