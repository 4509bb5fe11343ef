import MiniSearch, { type QueryCombination } from 'minisearch';
import { stem } from 'porter2';
import { formsOf, isEquipment, joined, pairsOf, singular, swapsOf, wordsOf } from './words';

export const LONGEST_QUERY = 80;

/** The text that finds an item, from the most telling to the least. */
export interface Description {
  name: string;
  keywords: readonly string[];
  details: readonly string[];
  mentions: readonly string[];
}

export interface Search<Item> {
  /** The matches, best first. A blank query finds every item, in its own order. */
  find: (query: string) => readonly Item[];
  /** Builds the index, so that the first query need not. */
  prepare: () => void;
}

/** Matches add up: a whole word of the name is also a beginning, and a one-word keyword is also a part. */
const BOOSTS = { name: 1.3, keywords: 1.1, keyParts: 1.3, details: 0.8, mentions: 0.3, phrases: 1.5 };
type Field = keyof typeof BOOSTS;

/** A match that scores under this share of the best one is left out. */
const WEAKEST_SHARE = 0.06;

/** "Line pack at 800 psi" is not about psi. */
const UNIT_WEIGHT = 0.3;

/** "Purge the flare header" is about purging. The words that name equipment share this weight. */
const EQUIPMENT_WEIGHT = 0.4;

const once = (terms: string[]): string => [...new Set(terms)].join(' ');

const isNumber = (word: string = ''): boolean => /^\d+$/.test(word);

const termsIn = (texts: readonly string[][]): string => once([...new Set(texts.flat())].flatMap(formsOf));

function fieldsOf(description: Description): Record<Field, string> {
  const split = (texts: readonly string[]): string[][] => [...new Set(texts)].map(wordsOf);
  const name = wordsOf(description.name);
  const unbracketed = wordsOf(description.name.replace(/\(.*\)/, ''));
  const keywords = split(description.keywords);
  const details = split(description.details);
  return {
    name: termsIn([name]),
    keywords: once(keywords.flatMap((words) => (words.length > 1 ? joined(words) : words.flatMap(formsOf)))),
    keyParts: termsIn(keywords),
    details: termsIn(details),
    mentions: termsIn(split(description.mentions)),
    phrases: once([joined(unbracketed), ...[name, ...keywords, ...details].flatMap(pairsOf)]),
  };
}

function buildIndex(descriptions: readonly Description[]): MiniSearch {
  const index = new MiniSearch({
    fields: Object.keys(BOOSTS),
    tokenize: (terms) => terms.split(' '),
    searchOptions: { boost: BOOSTS, bm25: { k: 1.2, b: 0.3, d: 0.5 }, weights: { prefix: 0.8, fuzzy: 0.6 } },
  });
  index.addAll(descriptions.map((description, id) => ({ id, ...fieldsOf(description) })));
  return index;
}

/** The ways to read a word, from the strictest. Short words get no slip: "NGL" is not "gal", nor "well" "wall". */
function readingsOf(word: string, isAlone: boolean): QueryCombination[] {
  const begun = (...fields: Field[]): QueryCombination => ({ queries: [word], prefix: true, fields });
  // The index need not hold a word's plural, so a slip is looked for in its singular too.
  const misspelt = (shortest: number): string[] =>
    [...new Set([word, singular(word)])].filter(({ length }) => length >= shortest);
  // Among mere mentions, nearly any word has a near neighbour.
  const slipped = (queries: string[], fuzzy: number): QueryCombination => ({
    queries,
    fuzzy,
    fields: ['name', 'keywords', 'keyParts', 'details', 'phrases'],
    boost: { ...BOOSTS, name: 2 * BOOSTS.name },
  });
  return [
    { queries: [stem(word), begun('name')] },
    begun('keywords', 'keyParts', 'details', 'mentions'),
    slipped(word.length >= 4 ? swapsOf(word).map((swapped) => stem(swapped)) : [], 0),
    slipped(misspelt(isAlone ? 4 : 5), 1),
    begun('phrases'),
    slipped(misspelt(7), 2),
  ];
}

function weightOf(words: readonly string[], at: number): number {
  if (isNumber(words[at - 1])) return UNIT_WEIGHT;
  return isEquipment(words[at]) ? EQUIPMENT_WEIGHT / words.filter(isEquipment).length : 1;
}

/** The strictest reading that matches. A word counts for less if many items share it. */
function readWord(words: readonly string[], at: number, index: MiniSearch): QueryCombination[] {
  const weight = weightOf(words, at);
  for (const reading of readingsOf(words[at] ?? '', words.length === 1)) {
    const items = index.search(reading).length;
    if (items > 0) return [{ queries: [reading], boostTerm: () => weight / Math.sqrt(items) }];
  }
  return [];
}

function readQuery(text: string, index: MiniSearch): QueryCombination {
  const words = wordsOf(text.slice(0, LONGEST_QUERY));
  return {
    queries: [
      // Among other words, a number counts only in a phrase, such as "sch 40".
      ...words.flatMap((word, at) => (isNumber(word) && words.length > 1 ? [] : readWord(words, at, index))),
      once(pairsOf(words).filter((_, at) => !words.slice(at, at + 2).every(isEquipment))),
      { queries: [joined(words)], fields: ['phrases'] },
    ],
  };
}

/** Makes a search that allows for word endings, half-typed words, typing slips and words that match nothing. */
export function searchOver<Item>(
  items: readonly Item[],
  describe: (item: Item) => Description,
): Search<Item> {
  let built: MiniSearch | undefined;
  const prepare = (): MiniSearch => (built ??= buildIndex(items.map(describe)));
  const find = (query: string): readonly Item[] => {
    if (query.trim() === '') return items;
    const index = prepare();
    const matches = index.search(readQuery(query, index));
    const least = (matches[0]?.score ?? 0) * WEAKEST_SHARE;
    return matches.filter(({ score }) => score >= least).flatMap(({ id }) => items[id] ?? []);
  };
  return { find, prepare };
}
