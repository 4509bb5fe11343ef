import { R_HEAT } from '@/domain/constants';
import { lbmolPerHour } from '../correlations/basics';
import { lemmonSaturation, liquidEnthalpy } from '../correlations/propane';
import { reducedState, suttonCriticals } from '../correlations/pseudoCriticals';
import { kareemHeatCapacity } from '../correlations/thermal';
import type { Estimate } from '../estimate';

interface ChilledGas {
  mode: 'gas';
  flow: number;
  pressure: number;
  sg: number;
  gasIn: number;
  gasOut: number;
}

type Given = { evaporator: number; liquid: number } & ({ mode: 'duty'; duty: number } | ChilledGas);

const MIDPOINTS = 8;

/** Btu/h, without condensation. */
function sensibleDuty({ flow, pressure, sg, gasIn, gasOut }: ChilledGas): number {
  const step = (gasIn - gasOut) / MIDPOINTS;
  let sum = 0;
  for (let i = 0; i < MIDPOINTS; i += 1) sum += kareemHeatCapacity(sg, pressure, gasOut + (i + 0.5) * step);
  return lbmolPerHour(flow) * R_HEAT * sum * step;
}

function balance({ evaporator, liquid }: Given, duty: number): Estimate {
  const { psia, latentHeat } = lemmonSaturation(evaporator);
  const netCooling = latentHeat - liquidEnthalpy(liquid) + liquidEnthalpy(evaporator);
  if (netCooling <= 0) {
    return {
      outputs: {},
      fieldErrors: { liquid: 'Too warm: all of it would flash across the valve and cool nothing.' },
    };
  }
  return {
    outputs: { boiloff: duty / latentHeat, circulation: duty / netCooling, duty, chillerPressure: psia },
  };
}

export function estimatePropane(given: Given): Estimate {
  if (given.mode === 'duty') return balance(given, given.duty);
  return {
    ...balance(given, sensibleDuty(given)),
    derived: { outletTpr: reducedState(suttonCriticals(given.sg), given.pressure, given.gasOut).tpr },
    studyId: 'chiller',
  };
}
