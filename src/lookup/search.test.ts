import * as fc from 'fast-check';
import { GROUP_NAMES, TOOL_LIST } from '@/calc/tools';
import { GLOSSARY, glossarySearch } from './glossary';
import { LONGEST_QUERY } from './search';
import { toolSearch } from './toolSearch';

const tools = (query) => toolSearch.find(query).map(({ id }) => id);
const terms = (query) => glossarySearch.find(query).map(({ term }) => term);

test.each([
  ['MeOH', 'methanol'],
  ['gpm to bpd', 'converter'],
  ['how much propane is in the tank', 'vessel'],
  ['how much methanol is in the tank', 'vessel'],
  ['meg', 'glycol'],
  ['EG', 'glycol'],
  ['JT', 'letdown'],
  ['j-t', 'letdown'],
  ['choke', 'letdown'],
  ['joule thomson', 'letdown'],
  ['line pack', 'linefill'],
  ['LINEPACK', 'linefill'],
  ['depressure', 'blowdown'],
  ['blow-down', 'blowdown'],
  ['KO drum', 'vessel'],
  ['k.o. drum', 'vessel'],
  ['freeze-off', 'hydrate'],
  ['freeze off', 'hydrate'],
  ['methanol rate', 'methanol'],
  ['ID', 'pipe'],
  ['z', 'gas'],
  ['  flare ', 'flare'],
  ['expander', 'expander'],
  ['hydrates', 'hydrate'],
  ['venting', 'blowdown'],
  ['blowdown valve', 'blowdown'],
  ['tank gauge', 'vessel'],
  ['pipe velocity', 'velocity'],
  ['pipe diameter', 'pipe'],
  ['sch 40', 'pipe'],
  ['sch40', 'pipe'],
  ['psi to kPa', 'converter'],
  ['psig', 'converter'],
  ['gallons', 'converter'],
  ['frozen line', 'hydrate'],
  ['100 psi', 'converter'],
  ['freeze at 800 psig', 'hydrate'],
  ['adiabatic', 'blowdown'],
  ['hemispherical', 'vessel'],
  ['Katz chart', 'hydrate'],
  ['hyrdates', 'hydrate'],
  ['flaers', 'flare'],
  ['purge the flare header', 'purge'],
  ['vent the separator', 'blowdown'],
  ['hydrates in the pipeline', 'hydrate'],
  ['flare header', 'flare'],
  ['slug catcher', 'vessel'],
  ['what is the xyzzy of a purge', 'purge'],
])('%j finds %s first', (query, id) => {
  expect(tools(query)[0]).toBe(id);
});

test.each(TOOL_LIST)('$name is in the first three from its third letter, and first when whole', (tool) => {
  for (let end = 3; end < tool.name.length; end += 1)
    expect(tools(tool.name.slice(0, end)).slice(0, 3)).toContain(tool.id);
  expect(tools(tool.name)[0]).toBe(tool.id);
});

test.each(TOOL_LIST)('$name is found by its group, and by each input or output of several words', (tool) => {
  const labels = [...tool.inputs, ...tool.outputs]
    .map(({ label }) => label)
    .filter((label) => /\w\w \w\w/.test(label));
  for (const text of [GROUP_NAMES[tool.group], ...labels]) expect([text, ...tools(text)]).toContain(tool.id);
});

test.each([
  ['methanol', 'methanol'],
  ['blowdown', 'blowdown'],
  ['nitrogen', 'purge'],
  ['velocity', 'velocity'],
  ['schedule', 'pipe'],
  ['vessel', 'vessel'],
  ['hydrates', 'hydrate'],
  ['flares', 'flare'],
  ['separators', 'vessel'],
])('%j survives any dropped, doubled, wrong or swapped letter', (word, id) => {
  for (let at = 1; at < word.length; at += 1) {
    const [head, letter, tail] = [word.slice(0, at), word[at], word.slice(at + 1)];
    const swapped = head.slice(0, -1) + letter + head.slice(-1) + tail;
    for (const slip of [head + tail, head + letter + letter + tail, `${head}q${tail}`, swapped])
      expect([slip, tools(slip)[0]]).toEqual([slip, id]);
  }
});

test('a blank query finds everything, in order', () => {
  expect(toolSearch.find(' ')).toEqual(TOOL_LIST);
  expect(glossarySearch.find('')).toEqual(GLOSSARY);
});

test.each(['xyzzy', 'qwerty', 'asdf jkl', 'zzzz', 'pizza', 'banana bread', '([', '98765', '🔥'])(
  '%j finds nothing',
  (query) => expect([...tools(query), ...terms(query)]).toEqual([]),
);

test('any text is safe, finds nothing twice, and counts only up to the cap', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.lorem(),
    fc.constantFrom('constructor', '__proto__'),
  );
  fc.assert(
    fc.property(text, (query) => {
      for (const found of [tools(query), terms(query)]) expect(found).toEqual([...new Set(found)]);
    }),
  );
  expect(tools(`${'flare'.padEnd(LONGEST_QUERY)}${'methanol '.repeat(10_000)}`)).toEqual(tools('flare'));
});

test.each([
  ['MEG', 'Ethylene glycol (EG)'],
  ['tpr', 'Reduced temperature (Tpr)'],
  ['psig', 'Gauge pressure'],
  ['z', 'Compressibility factor (Z)'],
  ['LEL', 'Lower explosive limit (LEL)'],
  ['mdmt', 'MDMT'],
  ['inhibitors', 'Inhibitor'],
  ['NGL', 'Natural gas liquids (NGL)'],
  ['what is MAWP', 'MAWP'],
  ['dewpoint', 'Dew point'],
  ['vapor loss', 'Vapour loss'],
  ['likely', 'Likely range'],
  ['neilsen', 'Nielsen–Bucklin equation'],
  ['suffocate', 'Nitrogen (N2)'],
  ['Sm³', 'e3m3'],
])('%j finds the term %s first', (query, term) => {
  expect(terms(query)[0]).toBe(term);
});

test('an abbreviation is not found inside or across other words', () => {
  expect(terms('NGL')).not.toContain('Lean glycol');
});

test('every term comes first for its own name, with or without its abbreviation', () => {
  for (const { term } of GLOSSARY)
    for (const query of [term, term.replace(/ \(.*\)/, '')]) expect(terms(query)[0]).toBe(term);
});

test('the glossary is alphabetical, with no term twice', () => {
  const all = terms('');
  expect(all).toEqual([...new Set(all)].sort((a, b) => a.localeCompare(b, 'en')));
  expect(all.length).toBeGreaterThanOrEqual(60);
});
