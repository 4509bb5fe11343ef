import { fitAndJudge } from './fit';

const PLAN = { knots: { size: [0, 1] }, tail: 0, allowance: 0 };

const pointWith = (error) => ({
  isFlagged: false,
  estimate: 50,
  reference: 50 + error,
  placing: { at: { size: 0.5 } },
});

test('a row is judged by a fit that has not seen it, and the shipped fit has seen every row', () => {
  const stray = pointWith(30);
  const points = [stray, ...Array.from({ length: 499 }, (_, row) => pointWith((row % 3) - 1))];
  const { fit, verdicts } = fitAndJudge(points, PLAN, false);
  expect(verdicts.filter(([, { isHeld }]) => !isHeld)).toEqual([[stray, { isHeld: false, width: 2 }]]);
  expect(fit).toMatchObject({ low: [-1, -1], high: [30, 30] });
});
