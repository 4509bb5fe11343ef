import type { Study, StudyFigures } from '@/domain/studies';
import { upToFigures } from '@/format/number';
import type { Coverage } from './coverage';
import type { JobShare } from './shiftJobs';

export interface Scored {
  subject: string;
  measure: Study['measure'];
  figures: StudyFigures;
}

const signed = (error: number): string => (error > 0 ? '+' : '') + upToFigures(error, 2);
const unitOf = ({ measure }: Scored): string =>
  ({ percent: '%', difference: '°F', waterContent: 'lb/MMscf' })[measure];

function table(header: string[], rows: (string | number)[][]): string {
  return [header, header.map(() => '---'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

export function figuresTable(studies: Scored[]): string {
  const rows = studies.map((study) => {
    const { points, flaggedPercent, mean, bias, lowest, highest } = study.figures;
    const unit = unitOf(study);
    const errors = Number.isNaN(mean)
      ? ['—', '—', '—']
      : [`${mean} ${unit}`, `${signed(lowest)} to ${signed(highest)} ${unit}`, `${signed(bias)} ${unit}`];
    return [study.subject, points, `${flaggedPercent} %`, ...errors];
  });
  return table(['Estimate', 'Points', 'Flagged', 'Mean error', 'Errors run from', 'Bias'], rows);
}

const against = (value: number, unit: string, most: number | undefined): string =>
  `${value.toFixed(1)} ${unit}${most === undefined ? '' : ` (${most})`}`;

export function coverageTable(tables: Coverage[]): string {
  return table(
    ['Table', 'Held', 'Mean error', 'Mean width', 'No range'],
    tables.map(({ table: name, targets, unit, heldPercent, meanError, width, noRange }) => [
      `\`${name}\``,
      `${heldPercent.toFixed(1)} %`,
      against(meanError, unit, targets.meanError),
      against(width, unit, targets.width),
      against(noRange, '%', targets.noRange),
    ]),
  );
}

export function jobsLine(jobs: JobShare[]): string {
  const least = Math.min(...jobs.map(({ percent }) => percent));
  return `Over ${jobs.length} shift jobs, the lowest share is ${least.toFixed(1)} %.`;
}
