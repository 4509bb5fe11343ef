import { amount, quantity } from '@/domain/measures';
import { zFromGravity, zMethods } from '../z/chooseZ';
import { defineTool } from '../declare/defineTool';
import { input, output, Z_INPUT } from '../declare/inputs';
import { gasInputs, gasOf } from '../gas/inputs';
import { placingFor } from '../gas/placing';
import { erosional, MOST_MACH } from '../methods/erosional';
import { typedZBlame } from '../z/typedZ';

const VELOCITY = quantity('velocity', 'Gas velocity', 'speed');

/** ft/s: RP 14E's guide for a line of gas alone. */
const NOISY = 60;

export const velocity = defineTool({
  id: 'velocity',
  group: 'volumesFlow',
  name: 'Gas velocity',
  icon: 'speedometer',
  // prettier-ignore
  keywords: [
    'erosion', 'erosional', 'speed', 'API 14E', 'line size', 'max flow', 'C factor', 'pipe velocity',
    'line velocity', 'how fast', 'line sizing', 'pipe sizing', 'undersized', 'too small', 'flow capacity',
    'throughput', 'pipe flow', 'fps', 'feet per second', 'wear', 'washout', 'ft/s', 'm/s', 'fast', 'max rate',
    'carry', 'gas flow', 'size for flow', 'flow rate', 'line speed', 'sand',
  ],
  inputs: [
    input('flow', 'Gas flow', 'standardFlow', [20, 560]),
    input('id', 'Inside diameter', 'diameter', [6.065, 154]),
    input('pressure', 'Pressure', 'pressure', [800, 5500]),
    input('temperature', 'Temperature', 'temperature', [80, 27]),
    ...gasInputs(0.65),
    Z_INPUT,
    input('c', 'Erosional constant C', 'unitless', 100, {
      role: 'constant',
      hint: 'In field units: 100 for continuous service, 125 for intermittent.',
    }),
  ],
  outputs: [
    VELOCITY,
    output('erosional', 'Erosional limit', 'speed'),
    output('maxFlow', 'Flow at the limit', 'standardFlow', { safeSide: 'low' }),
    output('z', 'Z used', 'unitless'),
  ],
  limits: [
    {
      id: 'erosional',
      subject: VELOCITY,
      against: { key: 'erosional', label: 'the erosional limit' },
      flagsWhen: 'above',
      heading: 'Above the erosional limit',
      consequence: 'Bends and fittings can wear.',
      near: { heading: 'Close to the erosional limit', ofRange: 0 },
      mark: 'Limit',
      input: 'flow',
    },
  ],
  methods: (_, isFilled) => [erosional, ...zMethods(isFilled)],
  compute: (given, work) => {
    const gas = gasOf(given, work);
    const z = given.z ?? zFromGravity(work, gas, given, { pressure: 'pressure', temperature: 'temperature' });
    // Near atmospheric, a flow that is too fast more likely comes from the pressure than from the flow.
    const mach = given.pressure < 2 * given.atmosphere ? 'pressure' : 'flow';
    const flowing = work.apply(
      erosional,
      { ...given, z, typedZ: given.z },
      { ...typedZBlame('pressure', 'temperature'), mach },
    );
    if (given.z === null) {
      const placing = placingFor(gas, 'zGravity', { z });
      for (const key of ['velocity', 'z'] as const) work.likely(key, placing);
      work.likely('maxFlow', placing, (error) => flowing.maxFlow / error);
    }
    if (flowing.velocity > NOISY)
      work.note(`Past RP 14E’s guide of ${amount(NOISY, 'speed')} for noise. Pressure drop is not checked.`);
    return { ...flowing, maxFlow: flowing.machAtLimit > MOST_MACH ? null : flowing.maxFlow, z };
  },
});
