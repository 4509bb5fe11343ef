import { quantity } from '@/domain/measures';
import { defineTool } from '../declare/defineTool';
import { input, optional, output } from '../declare/inputs';
import { hammerschmidtGlycol } from '../methods/hammerschmidt';
import { demandMethods, demandOf, tooWeak } from './inhibitorDemand';
import {
  DEMAND_LIMITS,
  DEMAND_OUTPUTS,
  FLOW_INPUT,
  FROM_GAS,
  INHIBITOR_KEYWORDS,
  LINE_INPUTS,
  RARE_LINE_INPUTS,
  WATER_FROM,
  WATER_INPUTS,
  WORKING,
} from './inhibitorForm';

export const glycol = defineTool({
  id: 'glycol',
  group: 'hydrates',
  name: 'Ethylene glycol injection',
  icon: 'flask-outline',
  // prettier-ignore
  keywords: [
    'MEG', 'EG', 'monoethylene', 'lean', 'rich', 'glycol pump', 'glycol circulation', 'reboiler', 'gpm',
    'TEG', 'DEG', 'regen', ...INHIBITOR_KEYWORDS,
  ],
  choices: [WATER_FROM],
  inputs: [
    ...LINE_INPUTS,
    { ...FLOW_INPUT, ...FROM_GAS },
    ...WATER_INPUTS,
    input('lean', 'Lean glycol strength', 'weightPercent', 80),
    optional('rich', 'Rich strength to hold', 'weightPercent', null, {
      rules: [{ is: 'below', other: 'lean', message: 'Rich strength must be below the lean strength.' }],
    }),
    ...RARE_LINE_INPUTS,
  ],
  outputs: [
    output('rate', 'Minimum rate', 'pumpRate'),
    output('wtPct', 'Strength needed in the water', 'weightPercent', { standsAlone: true, inBar: true }),
    ...DEMAND_OUTPUTS,
    output('massRate', 'Mass rate', 'dailyMass', WORKING),
  ],
  limits: [
    ...DEMAND_LIMITS,
    {
      id: 'rich',
      subject: quantity('rich', 'Your rich strength', 'weightPercent'),
      against: { key: 'wtPct', label: 'the strength needed', lead: 'the needed' },
      flagsWhen: 'below',
      heading: 'Rich strength too weak',
      consequence: 'It would not stop hydrates, so the rate shown is the minimum instead.',
      input: 'rich',
    },
  ],
  methods: (chosen, isFilled) => [hammerschmidtGlycol, ...demandMethods(chosen, isFilled)],
  constraints: () => ['Salt and poor mixing are not counted.'],
  compute: (given, work) => {
    const demand = demandOf(given, work);
    const driver = given.depression === null ? 'temperature' : 'depression';
    const dose = work.apply(
      hammerschmidtGlycol,
      { ...given, ...demand, hasTotal: false },
      { wtPct: driver, leanMargin: 'lean' },
    );
    if (Number.isFinite(dose.wtPct) && Number.isNaN(dose.leanMargin))
      work.reject('lean', tooWeak(dose.wtPct));
    if ((given.rich ?? 0) > dose.wtPct) work.relabel('rate', 'Rate to hold the rich strength');
    return { ...demand, ...dose };
  },
});
