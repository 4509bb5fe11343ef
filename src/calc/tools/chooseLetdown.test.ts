import * as fc from 'fast-check';
import { strict as assert } from 'node:assert';
import { between } from '@tests/support/arbitraries';
import { flagKeys, run } from '@tests/support/run';

const anyValve = fc
  .record({
    sg: between(0.555, 0.85),
    p1: fc.oneof(between(100, 1480), between(100, 1480), between(1480, 4000)),
    fall: between(0.02, 0.97),
  })
  .map(({ fall, ...inlet }) => ({ ...inlet, p2: fall * inlet.p1 }));

const INLETS = Array.from({ length: 86 }, (_, at) => 162 - 2 * at);
const SWEEPS = { numRuns: fc.readConfigureGlobal().numRuns / 4 };

/** Each two neighbouring inlets at which the method changes, narrowed to a thousandth of a degree. */
function changesOfMethod(fields) {
  const at = (t1) => ({ t1, ...run('letdown', { ...fields, t1 }) });
  const sweep = INLETS.map(at);
  return sweep.slice(1).flatMap((colder, index) => {
    let [warm, cold] = [sweep[index], colder];
    if (warm.methodId === cold.methodId) return [];
    while (warm.t1 - cold.t1 > 0.001) {
      const middle = at((warm.t1 + cold.t1) / 2);
      if (middle.methodId === warm.methodId) warm = middle;
      else cold = middle;
    }
    return [[warm, cold]];
  });
}

test('where the method changes, the outlet steps by 3 °F at most, and no limit near it loses its flag', () => {
  let changes = 0;
  fc.assert(
    fc.property(anyValve, (valve) => {
      for (const [warm, cold] of changesOfMethod(valve)) {
        changes += 1;
        assert(Math.abs(warm.value - cold.value) < 3.01);
        for (let gap = 2; gap < 12; gap += 0.5) {
          const flagged = [warm, cold].map(({ t1 }) =>
            flagKeys(run('letdown', { ...valve, t1, mdmt: warm.value - gap })).some((key) =>
              key.endsWith('.mdmt'),
            ),
          );
          assert(flagged[1] || !flagged[0]);
        }
      }
    }),
    SWEEPS,
  );
  expect(changes).toBeGreaterThan(SWEEPS.numRuns / 2);
});

test('a colder inlet never removes the last flag for a limit', () => {
  fc.assert(
    fc.property(anyValve, between(-50, 60), (valve, mdmt) => {
      const sweep = INLETS.map((t1) => run('letdown', { ...valve, t1, mdmt }))
        .filter(({ outOfRange }) => outOfRange.length === 0)
        .map((result) => flagKeys(result).join());
      for (const limit of [/mdmt/, /hydrate|freezing/])
        assert.doesNotMatch(sweep.map((keys) => Number(limit.test(keys))).join(''), /10/);
    }),
    SWEEPS,
  );
});

test('near the critical point, a colder inlet never raises the cold end of the range', () => {
  const lows = INLETS.filter((t1) => t1 >= 60).map(
    (t1) => run('letdown', { sg: 0.84, p1: 2940, p2: 1507, t1 }).likely.t2.low,
  );
  expect(lows).toEqual([...lows].sort((a, b) => b - a));
});

test('dry gas from 1080 to 510 psig reads a degree colder for a degree colder inlet', () => {
  const [warm, cold] = [33, 32].map((t1) => run('letdown', { water: 'dry', p1: 1080, p2: 510, t1 }));
  expect(cold.value).toBeCloseTo(-5.8, 1);
  expect(warm.value - cold.value).toBeCloseTo(1, 0);
  expect(flagKeys(warm)).toEqual(flagKeys(cold));
});
