import { searchGlossary } from './glossary';
import { searchTools } from './toolSearch';

test.each([
  ['MeOH', 'methanol'],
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
])('%j finds %s first', (query, id) => {
  expect(searchTools(query)[0].id).toBe(id);
});

test('an empty query finds every tool, and nonsense finds none', () => {
  expect([' ', 'xyzzy', '(['].map((query) => searchTools(query).length)).toEqual([16, 0, 0]);
});

test.each([
  ['MEG', 'Ethylene glycol (EG)'],
  ['tpr', 'Reduced temperature (Tpr)'],
  ['psig', 'Gauge pressure'],
  ['z', 'Compressibility factor (Z)'],
  ['LEL', 'Lower explosive limit (LEL)'],
  ['mdmt', 'MDMT'],
  ['Sm³', 'e3m3'],
])('%j finds the term %s first', (query, term) => {
  expect(searchGlossary(query)[0].term).toBe(term);
});

test('the glossary is alphabetical, with no term twice', () => {
  const terms = searchGlossary('').map(({ term }) => term);
  expect(terms).toEqual([...new Set(terms)].sort((a, b) => a.localeCompare(b, 'en')));
  expect(terms.length).toBeGreaterThanOrEqual(60);
});
