import { quantity } from '@/domain/measures';
import { input } from './inputs';
import type { InputDef, OutputDef, ToolDef } from '@/domain/toolDef';

const DEMAND: readonly InputDef[] = [
  input('depression', 'Required depression', 'difference', [20, 11]),
  input('water', 'Free water rate', 'waterRate', [1, 160]),
];

const KEYWORDS = ['inhibitor', 'hydrate', 'freeze-off', 'dose', 'dosing', 'pump rate', 'depression'];

function rates(title: string, inhibitor: string): OutputDef[] {
  return [
    quantity('rate', title, 'pumpRate'),
    quantity('wtPct', `${inhibitor} needed in the water phase`, 'weightPercent'),
    quantity('massRate', 'Mass rate', 'dailyMass'),
  ];
}

export const methanol: ToolDef = {
  id: 'methanol',
  group: 'hydrates',
  name: 'Methanol injection',
  icon: 'water-plus-outline',
  keywords: ['MeOH', 'alcohol', ...KEYWORDS],
  methodId: 'hammerschmidtMethanol',
  inputs: [...DEMAND, input('lean', 'Methanol strength', 'weightPercent', 100)],
  outputs: rates('Rate for the water phase', 'Methanol'),
};

export const glycol: ToolDef = {
  id: 'glycol',
  group: 'hydrates',
  name: 'Ethylene glycol injection',
  icon: 'flask-outline',
  keywords: ['MEG', 'EG', 'monoethylene', 'lean', 'rich', ...KEYWORDS],
  methodId: 'hammerschmidtGlycol',
  inputs: [
    ...DEMAND,
    input('lean', 'Lean glycol strength', 'weightPercent', 80),
    input('rich', 'Rich strength to hold', 'weightPercent', null, {
      rules: [{ is: 'below', other: 'lean', message: 'Rich strength must be below the lean strength.' }],
    }),
  ],
  outputs: rates('Minimum rate', 'Glycol'),
};
