import { orificeDischarge } from './blowdown';
import { isentropic } from './expander';
import { tipMach } from './flare';
import { kareemHeat } from './heatCapacity';
import { towlerMokhatab } from './hydrate';
import { hammerschmidtGlycol, hammerschmidtMethanol } from './inhibitors';
import { jouleThomson } from './letdown';
import { linePack } from './linefill';
import { latentHeat } from './propane';
import { kay, sutton } from './pseudoCriticals';
import { cyclePurge, dilutionPurge } from './purge';
import { asmePipe, nistFactors } from './tables';
import type { Method, MethodId } from './types';
import { erosional } from './velocity';
import { tankGeometry } from './vessel';
import { kareemZ, virialZ } from './zFactor';

export const METHODS: Record<MethodId, Method> = {
  towlerMokhatab,
  hammerschmidtMethanol,
  hammerschmidtGlycol,
  jouleThomson,
  isentropic,
  orificeDischarge,
  dilutionPurge,
  cyclePurge,
  latentHeat,
  kareemHeat,
  linePack,
  tankGeometry,
  erosional,
  tipMach,
  kareemZ,
  virialZ,
  sutton,
  kay,
  asmePipe,
  nistFactors,
};

export function findMethod(id: string): Method | undefined {
  return Object.values(METHODS).find((method) => method.id === id);
}
