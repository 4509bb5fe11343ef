import { defineTool } from '../declare/defineTool';
import { input, output } from '../declare/inputs';
import { hammerschmidtMethanol } from '../methods/hammerschmidt';
import { DEMAND_INPUTS, INHIBITOR_KEYWORDS, tooWeak } from './inhibiting';

export const methanol = defineTool({
  id: 'methanol',
  group: 'hydrates',
  name: 'Methanol injection',
  icon: 'water-plus-outline',
  keywords: ['MeOH', 'alcohol', ...INHIBITOR_KEYWORDS],
  inputs: [...DEMAND_INPUTS, input('lean', 'Methanol strength', 'weightPercent', 100)],
  outputs: [
    output('rate', 'Rate for the water phase', 'pumpRate'),
    output('wtPct', 'Methanol needed in the water phase', 'weightPercent', { standsAlone: true }),
    output('massRate', 'Mass rate', 'dailyMass'),
  ],
  methods: () => [hammerschmidtMethanol],
  compute: (given, { apply, reject }) => {
    const dose = apply(
      hammerschmidtMethanol,
      { ...given, rich: null },
      { wtPct: 'depression', leanMargin: 'lean' },
    );
    if (Number.isNaN(dose.rate)) reject('lean', tooWeak(dose.wtPct));
    return dose;
  },
});
