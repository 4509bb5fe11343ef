/** Scores other people's measurements, from a folder outside the project. docs/accuracy.md names the files. */
import { readTable, type Row } from '../../reference/table';
import { inhibitorPoint } from './inhibitorPoints';
import { figuresTable, type Scored } from './markdown';
import { blowdownPoint, hydratePoint, type Point } from './points';
import { rounded, score } from './score';

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Usage: npm run accuracy:published -- <folder>');

function scored(subject: string, measure: Scored['measure'], points: Point[]): Scored {
  return { subject, measure, figures: rounded(score(points, measure)) };
}

const inhibitorRows = (name: string): Row[] =>
  readTable('inhibitor_measured', folder).filter((row) => row.text('inhibitor') === name);
const blowdown = readTable('blowdown_measured', folder).map((row) => blowdownPoint(row, 'measured_s', {}));
const ignoringFlags = (point: Point): Point => ({ ...point, isFlagged: false });

console.log(
  figuresTable([
    scored('Hydrate, chart readings', 'difference', readTable('hydrate_chart', folder).map(hydratePoint)),
    scored('Hydrate, measured', 'difference', readTable('hydrate_measured', folder).map(hydratePoint)),
    scored(
      'Methanol, measured',
      'difference',
      inhibitorRows('methanol').map((row) => inhibitorPoint(row)),
    ),
    scored(
      'Glycol, measured',
      'difference',
      inhibitorRows('EG').map((row) => inhibitorPoint(row)),
    ),
    scored('Isothermal blowdown, measured', 'percent', blowdown),
    scored('The same, counting flagged points too', 'percent', blowdown.map(ignoringFlags)),
  ]),
);
