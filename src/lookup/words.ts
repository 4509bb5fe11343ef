import { stem } from 'porter2';

/** Words that say nothing about what is wanted. */
const FILLER = new Set(
  `
  a about after an and any are as at be before by calc calculate calculation calculator can check do does
  find for from get go going has have how i if in into is it its keep keeps many me much my need needed no
  not of on or our over per should than that the there this through to tool too use used we what whats when
  where which why will with work you your
  `.match(/\w+/g),
);

/** Names of what a job is done on. They point to no tool; they only give way to the other words of a query. */
const EQUIPMENT = new Set(
  `
  accumulator bullet catcher chiller choke contactor drum expander flare flash header kettle knockout ko
  line pipe pipeline pot regulator scrubber separator slug stack sump surge tank tower treater valve vessel
  wellhead
  `.match(/\w+/g),
);

export const singular = (word: string): string => word.replace(/s+$/, '');

export const isEquipment = (word: string = ''): boolean => EQUIPMENT.has(singular(word));

/** Other ways to write a word that the app uses. */
const SPELLINGS = new Map(
  Object.entries({
    bbl: ['barrel'],
    cm: ['centimetre', 'centimeter'],
    flare: ['flair'],
    ft: ['feet', 'foot'],
    ft3: ['cubic', 'cf', 'cu'],
    gal: ['gallon'],
    gauge: ['gage'],
    kg: ['kilogram', 'kilo'],
    km: ['kilometre', 'kilometer'],
    kpag: ['kpa', 'kilopascal'],
    kw: ['kilowatt'],
    l: ['litre', 'liter'],
    lb: ['pound', 'lbs'],
    m: ['metre', 'meter'],
    m3: ['cubic', 'cube'],
    mi: ['mile'],
    min: ['minute'],
    mm: ['millimetre', 'millimeter'],
    mmscf: ['mmcf'],
    mmscfd: ['mmcfd'],
    mpag: ['mpa'],
    mscf: ['mcf'],
    mscfd: ['mcfd'],
    oz: ['ounce'],
    psig: ['psi'],
    qt: ['quart'],
    schedule: ['sch', 'sched'],
    sulphide: ['sulfide'],
    temperature: ['temp'],
    vapour: ['vapor'],
    volume: ['vol'],
  }),
);

/** A number parts from its unit, as in "100psi" and "sch40", but not in a formula such as H2S or e3m3. */
const WORD = /[a-z]{2,}(?=\d\d)|[a-z][a-z0-9]*|\d+/g;

/** The words that tell. Filler alone is kept, since it may begin a word, as "me" does "methanol". */
export function wordsOf(text: string): string[] {
  const plain = text.toLowerCase().replace(/[.'’]/g, '').replace(/²/g, '2').replace(/³/g, '3');
  const words = plain.match(WORD) ?? [];
  const telling = words.filter((word) => !FILLER.has(word));
  return telling.length > 0 ? telling : words;
}

/** What the index holds for a word. The whole word stays beside its stem, so that a half-typed ending matches. */
export function formsOf(word: string): string[] {
  return [word, ...(SPELLINGS.get(word) ?? [])].flatMap((spelling) => [spelling, stem(spelling)]);
}

/** As one term, so that "line pack" and "linepack" are alike, and a phrase beats its scattered words. */
export const joined = (words: readonly string[]): string => words.map((word) => stem(word)).join('');

export function pairsOf(words: readonly string[]): string[] {
  return words.slice(1).map((_, at) => joined(words.slice(at, at + 2)));
}

/** The word with each two neighbouring letters swapped: one slip, which edit distance counts as two. */
export function swapsOf(word: string): string[] {
  return [...word.slice(1)].map((letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2));
}
