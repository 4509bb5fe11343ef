/** The energy balance over a valve, an expander or a chiller. */
import type { GasFields } from '../gas/description';
import { rankine } from '../physics';
import { COLDEST, flashTo, HOTTEST, NOT_FOUND, searchFrom } from './search';
import { atEquilibrium, type Stream } from './stream';
import { mixtureOf, type Mixture } from './mixture';

/** In psia and °F. The gravity is that of the whole stream, with any liquid. */
export interface Inlet extends GasFields {
  p1: number;
  t1: number;
}

export type Equipment =
  | { kind: 'valve'; p2: number }
  | { kind: 'expander'; p2: number; efficiency: number }
  | { kind: 'chiller'; t2: number };

interface Outlet extends Pick<Stream, 'kelvin' | 'liquidFraction' | 'packing'> {
  inletLiquidFraction: number;
  /** The inlet's H/R less the outlet's, in kelvin. It is NaN where there is no answer. */
  enthalpyDrop: number;
}

function streamAt(gas: Mixture, psia: number, degF: number): Stream {
  const kelvin = rankine(degF) / 1.8;
  return kelvin >= COLDEST && kelvin <= HOTTEST ? atEquilibrium(gas, psia, kelvin) : NOT_FOUND;
}

function leaving(gas: Mixture, p1: number, inlet: Stream, through: Equipment): Stream {
  if (through.kind === 'chiller') return streamAt(gas, p1, through.t2);
  if (through.kind === 'valve') return flashTo(inlet, gas, through.p2, 'enthalpy');

  const ideal = flashTo(inlet, gas, through.p2, 'entropy');
  const work = (through.efficiency / 100) * (inlet.enthalpy - ideal.enthalpy);
  return searchFrom(ideal, gas, through.p2, 'enthalpy', inlet.enthalpy - work);
}

export function outletOf({ p1, t1, ...fields }: Inlet, through: Equipment): Outlet {
  const gas = mixtureOf(fields);
  const inlet = gas ? streamAt(gas, p1, t1) : NOT_FOUND;
  const { kelvin, liquidFraction, packing, enthalpy } =
    gas && !Number.isNaN(inlet.enthalpy) ? leaving(gas, p1, inlet, through) : NOT_FOUND;
  return {
    kelvin,
    liquidFraction,
    packing,
    inletLiquidFraction: inlet.liquidFraction,
    enthalpyDrop: inlet.enthalpy - enthalpy,
  };
}
