/** Writes the measured errors and likely ranges that the app and docs/accuracy.md show. With --check, fails if they are stale. */
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import mapValues from 'lodash/mapValues';
import { format, resolveConfig } from 'prettier';
import { findStudy, type FitId, type StudyId } from '@/domain/studies';
import { ESTIMATES, type Estimate } from './comparisons';
import { coverageOf, holdingOf, holdsTooFew } from './coverage';
import { DESCRIBED } from './describedGases';
import { fitAndJudge } from './fit';
import { FIT_PLANS } from './fitPlans';
import { coverageTable, figuresTable, jobsLine } from './markdown';
import { overreaches } from './reach';
import { missedTargets, rounded, score } from './score';
import { LEAST_JOB_PERCENT, jobShares } from './shiftJobs';
import { runTrials } from './trials';

const FIGURES_FILE = 'src/domain/studyFigures.json';
const FITS_FILE = 'src/domain/likelyFits.json';
const PAGE_FILE = 'docs/accuracy.md';

function withBlock(page: string, name: string, block: string): string {
  return page.replace(new RegExp(`(<!-- ${name} -->)[^]*(<!-- /${name} -->)`), `$1\n\n${block}\n\n$2`);
}

async function main(): Promise<void> {
  const { check } = parseArgs({ options: { check: { type: 'boolean' } } }).values;
  const trials = runTrials();
  const fitted = mapValues(FIT_PLANS, (plan, id) =>
    fitAndJudge(trials[id as FitId].points, plan, findStudy(id as FitId).measure === 'percent'),
  );
  const verdicts = new Map(Object.values(fitted).flatMap((each) => each.verdicts));
  const estimates: Estimate[] = [...Object.values(ESTIMATES), ...Object.values(DESCRIBED)];
  const coverage = estimates.flatMap((estimate) => coverageOf(estimate, verdicts));
  const jobs = jobShares();
  const faults = [
    ...coverage.flatMap(({ table, faults }) => faults.map((fault) => `${table}: ${fault}.`)),
    ...estimates.flatMap((estimate) =>
      overreaches(estimate).map((fault) => `${Object.keys(estimate.tables)[0]}: ${fault}.`),
    ),
    ...jobs
      .filter(({ percent }) => percent < LEAST_JOB_PERCENT)
      .map(({ name }) => `${name}: too few cases get a likely range.`),
  ];

  const studies = Object.entries(trials).map(([id, trial]) => {
    const { subject, measure } = findStudy(id as StudyId);
    const figures = score(trial.points, measure);
    // Each fit must hold on its own too, so that a small one cannot hide behind a large one.
    const holding = id in fitted ? holdingOf(trial.points, verdicts) : undefined;
    const misses = [...missedTargets(trial, figures), ...(holding ? holdsTooFew(holding) : [])];
    faults.push(...misses.map((miss) => `${subject}: ${miss}.`));
    const { heldPercent, width } = holding ?? {};
    return {
      id,
      subject,
      measure,
      figures: { ...rounded({ ...figures, width }), heldPercent: heldPercent && Math.floor(heldPercent) },
    };
  });
  const blocks = {
    coverage: coverageTable(coverage),
    jobs: jobsLine(jobs),
    figures: figuresTable(studies),
  };
  console.log(Object.values(blocks).join('\n\n'));

  const files = {
    [FIGURES_FILE]: JSON.stringify(Object.fromEntries(studies.map(({ id, figures }) => [id, figures]))),
    [FITS_FILE]: JSON.stringify(mapValues(fitted, ({ fit }) => fit)),
    [PAGE_FILE]: Object.entries(blocks).reduce(
      (page, [name, block]) => withBlock(page, name, block),
      readFileSync(PAGE_FILE, 'utf8'),
    ),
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
