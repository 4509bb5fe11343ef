import * as fc from 'fast-check';
import { textAfter } from '@tests/support/entryModel';
import { keyId, type Journeys, type Operator } from './operator';

/** Letdown's fields, in the order that Next follows. */
const OPENING = { p1: '800', t1: '100', p2: '300', sg: '0.65', hydrateTemp: '', mdmt: '' };
type FieldKey = keyof typeof OPENING;
const ORDER = Object.keys(OPENING) as FieldKey[];

const STEP = fc.record({
  action: fc.constantFrom('tap', 'tap', 'chip', 'next', '-', '-', '.', 'back', 'clear', ...'0579157'),
  field: fc.constantFrom(...ORDER),
  isDoubled: fc.boolean(),
});
type Step = typeof STEP extends fc.Arbitrary<infer Drawn> ? Drawn : never;

/** What the inlet temperature's chip makes of a text. Two taps in a row bring the first text back. */
function converted(text: string, isCelsius: boolean): string {
  if (!/\d/.test(text)) return text;
  const degrees = isCelsius ? 1.8 * Number(text) + 32 : (Number(text) - 32) / 1.8;
  return String(Number(degrees.toPrecision(6)));
}

async function followModel(app: Operator, steps: Step[]): Promise<void> {
  await app.launch('/tool/letdown');
  const texts = { ...OPENING };
  let inlet: { isCelsius: boolean; before?: string } = { isCelsius: false };
  let visit: { field: FieldKey; held: string; keys: string[] } | undefined;
  const open = (field?: FieldKey): void => void (visit = field && { field, held: texts[field], keys: [] });

  for (const { action, field, isDoubled } of steps) {
    const tap = isDoubled ? app.doubleTap : app.tapId;
    if (action === 'tap' || !visit) {
      await tap(`input-${field}`);
      open(field);
    } else if (action === 'chip') {
      await tap('unit-t1');
      const text = inlet.before ?? converted(texts.t1, inlet.isCelsius);
      inlet = { isCelsius: !inlet.isCelsius, before: texts.t1 };
      texts.t1 = text;
      open('t1');
    } else if (action === 'next') {
      await tap('key-next');
      open(ORDER[ORDER.indexOf(visit.field) + 1]);
    } else if (action !== '-' || visit.field !== 'sg') {
      await tap(keyId(action));
      visit.keys.push(...(isDoubled && action !== '-' ? [action, action] : [action]));
      const text = textAfter(visit.held, visit.keys, true);
      if (visit.field === 't1' && (action !== '.' || text !== texts.t1)) inlet.before = undefined;
      texts[visit.field] = text;
    }
    if (visit) await app.holds(`input-${visit.field}`, texts[visit.field]);
  }
  for (const [field, text] of Object.entries(texts)) await app.holds(`input-${field}`, text);
}

const SEQUENCES = fc.sample(fc.array(fc.noBias(STEP), { minLength: 40, maxLength: 40 }), {
  seed: Number(process.env.SEED ?? 20270106),
  numRuns: 6,
});

export const randomKeys: Journeys = Object.fromEntries(
  SEQUENCES.map((steps, at): [string, Journeys[string]] => [
    `random keys and doubled taps give the model’s numbers, run ${at + 1}`,
    (app) => followModel(app, steps),
  ]),
);
