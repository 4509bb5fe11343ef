import { defineTool } from '../declare/defineTool';
import { input, optional, output } from '../declare/inputs';
import { hammerschmidtGlycol } from '../methods/hammerschmidt';
import { DEMAND_INPUTS, INHIBITOR_KEYWORDS, tooWeak } from './inhibiting';

export const glycol = defineTool({
  id: 'glycol',
  group: 'hydrates',
  name: 'Ethylene glycol injection',
  icon: 'flask-outline',
  keywords: ['MEG', 'EG', 'monoethylene', 'lean', 'rich', ...INHIBITOR_KEYWORDS],
  inputs: [
    ...DEMAND_INPUTS,
    input('lean', 'Lean glycol strength', 'weightPercent', 80),
    optional('rich', 'Rich strength to hold', 'weightPercent', null, {
      rules: [{ is: 'below', other: 'lean', message: 'Rich strength must be below the lean strength.' }],
    }),
  ],
  outputs: [
    output('rate', 'Minimum rate', 'pumpRate'),
    output('wtPct', 'Glycol needed in the water phase', 'weightPercent', { standsAlone: true }),
    output('massRate', 'Mass rate', 'dailyMass'),
  ],
  methods: () => [hammerschmidtGlycol],
  compute: (given, { apply, reject, relabel }) => {
    const dose = apply(hammerschmidtGlycol, given, { wtPct: 'depression', leanMargin: 'lean' });
    if (Number.isNaN(dose.rate)) reject('lean', tooWeak(dose.wtPct));
    if ((given.rich ?? 0) > dose.wtPct) relabel('rate', 'Rate to hold the rich strength');
    return dose;
  },
});
