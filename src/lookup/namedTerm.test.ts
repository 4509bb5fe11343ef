import { GLOSSARY } from './glossary';
import { termNamedBy } from './namedTerm';

test.each([
  ['mawp', 'MAWP'],
  ['what is a dead leg?', 'Dead leg'],
  ['what does BDV stand for', 'Blowdown'],
  ['define enthalpy', 'Enthalpy'],
  ['dewpoint', 'Dew point'],
  ['pigs', 'Pig'],
  ['condensate', 'Condensate'],
  ['condensation', 'Condensation'],
  ['hydrate temperature at 800 psi', 'Hydrate temperature'],
  ['hydrates in the pipeline', 'Hydrate'],
  ['scrubber', 'Knockout drum'],
  ['level in the scrubber', undefined],
  ['pressure', undefined],
  ['xyzzy', undefined],
  ['constructor', undefined],
  [' ', undefined],
])('%j names %s', (query, term) => {
  expect(termNamedBy(query)?.term).toBe(term);
});

test('every term is named by its own name, with or without its abbreviation', () => {
  for (const { term } of GLOSSARY)
    for (const query of [term, term.replace(/ \(.*\)/, '')]) expect(termNamedBy(query)?.term).toBe(term);
});
