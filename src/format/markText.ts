import type { ToolResult } from '@/domain/result';
import type { Mark } from '@/domain/toolDef';

/** What stands beside a field's label. */
export type Tag = Mark | 'unused';

export const MARK_NAMES: Record<Tag, string> = {
  example: 'Example',
  lastCase: 'Last case',
  unused: 'Not used',
};

type Marked = Pick<ToolResult, 'examples' | 'lastCase'>;

const listed = (lead: string, names: readonly string[]): string[] =>
  names.length > 0 ? [`${lead}: ${names.join(', ')}`] : [];

/** A sentence for each kind of mark that the fields have. */
export function markLines({ examples, lastCase }: Marked): string[] {
  const lines = [...listed(MARK_NAMES.lastCase, lastCase), ...listed('Still an example', examples)];
  return lines.map((line) => `${line}.`);
}

/** The same for the result bar, which has room for one name. */
export function marksInBrief({ examples: { length }, lastCase }: Marked): string {
  const counted = length > 0 ? [`${length} example value${length > 1 ? 's' : ''}`] : [];
  const first = lastCase
    .slice(0, 1)
    .map((name) => (lastCase.length > 1 ? `${name} +${lastCase.length - 1}` : name));
  return [...listed(MARK_NAMES.lastCase, first), ...counted].join(' · ');
}
