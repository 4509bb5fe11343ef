import { GLOSSARY, type GlossaryTerm } from './glossary';
import { LONGEST_QUERY } from './search';
import { singular, wordsOf } from './words';

const ABBREVIATION = /[A-Z].*[A-Z]/;

/** Not stemmed, or "condensate" would name condensation. */
const keyOf = (words: readonly string[]): string => singular(words.join(''));

function termsBy(namesOf: (term: GlossaryTerm) => readonly string[]): [string, GlossaryTerm][] {
  return GLOSSARY.flatMap((term) =>
    namesOf(term).map((name): [string, GlossaryTerm] => [keyOf(wordsOf(name)), term]),
  );
}

/** A term's name or abbreviation counts anywhere in a query; its looser keywords, only as the whole of one. */
function listNames(): Record<'anywhere' | 'alone', Map<string, GlossaryTerm>> {
  const names = [
    ...termsBy(({ keywords }) => keywords.filter((keyword) => ABBREVIATION.test(keyword))),
    ...termsBy(({ term }) => term.split(/[()]/).filter(Boolean)),
  ];
  return { anywhere: new Map(names), alone: new Map([...termsBy(({ keywords }) => keywords), ...names]) };
}

let names: ReturnType<typeof listNames> | undefined;

/** The glossary term that a query names. Of several, the one named in the most words, and then the first. */
export function termNamedBy(query: string): GlossaryTerm | undefined {
  const words = wordsOf(query.slice(0, LONGEST_QUERY));
  for (let count = words.length; count > 0; count -= 1) {
    names ??= listNames();
    const terms = count === words.length ? names.alone : names.anywhere;
    for (let at = 0; at + count <= words.length; at += 1) {
      const term = terms.get(keyOf(words.slice(at, at + count)));
      if (term) return term;
    }
  }
  return undefined;
}
