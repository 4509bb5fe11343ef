import { STANDARD_PSIA } from '@/domain/constants';
import { quantity } from '@/domain/measures';
import { defineMethod } from '../declare/defineMethod';
import { checked } from '../declare/ranges';
import { BEYOND_THE_NITROGEN, IDEAL_NITROGEN_PSIA, PURGE, type Purging } from '../declare/purging';

export const dilutionPurge = defineMethod({
  ...PURGE,
  id: 'dilutionPurge',
  name: 'Dilution purge (perfect mixing)',
  estimates: 'The nitrogen that must flow through a system to dilute a gas to a target.',
  equations: ['Purge volume = V × ln((C0 − Ci)/(Cf − Ci))', 'Nitrogen = purge volume × Pv/14.696'],
  compute: ({ volume, c0, cf, impurity, vent }: Purging) => {
    const changes = Math.log((c0 - (impurity ?? 0)) / (cf - (impurity ?? 0)));
    const purgeVolume = volume * changes;
    return {
      isTakenAsPure: impurity === null,
      purgeVolume,
      changes,
      nitrogen: (purgeVolume * vent) / STANDARD_PSIA,
    };
  },
  validity: [
    BEYOND_THE_NITROGEN,
    checked(quantity('vent', 'Vent pressure', 'pressure'), {
      max: IDEAL_NITROGEN_PSIA,
      above: 'Nitrogen is no longer close to an ideal gas; check the number and its unit.',
    }),
  ],
  notes: [
    'The system is taken to stay at the vent pressure. If the flow raises it, more nitrogen is needed.',
  ],
});
