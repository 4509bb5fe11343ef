import { expectNear } from '@tests/support/expectNear';
import { DESCRIBED_CASES, NOT_DESCRIBED } from '@tests/support/gasStates';
import { runMethod } from '@tests/support/runMethod';
import { solve, testRanges } from '@tests/support/testRanges';
import { describedFlash, soaveFlash } from './soaveFlash';

const valve = (p2) => ({ through: { kind: 'valve', p2 } });
const chiller = (t2) => ({ through: { kind: 'chiller', t2 } });
const EXPANDER = { through: { kind: 'expander', p2: 314.696, efficiency: 80 } };
const CHOKE = { sg: 0.68, p1: 3014.696, t1: 120, ...valve(914.696) };
const flash = (args) => runMethod(soaveFlash, { ...CHOKE, ...args });

// Each is from another implementation of the same equations.
test.each([
  ['a choke', {}, 41.6],
  ['a JT skid with liquid at its inlet', { sg: 0.72, p1: 1014.696, t1: 30, ...valve(414.696) }, -11.1],
  ['a cryogenic expander', { sg: 0.62, p1: 914.696, t1: -30, ...EXPANDER }, -111.9],
])('%s', (_, args, degF) => {
  expect(flash(args).out.t2).toBeCloseTo(degF, 1);
});

test('a chiller takes 132,700 Btu/h from each MMSCFD', () => {
  const { heatRemoved } = flash({ sg: 0.72, p1: 814.696, t1: 45, ...chiller(-15) }).out;
  expectNear((heatRemoved * 1e6) / 24 / 379.48276, 132700, 1e-3);
});

test.each([
  [{ sg: 1.3 }, { sg: 1.31 }],
  [
    { t1: 620, p1: 1000 },
    { t1: 621, p1: 1000 },
  ],
  [chiller(-297), chiller(-298)],
])('there is a result for %j, and none for %j', (inside, outside) => {
  expect(flash(inside).out.heatRemoved).not.toBeNaN();
  expect(flash(outside).out.heatRemoved).toBeNaN();
});

const leavingAt = (degF) => {
  const cold = { p1: 1500, ...valve(30) };
  return { ...cold, t1: solve((t1) => flash({ ...cold, t1 }).out.t2, degF, 60, -10) };
};

const CONDITIONS = [
  'checked p1 from 100 to 6000 if isValve',
  'checked t1 from 60 when p1 over 2015 if isValve',
  'checked t1 to 160 when p1 under 1500 if isValve',
  'checked t1 from -10 to 220 if isValve',
  ['checked p2 from 200 to 2000 when p1 over 2015 if isValve', (p2, p1) => ({ p1, ...valve(p2) })],
  ['checked t2 from -100 if isValve', leavingAt],
  ['checked p1 from 150 to 1215 if isChiller', chiller(0)],
  ['checked t1 from 10 to 120 if isChiller', chiller(0)],
  ['checked t2 from -40 if isChiller', chiller],
];

testRanges(
  soaveFlash,
  CHOKE,
  ['checked sg from 0.55', 'checked sg to 0.85 if isBeyondDryInlets', 'checked sg to 0.9', ...CONDITIONS],
  EXPANDER,
);

testRanges(describedFlash, CHOKE, [...DESCRIBED_CASES, ...CONDITIONS], { ...EXPANDER, ...NOT_DESCRIBED });
