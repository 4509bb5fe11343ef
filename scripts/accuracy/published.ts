/** Scores other people's measurements, from a folder outside the project. docs/accuracy.md names the files. */
import { readTable } from '../../reference/table';
import { deepMethanolPoints, hammerschmidtPoints } from './inhibitorPoints';
import { figuresTable, type Scored } from './markdown';
import { pointOf, type Point } from './points';
import { rounded, score } from './score';
import { ESTIMATES, type Comparison } from './comparisons';

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Usage: npm run accuracy:published -- <folder>');

const BLOWDOWN: Comparison = {
  ...ESTIMATES.blowdown,
  reference: 'measured_s',
  columns: {
    ...ESTIMATES.blowdown.columns,
    p1: 'p0_psia',
    t1: 't0_F',
    back: 'back_psia',
    k: 'k',
    cd: 'cd',
    z: 'z',
  },
};

function scored(subject: string, measure: Scored['measure'], points: Point[]): Scored {
  return { subject, measure, figures: rounded(score(points, measure)) };
}

const hydrates = (name: string): Point[] =>
  readTable(name, folder).map((row) => pointOf(ESTIMATES.hydrate, row));
/** The analysis is written as "C1=93.2 N2=0.43". The app is given only its N2 and CO2. */
const described = readTable('hydrate_measured', folder).map((row) => {
  const shareOf = (id: string): string => new RegExp(`${id}=([\\d.]+)`).exec(row.text('mol_pct'))?.[1] ?? '0';
  return pointOf(ESTIMATES.hydrate, row, { n2: shareOf('N2'), co2: shareOf('CO2') });
});
const inhibitors = readTable('inhibitor_measured', folder);
const blowdown = readTable('blowdown_measured', folder).map((row) => pointOf(BLOWDOWN, row));

/** The errors of every point, beside the share that is really flagged. */
function countingFlagged(subject: string, points: Point[]): Scored {
  const errors = score(
    points.map((point) => ({ ...point, isFlagged: false })),
    'percent',
  );
  const { flaggedPercent } = score(points, 'percent');
  return { subject, measure: 'percent', figures: rounded({ ...errors, flaggedPercent }) };
}

console.log(
  figuresTable([
    scored('Hydrate, chart readings', 'difference', hydrates('hydrate_chart')),
    scored('Hydrate, measured', 'difference', hydrates('hydrate_measured')),
    scored('The same by Munck, given N2 and CO2', 'difference', described),
    scored('Methanol by Hammerschmidt, measured', 'difference', hammerschmidtPoints(inhibitors, 'methanol')),
    scored('Methanol by Nielsen–Bucklin, measured', 'difference', deepMethanolPoints(inhibitors)),
    scored('Glycol, measured', 'difference', hammerschmidtPoints(inhibitors, 'EG')),
    scored('Isothermal blowdown, measured', 'percent', blowdown),
    countingFlagged('The same, counting flagged points too', blowdown),
  ]),
);
