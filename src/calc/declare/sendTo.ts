import type { HandOff, Sent, ToolDef } from '@/domain/toolDef';

type OptionsOf<Choice> = Choice extends {
  key: infer Key extends string;
  options: readonly { id: infer Id }[];
}
  ? [Key, { option: Id }]
  : never;

/** What each of a receiver's keys can take. */
type Slots<Receiver extends ToolDef> = { [Key in Receiver['inputs'][number]['key']]: Sent } & {
  [Pair in OptionsOf<NonNullable<Receiver['choices']>[number]> as Pair[0]]: Pair[1];
};

type Accepted<Sends, Receiver extends ToolDef> = {
  [Key in keyof Sends]: Key extends keyof Slots<Receiver> ? Slots<Receiver>[Key] : never;
};

/** A hand-off, held to the keys of the tool that receives it. `defineTool` holds it to the sender's. */
export function sendTo<Receiver extends ToolDef, const Sends extends HandOff['sends']>(
  to: Receiver,
  sends: Sends & NoInfer<Accepted<Sends, Receiver>>,
): NoInfer<{ to: ToolDef; sends: Sends }> {
  return { to, sends };
}

/** Empties the receiver's field, where what it holds would no longer fit the case. */
export const EMPTIED = { from: null };
