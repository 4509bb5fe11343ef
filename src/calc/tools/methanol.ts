import { defineTool } from '../declare/defineTool';
import { input, optional, output } from '../declare/inputs';
import { hammerschmidtMethanol, METHANOL_MAX_WT_PCT, solutionMass } from '../methods/hammerschmidt';
import { moshfeghian } from '../methods/moshfeghian';
import { nielsenBucklin } from '../methods/nielsenBucklin';
import { exceeds, fallsShort } from '../tolerance';
import {
  DEMAND_OUTPUTS,
  demandMethods,
  demandOf,
  INHIBITOR_KEYWORDS,
  LINE_INPUTS,
  missingFrom,
  RARE_LINE_INPUTS,
  tooWeak,
  TYPED_TOO_LOW,
} from './inhibiting';

/** lb of methanol that a gallon of condensate is allowed to dissolve: 1.5 lb a barrel. */
const LOSS_TO_CONDENSATE = 1.5 / 42;

const LINE_AND_FLOW = ['flow', 'pressure', 'temperature'] as const;

export const methanol = defineTool({
  id: 'methanol',
  group: 'hydrates',
  name: 'Methanol injection',
  icon: 'water-plus-outline',
  // prettier-ignore
  keywords: [
    'MeOH', 'alcohol', 'meth', 'methyl', 'methanol pump', 'chemical injection', 'chemical pump', 'dosage',
    'thaw', 'drip', 'quarts', 'strokes', 'vapour loss', 'condensate', 'Nielsen–Bucklin', 'gallons per day',
    'litres per day', 'gal/d', 'gpd', 'alky', 'injection pump', 'Texsteam', 'chemical', 'tote', 'treat',
    'water in gas', ...INHIBITOR_KEYWORDS,
  ],
  inputs: [
    ...LINE_INPUTS,
    input('lean', 'Methanol strength', 'weightPercent', 100),
    ...RARE_LINE_INPUTS,
    optional('condensate', 'Condensate rate', 'condensateRate', null, { folded: true }),
  ],
  outputs: [
    output('total', 'Total methanol rate', 'pumpRate', { onlyWith: LINE_AND_FLOW }),
    output('rate', 'Rate for the water phase', 'pumpRate'),
    output('extra', 'Extra to reach the strength', 'pumpRate', { hiddenAtZero: true }),
    output('vapourLoss', 'Lost to the gas', 'pumpRate', { onlyWith: LINE_AND_FLOW }),
    output('condensateLoss', 'Lost to condensate', 'pumpRate', { onlyWith: ['condensate'] }),
    output('strength', 'Strength to hold', 'weightPercent', { hiddenAtZero: true, inBar: true }),
    output('wtPct', 'Strength in the water', 'weightPercent', { standsAlone: true, inBar: true }),
    ...DEMAND_OUTPUTS,
    output('massRate', 'Mass into the water', 'dailyMass'),
  ],
  limits: [TYPED_TOO_LOW],
  methods: (_, isFilled) => [
    hammerschmidtMethanol,
    ...demandMethods(isFilled),
    ...(LINE_AND_FLOW.every(isFilled) ? [moshfeghian] : []),
  ],
  constraints: (_, isFilled) => [
    isFilled('condensate')
      ? 'Salt and poor mixing are not counted.'
      : 'Condensate, salt and poor mixing are not counted.',
  ],
  compute: (given, work) => {
    const { pressure, temperature, flow, lean, condensate } = given;
    const demand = demandOf(given, work);
    const driver = given.depression === null ? 'temperature' : 'depression';
    const dose = work.apply(
      hammerschmidtMethanol,
      { ...demand, lean, rich: null, temperature },
      { wtPct: driver, leanMargin: 'lean' },
    );

    const isDeep = exceeds(dose.wtPct, METHANOL_MAX_WT_PCT);
    const strength = isDeep
      ? work.apply(nielsenBucklin, { ...demand, lean }, { strength: driver, leanMargin: 'lean' }).strength
      : dose.wtPct;
    if (isDeep) work.relabel('wtPct', 'Hammerschmidt’s strength');
    const isReached = fallsShort(strength, lean);
    const contact =
      pressure !== null && temperature !== null && flow !== null ? { pressure, temperature, flow } : null;
    if (!contact) work.note(`No total: the loss to the gas needs ${missingFrom(given)}.`);
    if (!isReached && Number.isFinite(strength)) {
      // With no total to give, Hammerschmidt's rate stands on its own strength.
      if (contact || Number.isNaN(dose.rate)) work.reject('lean', tooWeak(strength));
      else work.note(tooWeak(strength));
    }

    /** The gal/d of solution that makes up a loss of pure methanol, in lb/d. */
    const makeUp = (loss: number): number => (loss * (100 - strength)) / (lean - strength) / dose.lbPerGal;
    const extra = solutionMass(demand.water, strength, lean) / dose.lbPerGal - dose.rate;
    const vapourLoss =
      contact && makeUp(contact.flow * work.apply(moshfeghian, { ...contact, strength }, {}).lbPerMmscf);
    const condensateLoss = strength > 0 ? makeUp((condensate ?? 0) * LOSS_TO_CONDENSATE) : 0;
    return {
      ...demand,
      ...dose,
      total: vapourLoss === null ? null : dose.rate + extra + vapourLoss + condensateLoss,
      extra: isReached ? extra : null,
      vapourLoss,
      condensateLoss: isReached ? condensateLoss : null,
      strength: isDeep ? strength : null,
    };
  },
});
