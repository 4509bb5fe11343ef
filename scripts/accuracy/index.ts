/** Writes the measured errors that the app and docs/accuracy.md show. With --check, fails if they are stale. */
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { format, resolveConfig } from 'prettier';
import { findStudy, type StudyId } from '@/domain/studies';
import { figuresTable, targetsTable } from './markdown';
import { missedTargets, rounded, score } from './score';
import { runTrials } from './trials';

const FIGURES_FILE = 'src/domain/studyFigures.json';
const PAGE_FILE = 'docs/accuracy.md';

function withBlock(page: string, name: string, block: string): string {
  return page.replace(new RegExp(`(<!-- ${name} -->)[^]*(<!-- /${name} -->)`), `$1\n\n${block}\n\n$2`);
}

async function main(): Promise<void> {
  const { check } = parseArgs({ options: { check: { type: 'boolean' } } }).values;
  const faults: string[] = [];

  const studies = Object.entries(runTrials()).map(([id, trial]) => {
    const { subject, measure } = findStudy(id as StudyId);
    const figures = score(trial.points, measure);
    faults.push(...missedTargets(trial, figures).map((miss) => `${subject}: ${miss}.`));
    return { id, subject, measure, figures: rounded(figures), target: trial.target };
  });
  console.log(figuresTable(studies));

  const page = withBlock(readFileSync(PAGE_FILE, 'utf8'), 'figures', figuresTable(studies));
  const files = {
    [FIGURES_FILE]: JSON.stringify(Object.fromEntries(studies.map(({ id, figures }) => [id, figures]))),
    [PAGE_FILE]: withBlock(page, 'targets', targetsTable(studies)),
  };
  for (const [filepath, content] of Object.entries(files)) {
    const text = await format(content, { ...(await resolveConfig(filepath)), filepath });
    if (!check) writeFileSync(filepath, text);
    else if (text !== readFileSync(filepath, 'utf8'))
      faults.push(`${filepath} is stale: run "npm run accuracy".`);
  }

  faults.forEach((fault) => console.error(fault));
  process.exitCode = faults.length > 0 ? 1 : 0;
}

void main();
