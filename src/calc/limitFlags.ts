import { amount } from '@/domain/measures';
import type { ResultFlag } from '@/domain/result';
import type { PlantLimit } from '@/domain/toolDef';
import { inUserUnits, type Display } from '@/format/display';
import { originOf, printPair } from '@/format/flagText';
import type { Readings } from './estimate';
import { exceeds, fallsShort } from './tolerance';

/** °F: a temperature that clears its limit by no more than this may not really clear it. */
const NEAR_MARGIN = 5;
const NEAR_CONSEQUENCE = `A margin of ${amount(NEAR_MARGIN, 'difference')} or less is inside the method’s error.`;

const CROSSES: Record<PlantLimit['flagsWhen'], (value: number, limit: number) => boolean> = {
  below: fallsShort,
  atOrBelow: (value, limit) => !exceeds(value, limit),
  above: exceeds,
};

export function limitFlags(
  limits: readonly PlantLimit[],
  readings: Readings,
  display: Display,
): ResultFlag[] {
  return limits.flatMap(({ subject, against, flagsWhen, heading, consequence, nearHeading, input }) => {
    const value = readings[subject.key];
    const limit = readings[against.key];
    if (typeof value !== 'number' || typeof limit !== 'number') return [];
    const crossed = CROSSES[flagsWhen](value, limit);
    const near = !crossed && !exceeds(value - limit, NEAR_MARGIN) ? nearHeading : undefined;
    if (!crossed && !near) return [];

    const [valueText, limitText] = printPair(
      subject,
      [
        { value, origin: originOf(subject.key, display) },
        { value: limit, origin: originOf(against.key, display) },
      ],
      display,
    );
    const finding = `${subject.label} is ${valueText}; ${against.label} is ${limitText}.`;
    return {
      key: `${near ? 'near' : 'limit'}.${against.key}`,
      kind: 'limit',
      heading: near ?? heading,
      finding,
      message: `${finding} ${inUserUnits(near ? NEAR_CONSEQUENCE : consequence, display)}`,
      quantityKey: subject.key,
      inputKey: input,
    };
  });
}
