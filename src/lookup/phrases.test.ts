import { readFileSync } from 'node:fs';
import { toolSearch } from './toolSearch';

/**
 * Model-written and model-labelled phrases, as "tool|other right tool: phrase; phrase". The held-out ones were
 * written after the weights and keywords were set. Before tuning on them, move them and write new ones.
 */
function phrasesIn(file) {
  const lines = readFileSync(`${__dirname}/../../tests/fixtures/${file}`, 'utf8').trim().split('\n');
  return lines.flatMap((line) => {
    const [toolIds, phrases] = line.split(': ');
    return phrases.split('; ').map((phrase) => ({ phrase, right: toolIds.split('|') }));
  });
}

describe.each([
  ['searchTuned.txt', 0.9],
  ['searchHeldOut.txt', 0.9],
  ['searchHeldOutSlips.txt', 0.9],
  // Each of these names a job and the equipment that it is done on.
  ['searchHeldOutJobs.txt', 0.8],
])('%s', (file, firstShare) => {
  test.each([
    [1, firstShare],
    [3, 0.97],
  ])('the right tool is in the first %d for a share of %d', (places, share) => {
    const phrases = phrasesIn(file);
    const missed = phrases.filter(({ phrase, right }) => {
      const found = toolSearch.find(phrase).slice(0, places);
      return !found.some(({ id }) => right.includes(id));
    });
    expect(phrases.length).toBeGreaterThan(60);
    expect(missed.length > phrases.length * (1 - share) ? missed : []).toEqual([]);
  });
});
