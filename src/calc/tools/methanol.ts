import { amount } from '@/domain/measures';
import { defineTool } from '../declare/defineTool';
import { input, optional, output } from '../declare/inputs';
import { hammerschmidtMethanol, solutionMass } from '../methods/hammerschmidt';
import { moshfeghian } from '../methods/moshfeghian';
import { nielsenBucklin } from '../methods/nielsenBucklin';
import { exceeds, fallsShort } from '../numeric/tolerance';
import { demandMethods, demandOf, missingFrom, tooWeak } from './inhibitorDemand';
import {
  DEMAND_LIMITS,
  DEMAND_OUTPUTS,
  FLOW_INPUT,
  INHIBITOR_KEYWORDS,
  LINE_INPUTS,
  RARE_LINE_INPUTS,
  WATER_FROM,
  WATER_INPUTS,
  WORKING,
} from './inhibitorForm';
import { condensateMass, DEEP, makeUp, neediestPoint } from './methanolAlongLine';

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
  choices: [WATER_FROM],
  inputs: [
    ...LINE_INPUTS,
    FLOW_INPUT,
    ...WATER_INPUTS,
    input('lean', 'Methanol strength', 'weightPercent', 100, { role: 'constant', folded: true }),
    ...RARE_LINE_INPUTS,
    optional('condensate', 'Condensate rate', 'condensateRate', null, { folded: true }),
  ],
  outputs: [
    output('total', 'Total methanol rate', 'pumpRate', { onlyWith: LINE_AND_FLOW }),
    output('rate', 'Rate for the water phase', 'pumpRate', WORKING),
    output('extra', 'Extra to reach the strength', 'pumpRate', { ...WORKING, hiddenAtZero: true }),
    output('vapourLoss', 'Lost to the gas', 'pumpRate', { ...WORKING, onlyWith: LINE_AND_FLOW }),
    output('condensateLoss', 'Lost to condensate', 'pumpRate', { ...WORKING, onlyWith: ['condensate'] }),
    output('strength', 'Strength to hold', 'weightPercent', { hiddenAtZero: true, inBar: true }),
    output('wtPct', 'Strength in the water', 'weightPercent', { standsAlone: true, inBar: true }),
    ...DEMAND_OUTPUTS,
    output('massRate', 'Mass into the water', 'dailyMass', WORKING),
  ],
  limits: DEMAND_LIMITS,
  methods: (chosen, isFilled) => [
    hammerschmidtMethanol,
    ...demandMethods(chosen, isFilled),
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
    const contact =
      pressure !== null && temperature !== null && flow !== null ? { pressure, temperature, flow } : null;
    const isDeep = exceeds(demand.depression, DEEP);
    const deep = isDeep
      ? work.apply(nielsenBucklin, { ...demand, lean }, { strength: driver, leanMargin: 'lean' }).strength
      : null;
    const dose = work.apply(
      hammerschmidtMethanol,
      { ...demand, lean, rich: null, temperature, hasTotal: contact !== null && fallsShort(deep ?? 0, lean) },
      { wtPct: driver, leanMargin: 'lean' },
    );
    if (isDeep) work.relabel('wtPct', 'Hammerschmidt’s strength');
    const strength = deep ?? dose.wtPct;
    const noTotal = {
      ...demand,
      ...dose,
      strength: deep,
      total: null,
      extra: null,
      vapourLoss: null,
      condensateLoss: null,
    };

    if (!contact) work.note(`No total: the loss to the gas needs ${missingFrom(given)}.`);
    if (!fallsShort(strength, lean)) {
      // With no total to give, Hammerschmidt's rate stands on its own strength.
      if (Number.isFinite(dose.rate) && !contact) work.note(tooWeak(strength));
      else if (Number.isFinite(strength)) work.reject('lean', tooWeak(strength));
      return noTotal;
    }

    const massRate = solutionMass(demand.water, strength, lean);
    const toCondensate = condensateMass(condensate, strength, lean);
    const inLiquids = {
      ...noTotal,
      massRate,
      extra: (massRate - dose.massRate) / dose.lbPerGal,
      condensateLoss: toCondensate / dose.lbPerGal,
    };
    if (!contact) return inLiquids;

    let toGas = makeUp(
      contact.flow * work.apply(moshfeghian, { ...contact, strength }, {}).lbPerMmscf,
      strength,
      lean,
    );
    const neediest = neediestPoint({ ...contact, ...demand, needed: demand.needed ?? 0, condensate, lean });
    if (exceeds(neediest.mass, massRate + toCondensate + toGas)) {
      toGas = neediest.mass - massRate - toCondensate;
      work.relabel('vapourLoss', 'Added for loss to the gas');
      work.note(
        `The line needs the most where it passes ${amount(Math.round(neediest.temperature), 'temperature')}, since warmer gas carries more away.`,
      );
    }
    return {
      ...inLiquids,
      vapourLoss: toGas / dose.lbPerGal,
      total: (massRate + toCondensate + toGas) / dose.lbPerGal,
    };
  },
});
