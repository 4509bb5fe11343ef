import type { Study, StudyFigures } from '@/domain/studies';
import { upToFigures } from '@/format/number';
import type { Coverage } from './coverage';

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
    const { points, flaggedPercent, mean, bias, lowest, highest, ruleOfThumbMean } = study.figures;
    const unit = unitOf(study);
    const errors = Number.isNaN(mean)
      ? ['—', '—', '—']
      : [`${mean} ${unit}`, `${signed(lowest)} to ${signed(highest)} ${unit}`, `${signed(bias)} ${unit}`];
    return [
      study.subject,
      points,
      `${flaggedPercent} %`,
      ...errors,
      ruleOfThumbMean ? `${ruleOfThumbMean} ${unit}` : '—',
    ];
  });
  return table(
    ['Estimate', 'Points', 'Flagged', 'Mean error', 'Errors run from', 'Bias', 'Rule of thumb'],
    rows,
  );
}

export function coverageTable(tables: Coverage[]): string {
  return table(
    ['Table', 'Rows', 'Held', 'Mean width (at most)', 'Range-flagged (at most)'],
    tables.map(({ name, unit, rows, heldPercent, width, maxWidth, flaggedPercent, maxFlaggedPercent }) => [
      `\`${name}\``,
      rows,
      `${heldPercent.toFixed(1)} %`,
      `${width.toFixed(1)} ${unit} (${maxWidth})`,
      `${flaggedPercent.toFixed(1)} % (${maxFlaggedPercent})`,
    ]),
  );
}
