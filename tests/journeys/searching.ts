import assert from 'node:assert/strict';
import type { Journeys } from './operator';

export const searching: Journeys = {
  'Home puts the right tool first for a plural, a slip, a unit or a question': async (app) => {
    await app.launch('/');
    for (const [phrase, toolId] of [
      ['hydrates', 'hydrate'],
      ['hyrdates', 'hydrate'],
      ['purge the flare header', 'purge'],
      ['frozen line', 'hydrate'],
      ['pipe velocity', 'velocity'],
      ['blowdwon valve', 'blowdown'],
      ['sch 40', 'pipe'],
      ['psi to kPa', 'converter'],
      ['how much nitrogen do I need?', 'purge'],
    ] as const) {
      await app.fill('search', phrase);
      assert.equal((await app.tiles())[0], toolId, phrase);
    }
    await app.tapId('tile-purge');
    await app.holds('input-c0', '20.9');
  },

  'Home offers the term that a search names, and opens its definition': async (app) => {
    await app.launch('/');
    await app.fill('search', 'what is a dead leg');
    await app.tapId('named-term');
    await app.sees(/A branch of pipe with no flow/);
    await app.tap('Close');
    await app.fill('search', 'pressure');
    await app.lacks('named-term');
    await app.fill('search', 'pig');
    await app.tapId('named-term');
    await app.seesNo(/A branch of pipe with no flow/);
    await app.sees(/A plug pushed through a pipeline/);
  },

  'the glossary finds a plural and an abbreviation, and says when nothing matches': async (app) => {
    await app.launch('/tool/glossary');
    await app.fill('search', 'inhibitors');
    await app.reads('terms', /^Inhibitor/);
    await app.fill('search', 'NGL');
    await app.sees('Natural gas liquids (NGL)');
    await app.seesNo('Lean glycol');
    await app.fill('search', 'xyzzy');
    await app.sees(/No term matches/);
    await app.tap('Clear search');
    await app.reads('terms', /^Absolute pressure/);
  },
};
