import type { Study, StudyFigures } from '@/domain/studies';
import { upToFigures } from '@/format/number';
import type { Target } from './trials';

export interface Scored {
  subject: string;
  measure: Study['measure'];
  figures: StudyFigures;
  target?: Target;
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
    ['Estimate', 'Points', 'Flagged', 'Mean error', 'Worst, each way', 'Bias', 'Rule of thumb'],
    rows,
  );
}

export function targetsTable(studies: Scored[]): string {
  const rows = studies.flatMap((study) => {
    if (!study.target) return [];
    const { band, maxFlaggedPercent, beatsRuleBy } = study.target;
    const cap = maxFlaggedPercent ? `${maxFlaggedPercent} %` : '—';
    return [
      [
        study.subject,
        `${band.map(signed).join(' to ')} ${unitOf(study)}`,
        cap,
        beatsRuleBy ? `${beatsRuleBy}×` : '—',
      ],
    ];
  });
  return table(['Estimate', 'Band', 'Flagged at most', 'Beats the rule of thumb by'], rows);
}
