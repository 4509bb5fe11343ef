import { run } from '@tests/support/run';

const sourFlags = ({ flags }) => flags.filter(({ inputKey }) => inputKey === 'h2s');

describe.each([
  ['hydrate', 'hydrateTemp'],
  ['letdown', 'hydrateEstimate'],
  ['methanol', 'hydrateTemp'],
  ['glycol', 'hydrateTemp'],
])('%s', (tool, estimate) => {
  test('over 0.5 % H2S raises a flag, and the sweet estimate loses its likely range', () => {
    for (const h2s of [0, 0.5, [5000, 'ppm']]) expect(run(tool, { h2s }).flags).toEqual([]);
    for (const h2s of [0.51, [40000, 'ppm']]) {
      const sour = run(tool, { h2s });
      expect(sourFlags(sour)).toMatchObject([
        { kind: 'checked', message: expect.stringMatching('6 °F warmer') },
      ]);
      expect(sour.likely[estimate]).toBeUndefined();
      expect(sour.outputs[estimate]).toBe(run(tool).outputs[estimate]);
    }
  });
});

test.each(['letdown', 'methanol', 'glycol'])(
  '%s takes a typed hydrate temperature to allow for the H2S',
  (tool) => {
    const result = run(tool, { h2s: 4, hydrateTemp: 60 });
    expect(sourFlags(result)).toEqual([]);
    expect(result.likely.hydrateEstimate).toBeUndefined();
  },
);
