import { lastGood, runAfter } from './atmosphereSlip';

/** The kPa in force after each of these texts has stood in the field, starting from the first. */
function inForceAfter(texts) {
  let inForce = Number(texts[0]);
  let run;
  texts.slice(1).forEach((value, at) => {
    run = runAfter(run, texts[at], value, inForce);
    const isValid = Number(value) >= 50 && Number(value) <= 110;
    inForce = isValid ? Number(value) : lastGood({ value, unit: 'kPaa' }, run, inForce);
  });
  return inForce;
}

test.each([
  ['a stray key', '101.3 9 93 935', 93],
  ['a stray key, then all deleted', '101.3 9 93 935 93 9 ', 93],
  ['a slip over a good number', '101.3 9 93 5', 93],
  ['millibars', '95 1 10 101 1013', 95],
  ['millibars over a good number', '95 9 93 1 10 101 1013 1013.', 93],
  ['a number deleted key by key', '93.5 93. 93 9 ', 93.5],
])('after %s (%s), %d stays', (_, texts, kept) => {
  expect(inForceAfter(texts.split(' '))).toBe(kept);
});
