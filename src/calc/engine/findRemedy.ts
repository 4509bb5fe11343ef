import type { ToolForm } from '@/domain/form';
import type { Remedy, Values } from '@/domain/plantLimit';
import { crossingOf } from '../numeric/crossingOf';
import { checkEach, isFlagged } from './checkLimits';
import { workOut, type WorkedCase } from './workOut';
import { blankWorksheet, hasAnswer } from './worksheet';

/** °F: the search aims to leave this much room, and stops within `TOLERANCE` of that. */
const ROOM = 0.11;
const TOLERANCE = 0.1;

function clearanceOf({ clears }: Remedy, { sheet, values, nearest }: WorkedCase): number {
  const checks = checkEach(clears, values, nearest);
  return hasAnswer(sheet) ? Math.min(...checks.map(({ clearance }) => clearance)) : NaN;
}

/** No limit is flagged, and no method is out of range, nor an estimate that the setting only just clears. */
function isSound({ tool }: ToolForm, { sheet, values, nearest }: WorkedCase): boolean {
  const checks = checkEach(tool.limits ?? [], values, nearest);
  const binds = (key: string): boolean =>
    checks.some(
      ({ rule: { against }, clearance }) => 'key' in against && against.key === key && clearance < 2 * ROOM,
    );
  return !checks.some(isFlagged) && sheet.outside.every(({ outputKey }) => outputKey && !binds(outputKey));
}

/**
 * Runs the tool again at other settings, until its limits are just clear. Undefined while they are clear already, and
 * null if no setting that the methods cover would do.
 */
export function findRemedy(
  form: ToolForm,
  remedy: Remedy,
  given: Values,
  asTyped: WorkedCase,
): number | null | undefined {
  if (!hasAnswer(asTyped.sheet) || !checkEach(remedy.clears, asTyped.values, asTyped.nearest).some(isFlagged))
    return undefined;

  const { input, span, slope } = remedy;
  const [along, settingAt] = remedy.isLogarithmic ? [Math.log, Math.exp] : [Number, Number];
  const tried = new Map<number, WorkedCase>();
  const roomAt = (x: number): number => {
    const trial = workOut(form, { ...given, [input]: settingAt(x) }, blankWorksheet());
    tried.set(x, trial);
    return clearanceOf(remedy, trial) - ROOM;
  };
  const found = crossingOf(roomAt, {
    from: along(Number(given[input])),
    known: clearanceOf(remedy, asTyped) - ROOM,
    low: along(span.low),
    high: along(span.high),
    slope,
    tolerance: TOLERANCE,
  });
  const trial = tried.get(found);
  return trial && isSound(form, trial) ? settingAt(found) : null;
}
