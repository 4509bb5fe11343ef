import { STANDARD_PSIA } from '@/domain/constants';
import { defineMethod } from '../declare/defineMethod';
import { BEYOND_THE_NITROGEN, PURGE, type Purging } from './purging';

export const dilutionPurge = defineMethod({
  ...PURGE,
  id: 'dilutionPurge',
  name: 'Dilution purge (perfect mixing)',
  estimates: 'The nitrogen that must flow through a system to dilute a gas to a target.',
  equations: ['Purge volume = V × ln((C0 − Ci)/(Cf − Ci))', 'Nitrogen = purge volume × Patm/14.696'],
  symbols: [...PURGE.symbols, 'Patm: local atmosphere, psia'],
  compute: ({ volume, c0, cf, impurity, atmosphere }: Purging & { atmosphere: number }) => {
    const changes = Math.log((c0 - (impurity ?? 0)) / (cf - (impurity ?? 0)));
    const purgeVolume = volume * changes;
    return {
      isTakenAsPure: impurity === null,
      purgeVolume,
      changes,
      nitrogen: (purgeVolume * atmosphere) / STANDARD_PSIA,
    };
  },
  validity: [BEYOND_THE_NITROGEN],
});
