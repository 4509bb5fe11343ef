import type { Delivery, Parcel } from '@/domain/delivery';
import { entryOf, markOf, systemUnit, type ToolForm } from '@/domain/form';
import { hasFieldError, type ToolResult } from '@/domain/result';
import { resultUnit } from '@/domain/resultUnits';
import type { Entry, HandOff, InputDef, OutputDef, Sent } from '@/domain/toolDef';
import { roundShown, showEstimate, type Shown } from '@/format/display';
import { roundToward } from '@/format/likelyText';
import { ESTIMATE_FIGURES, toFieldText, TYPED_FIGURES } from '@/format/number';
import { readEntry } from './evaluate';
import { TOOL_LIST } from '../tools';

type Contents = Omit<Parcel, 'key'>;

/** A value made up from an example is one too, even if it also rests on the last case. */
function markFrom(sources: readonly InputDef[], form: ToolForm): Pick<Entry, 'origin'> {
  const marks = sources.map((input) => markOf(form, input));
  const origin = (['example', 'lastCase'] as const).find((mark) => marks.includes(mark));
  return origin ? { origin } : {};
}

/** An output goes as it reads: in the unit shown, and with the figures shown. Null while it has no value. */
function fromOutput(
  output: OutputDef,
  { coldEnd }: Sent,
  form: ToolForm,
  result: ToolResult,
): Contents | null {
  const { key, label, dimension, digits, restsOn } = output;
  const estimate = result.outputs[key] ?? null;
  if (estimate === null) return null;
  const unit = resultUnit(output, form.values, form.settings, estimate);
  const shown = (value: number): Shown => showEstimate(value, dimension, unit, result.context);
  const mark = markFrom(
    form.inputs.filter((input) => restsOn?.includes(input.key) ?? true),
    form,
  );

  const range = coldEnd ? result.nearestLikely[key] : undefined;
  const { value } = range
    ? roundToward('low', shown(range.low), ESTIMATE_FIGURES)
    : digits
      ? shown(estimate)
      : { value: roundShown(shown(estimate), ESTIMATE_FIGURES) };
  return {
    label,
    entry: { value: toFieldText(value, TYPED_FIGURES), unit, ...mark },
    ...(range && { remark: `The cold end of ${key in result.likely ? 'its' : 'the nearest'} likely range.` }),
  };
}

/** An input goes as typed. Anything that the sender does not have empties the receiver's field. */
function contentsFor(field: InputDef, sent: Sent, form: ToolForm, result: ToolResult): Contents | null {
  const input = form.inputs.find(({ key }) => key === sent.from);
  if (input) {
    const { value, unit } = entryOf(form, input);
    return { label: input.label, entry: { value: value.trim(), unit, ...markFrom([input], form) } };
  }
  const output = form.outputs.find(({ key }) => key === sent.from);
  if (output && !(output.unlisted && result.outputs[output.key] === null))
    return fromOutput(output, sent, form, result);
  return { label: field.label, entry: { value: '', unit: systemUnit(field, form.settings.unitSystem) } };
}

function deliver({ kind, to, sends }: HandOff, form: ToolForm, result: ToolResult): Delivery | null {
  const receivers = to ? [to] : TOOL_LIST.filter(({ inputs }) => inputs.some(({ key }) => key in sends));
  const inputs = receivers.flatMap((tool) => tool.inputs);
  const parcels: Parcel[] = [];
  let fault: string | undefined;

  for (const [key, sent] of Object.entries(sends)) {
    const choice = to?.choices?.find((offered) => offered.key === key);
    if (choice && sent.option)
      parcels.push({ key, label: choice.label, entry: { value: sent.option, unit: '' } });
    const field = inputs.find((input) => input.key === key);
    if (!field) continue;

    const contents = contentsFor(field, sent, form, result);
    if (!contents) return null;
    const isEmpty = contents.entry.value === '';
    if (isEmpty && sent.unlessEmpty) continue;
    const read = isEmpty && !field.required ? {} : readEntry(field, contents.entry, result.context);
    if ('error' in read) fault ??= `${contents.label}: ${read.error}`;
    parcels.push({ key, ...contents });
  }
  return { kind, to: receivers, parcels, fault };
}

/** Nothing is sent while a field is at fault. */
export function deliveriesFrom(form: ToolForm, result: ToolResult): Delivery[] {
  if (hasFieldError(result)) return [];
  return (form.tool.handOffs ?? []).flatMap((handOff) => deliver(handOff, form, result) ?? []);
}
