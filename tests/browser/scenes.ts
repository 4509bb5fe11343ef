import { METHOD_LIST } from '@/calc/methods';
import { TOOL_LIST } from '@/calc/tools';
import { accepted, FRESH_INSTALL, keyIn, sendTo, type, type Operator } from '@tests/journeys/operator';

type Scene = (app: Operator) => Promise<void>;

function at(path: string, steps?: Scene, rows = accepted()): Scene {
  return async (app) => {
    await app.launch(path, rows);
    await steps?.(app);
  };
}

const SI = accepted({ unitSystem: 'si', stdCondition: 'si' });

/** Every screen, and every kind of flag, error and sheet, by topic. */
export const SCENES: Record<string, Record<string, Scene>> = {
  tools: Object.fromEntries(TOOL_LIST.map(({ id }) => [id, at(`/tool/${id}`)])),
  methods: Object.fromEntries(METHOD_LIST.map(({ id }) => [id, at(`/methods/${id}`, undefined, SI)])),
  pages: {
    disclaimer: at('/', undefined, FRESH_INSTALL),
    rereading: at('/disclaimer'),
    home: at('/'),
    noMatch: at('/', (app) => app.fill('search', 'xyzzy')),
    methodList: at('/methods'),
    notFound: at('/tool/nothing'),
    settings: at('/settings', (app) => keyIn(app, 'atmosphere', '1013')),
  },
  states: {
    published: at('/tool/methanol', (app) => type(app, { depression: '30' })),
    limits: at('/tool/letdown', (app) => type(app, { t1: '-10', mdmt: '-20', hydrateTemp: '10' }), SI),
    errors: at('/tool/linefill', (app) => type(app, { id: 'x', length: '', pressure: '1,200' })),
    bigNumbers: at('/tool/linefill', (app) => type(app, { id: '47.25', length: '5000000' })),
    converted: at('/tool/expander', (app) => app.tapId('unit-t1')),
    moreInputs: at('/tool/blowdown', (app) => app.tap('More inputs'), SI),
    cycles: at('/tool/purge', (app) => app.tap('Pressure cycles')),
    chiller: at('/tool/propane', (app) => app.tap('Gas flow'), SI),
    flows: at('/tool/converter', (app) => app.tap('Flow')),
    mixture: at('/tool/gas', async (app) => {
      await app.tapId('choice-gas');
      await app.tap('Mixture');
      await type(app, { C1: '85' });
    }),
    threeLimits: at('/tool/letdown', (app) => type(app, { t1: '45', p2: '30', hydrateTemp: '5' })),
    wholeDose: at('/tool/methanol', async (app) => {
      await app.tap('More inputs');
      await type(app, { temperature: '30', inletTemp: '90', condensate: '700' });
      await app.tapId('fold-working');
    }),
    clearBelow: at('/tool/hydrate', (app) => type(app, { temperature: '45' }), SI),
    gauge: at('/tool/propane', (app) => type(app, { suction: '8' })),
    pipeline: at('/tool/blowdown', (app) => app.tap('Pipeline')),
    transmitter: at('/tool/vessel', async (app) => {
      await app.tap('More inputs');
      await type(app, { spanLow: '1', spanHigh: '4' });
    }),
    tooFast: at('/tool/velocity', (app) => type(app, { flow: '2000' }), SI),
    tiny: at('/tool/converter', async (app) => {
      await app.tap('Length');
      await type(app, { length: '1e-40' });
    }),
    huge: at('/tool/converter', (app) => type(app, { pressure: '1e12' })),
    fresh: at('/tool/hydrate', (app) => app.tapId('input-sg')),
    described: at('/tool/letdown', async (app) => {
      await app.tapId('fold-gas');
      await type(app, { sg: '0.75', n2: '12.25', h2s: '6' });
    }),
    lastCase: at('/tool/methanol', async (app) => {
      await type(app, { flow: '2.2', inletTemp: '90' });
      await app.relaunch('/tool/hydrate');
      await type(app, { temperature: '45' });
      await sendTo(app, 'methanol');
    }),
    keep: at('/tool/vessel', async (app) => {
      await keyIn(app, 'diameter', '48');
      await app.tapId('unit-diameter');
    }),
    toast: at('/tool/flare', (app) => app.tap('Reset inputs')),
  },
  sheets: {
    source: at('/methods/virialZ', (app) => app.tapId('source')),
    gases: at('/tool/gas', (app) => app.tapId('choice-gas')),
    sizes: at('/tool/pipe', (app) => app.tapId('choice-nps')),
    schedules: at('/tool/pipe', (app) => app.tapId('choice-schedule')),
    units: at('/tool/converter', (app) => app.tapId('unit-pressure')),
    handOff: at('/tool/pipe', (app) => app.tap('Use in…')),
    flaggedHandOff: at('/tool/letdown', async (app) => {
      await type(app, { t1: '60' });
      await app.tap('Use in…');
    }),
    methodList: at('/tool/letdown', (app) => app.tapId('methods')),
    term: at('/tool/glossary', (app) => app.tap('API')),
    clearAll: at('/settings', (app) => app.tap('Clear all remembered inputs')),
  },
};
