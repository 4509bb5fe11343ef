import { Dimensions } from 'react-native';
import type { FormAndResult } from '@/state/toolResult';

/** Least heights, with the gap that follows each. */
const LEAST = {
  header: 72,
  field: 84,
  choice: 64,
  fold: 48,
  line: 23,
  headline: 90,
  scale: 58,
  banner: 80,
  bar: 56,
};

/** How far down a calculator can be in view as it opens: its form, the result's summary, or more. */
export type Sight = 'form' | 'summary' | 'all';

/** Known before any layout, and never less than is really in view. */
export function firstSight({ form: { inputs, choices }, result, outputs }: FormAndResult): Sight {
  const fields = inputs.filter(({ folded, inGasFold }) => !folded && !inGasFold);
  const folds =
    Number(inputs.some(({ folded }) => folded)) + Number(inputs.some(({ inGasFold }) => inGasFold));
  const lines =
    [...fields, ...choices].filter(({ hint }) => hint).length + (choices.length > 1 ? choices.length : 0);
  const formEnd =
    LEAST.header +
    fields.length * LEAST.field +
    choices.length * LEAST.choice +
    folds * LEAST.fold +
    lines * LEAST.line;
  const summary =
    LEAST.headline +
    [outputs[0]?.likely, result.examples[0], result.lastCase[0]].filter(Boolean).length * LEAST.line +
    (result.marks.length > 0 ? LEAST.scale : 0) +
    (result.flags.length > 0 ? LEAST.banner : 0);
  const { height } = Dimensions.get('window');
  return formEnd > height - LEAST.bar ? 'form' : formEnd + summary > height ? 'summary' : 'all';
}
