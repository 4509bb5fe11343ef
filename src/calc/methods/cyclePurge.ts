import { STANDARD_PSIA } from '@/domain/constants';
import { quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import { checked } from '../declare/ranges';
import { BEYOND_THE_NITROGEN, IDEAL_NITROGEN_PSIA, PURGE, type Purging } from '../declare/purging';

export const cyclePurge = defineMethod({
  ...PURGE,
  id: 'cyclePurge',
  name: 'Pressure-cycle purge',
  estimates: 'How many times to charge a system with nitrogen and vent it, to dilute a gas to a target.',
  equations: [
    'n = ln((Cf − Ci)/(C0 − Ci)) / ln(Pv/Pc), rounded up',
    'Left after n cycles = Ci + (C0 − Ci) × (Pv/Pc)^n',
    'Nitrogen = n × V × (Pc − Pv)/14.696',
  ],
  symbols: ['n: cycles', 'Pc: charge pressure, psia', ...PURGE.symbols],
  compute: ({ volume, c0, cf, impurity, charge, vent }: Purging & { charge: number }) => {
    const floor = impurity ?? 0;
    const leftPerCycle = vent / charge;
    // The slack keeps an exact whole number of cycles from rounding up to the next.
    const cycles = Math.max(
      1,
      Math.ceil(Math.log((cf - floor) / (c0 - floor)) / Math.log(leftPerCycle) - 1e-9),
    );
    const nitrogen = (cycles * volume * (charge - vent)) / STANDARD_PSIA;
    return {
      isTakenAsPure: impurity === null,
      cycles,
      residual: floor + (c0 - floor) * leftPerCycle ** cycles,
      nitrogen,
    };
  },
  validity: [
    BEYOND_THE_NITROGEN,
    checked(quantity('charge', 'Charge pressure', 'pressure'), {
      max: IDEAL_NITROGEN_PSIA,
      above: 'Nitrogen is no longer close to an ideal gas, so each cycle dilutes less than shown.',
    }),
  ],
});
