const wordsOf = (text: string): string[] => text.toLowerCase().match(/[a-z0-9]+/g) ?? [];

/** Every run of neighbouring words, joined, so that "freeze-off", "freeze off" and "freezeoff" are alike. */
function runsOf(phrases: readonly string[]): string[] {
  return phrases
    .map(wordsOf)
    .flatMap((words) =>
      words.flatMap((_, start) =>
        words.slice(start).map((__, more) => words.slice(start, start + more + 1).join('')),
      ),
    );
}

/** Shorter fragments would match inside nearly every word. */
const SHORTEST_FRAGMENT = 3;

type Indexed = readonly [name: string[], keywords: string[]];

/** Lower is better; −1 is no match. */
function rankOf([name, keywords]: Indexed, words: readonly string[]): number {
  const query = words.join('');
  const begins = (runs: string[], start: string): boolean => runs.some((run) => run.startsWith(start));
  return [
    () => name.includes(query),
    () => keywords.includes(query),
    () => begins(name, query),
    () => begins(keywords, query),
    () => words.every((word) => begins(name, word) || begins(keywords, word)),
    () => query.length >= SHORTEST_FRAGMENT && [...name, ...keywords].some((run) => run.includes(query)),
  ].findIndex((matches) => matches());
}

/** Makes a search that ignores case and hyphens, and puts whole words first. An empty query finds everything. */
export function searchOver<Item>(
  items: readonly Item[],
  describe: (item: Item) => { name: string; keywords: readonly string[] },
): (query: string) => readonly Item[] {
  let index: Indexed[] | undefined;
  return (query) => {
    if (query.trim() === '') return items;
    const words = wordsOf(query);
    if (words.length === 0) return [];
    index ??= items.map(describe).map(({ name, keywords }) => [runsOf([name]), runsOf(keywords)]);
    const ranks = index.map((entry) => rankOf(entry, words));
    return items
      .map((item, at) => ({ item, at, rank: ranks[at] ?? -1 }))
      .filter(({ rank }) => rank >= 0)
      .sort((a, b) => a.rank - b.rank || a.at - b.at)
      .map(({ item }) => item);
  };
}
