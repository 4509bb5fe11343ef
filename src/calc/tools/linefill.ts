import { zFromGravity, zMethods } from '../z/chooseZ';
import { defineTool } from '../declare/defineTool';
import { gravityInput, input, output, Z_INPUT } from '../declare/inputs';
import { sendCase } from '../declare/sendTo';
import { AMOUNT_INPUTS, gasOf, THE_GAS } from '../gas/inputs';
import { placingFor } from '../gas/placing';
import { linePack } from '../methods/linePack';
import { typedZBlame } from '../z/typedZ';
import { blowdown } from './blowdown';
import { purge } from './purge';

export const linefill = defineTool({
  id: 'linefill',
  group: 'volumesFlow',
  name: 'Line fill',
  icon: 'pipe',
  // prettier-ignore
  keywords: [
    'line pack', 'pipeline', 'pipe volume', 'inventory', 'gas loss', 'line volume', 'pipeline volume',
    'gas in the line', 'gas in pipe', 'pipe capacity', 'pipe contents', 'holds', 'packing', 'pressure up',
    'hydrotest', 'stored gas', 'volume of pipe', 'pack', 'gas inventory', 'line capacity', 'pipe fill',
    'miles of pipe', 'segment', 'pig run', 'gallons per foot', 'displacement', 'barrels per mile', 'gas held',
  ],
  inputs: [
    input('id', 'Inside diameter', 'diameter', [4.026, 102]),
    input('length', 'Length', 'lineLength', [1000, 300]),
    input('pressure', 'Pressure', 'pressure', [500, 3500]),
    input('temperature', 'Temperature', 'temperature', [60, 15]),
    Z_INPUT,
    {
      ...gravityInput(0.65),
      required: false,
      whenEmpty: 'Needed without Z',
    },
    ...AMOUNT_INPUTS,
  ],
  outputs: [
    output('actual', 'Actual volume', 'volume', { restsOn: ['id', 'length'] }),
    output('standard', 'Standard volume', 'standardVolume', { inBar: true }),
    output('z', 'Z used', 'unitless'),
  ],
  handOffs: [
    sendCase(blowdown, {
      system: { option: 'pipeline' },
      id: { from: 'id' },
      length: { from: 'length' },
      p1: { from: 'pressure' },
      t1: { from: 'temperature' },
      ...THE_GAS,
      z: { from: 'z' },
    }),
    sendCase(purge, { volume: { from: 'actual' } }),
  ],
  methods: (_, isFilled) => [linePack, ...zMethods(isFilled)],
  compute: (given, work) => {
    if (given.sg === null && given.z === null) {
      work.reject('sg', 'Enter the gravity, or a Z.');
      return { actual: null, standard: null, z: null };
    }
    const gas = given.sg === null ? { sg: NaN } : gasOf({ ...given, sg: given.sg }, work);
    const z = given.z ?? zFromGravity(work, gas, given, { pressure: 'pressure', temperature: 'temperature' });
    const { actual, standard } = work.apply(
      linePack,
      { ...given, z, typedZ: given.z },
      typedZBlame('pressure', 'temperature'),
    );
    if (given.sg === null) work.note('The typed Z is not checked: that needs the gravity.');
    if (given.z === null) {
      work.likely('z', placingFor(gas, 'zGravity', { z }));
      work.likely('standard', placingFor(gas, 'zGravity', { z }), (ratio) => standard / ratio);
    }
    return { actual, standard, z };
  },
});
