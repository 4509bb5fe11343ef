import type { MethodDef } from '@/domain/methodDef';
import { asmePipe } from './asmePipe';
import { bukacek } from './bukacek';
import { correctedSutton } from './correctedSutton';
import { cyclePurge } from './cyclePurge';
import { dilutionPurge } from './dilutionPurge';
import { erosional } from './erosional';
import { hammerschmidtGlycol, hammerschmidtMethanol } from './hammerschmidt';
import { isentropic } from './isentropic';
import { jouleThomson } from './jouleThomson';
import { kareemZ } from './kareemZ';
import { kay } from './kay';
import { latentHeat } from './latentHeat';
import { lineFriction } from './lineFriction';
import { linePack } from './linePack';
import { moshfeghian } from './moshfeghian';
import { munck } from './munck';
import { nielsenBucklin } from './nielsenBucklin';
import { nistFactors } from './nistFactors';
import { orificeDischarge } from './orificeDischarge';
import { describedFlash, soaveFlash } from './soaveFlash';
import { sutton } from './sutton';
import { tankGeometry } from './tankGeometry';
import { tipMach } from './tipMach';
import { towlerMokhatab } from './towlerMokhatab';
import { virialZ } from './virialZ';

/** In the order of the method list. */
export const METHOD_LIST: readonly MethodDef[] = [
  towlerMokhatab,
  munck,
  hammerschmidtMethanol,
  hammerschmidtGlycol,
  nielsenBucklin,
  moshfeghian,
  bukacek,
  jouleThomson,
  soaveFlash,
  describedFlash,
  isentropic,
  orificeDischarge,
  lineFriction,
  dilutionPurge,
  cyclePurge,
  latentHeat,
  linePack,
  tankGeometry,
  erosional,
  tipMach,
  kareemZ,
  virialZ,
  sutton,
  correctedSutton,
  kay,
  asmePipe,
  nistFactors,
];

export function findMethod(id: string): MethodDef | undefined {
  return METHOD_LIST.find((method) => method.id === id);
}
