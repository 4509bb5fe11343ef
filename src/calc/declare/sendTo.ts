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

const sendAs =
  (kind: HandOff['kind']) =>
  <Receiver extends ToolDef, const Sends extends HandOff['sends']>(
    to: Receiver,
    sends: Sends & NoInfer<Accepted<Sends, Receiver>>,
  ): NoInfer<Pick<HandOff, 'kind'> & { to: ToolDef; sends: Sends }> => ({ kind, to, sends });

/** A hand-off is held to the keys of the tool that receives it. `defineTool` holds it to the sender's. */
export const sendValue = sendAs('value');
export const sendCase = sendAs('case');
