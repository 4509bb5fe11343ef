import { amount } from '@/domain/measures';
import { findStudy, type Study, type StudyId } from '@/domain/studies';
import { upToFigures } from './number';

/** Holds `amount()` figures, so the sentences below go through `inUserUnits`. */
function size(error: number, { measure }: Study): string {
  return measure !== 'percent' ? amount(Math.abs(error), measure) : `${upToFigures(Math.abs(error), 2)} %`;
}

/** The paragraphs on a method's page. */
export function studyDetail(id: StudyId): string[] {
  const study = findStudy(id);
  const signed = (error: number): string => `${size(error, study)} ${error < 0 ? 'low' : 'high'}`;
  const lines = [
    `${study.subject}, against ${study.against}: ${study.points} points, of which ${study.flaggedPercent} % raise a range flag.`,
    `On the unflagged points the mean error is ${size(study.mean, study)}. Answers run from ${signed(study.lowest)} to ${signed(study.highest)}, and average ${signed(study.bias)}. Other cases can be further off.`,
  ];
  if (study.heldPercent !== undefined && study.width !== undefined) {
    lines.push(
      `The likely range held the reference in ${study.heldPercent} % of cases that its fit had not seen, and is ${size(study.width, study)} wide on average.`,
    );
  }
  if (study.ruleOfThumbMean !== undefined) {
    lines.push(
      `The rule of thumb (${study.ruleOfThumb}) has a mean error of ${size(study.ruleOfThumbMean, study)} on the same points.`,
    );
  }
  return lines;
}
