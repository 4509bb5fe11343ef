import assert from 'node:assert/strict';
import { accepted, FRESH_INSTALL, type Journeys } from './operator';

const NOT_ACCEPTED = {
  'a fresh install': FRESH_INSTALL,
  'another version': accepted({ disclaimerVersion: 0 }),
  'no time of acceptance': accepted({ disclaimerAcceptedAt: null }),
  'corrupt settings': { settings: '{"disclaimerVersion":1,' },
  'settings of the wrong shape': { settings: '{"disclaimerVersion":"1","disclaimerAcceptedAt":true}' },
};

export const disclaimer: Journeys = {
  ...Object.fromEntries(
    Object.entries(NOT_ACCEPTED).map(([state, rows]): [string, Journeys[string]] => [
      `with ${state}, a deep link waits for the disclaimer and then goes on`,
      async (app) => {
        await app.launch('/tool/methanol', rows);
        await app.sees('I understand');
        await app.lacks('result-panel');
        await app.tap('I understand');
        await app.sees('Methanol injection');
        const settings = JSON.parse((await app.storedRows()).settings ?? '');
        assert.equal(settings.disclaimerVersion, 1);
        assert.ok(Math.abs(Date.parse(settings.disclaimerAcceptedAt) - Date.now()) < 3600e3);
        await app.tap('Back');
        await app.sees('Calculators');
      },
    ]),
  ),

  'every kind of address goes on after the disclaimer': async (app) => {
    const pages = {
      '/disclaimer': 'Calculators',
      '/methods': 'Methods',
      '/methods/kay': 'Equation',
      '/no/such/page': 'Page not found',
    };
    for (const [path, text] of Object.entries(pages)) {
      await app.launch(path, FRESH_INSTALL);
      await app.tap('I understand');
      await app.sees(text);
    }
  },

  'reading the disclaimer again keeps the first acceptance': async (app) => {
    await app.launch('/settings');
    await app.tap('Re-read disclaimer');
    await app.sees(/field estimation tool/);
    await app.tap('I understand');
    await app.sees('Unit system');
    assert.deepEqual(await app.storedRows(), accepted());
  },

  'an unknown address gets a plain page that leads Home': async (app) => {
    await app.launch('/tool/constructor');
    for (const path of ['/methods/nothing', '/no/such/page', '/']) {
      await app.sees('Page not found');
      await app.tap('Go to Home');
      await app.sees('Calculators');
      await app.relaunch(path);
    }
  },
};
