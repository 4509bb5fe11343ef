import type { FieldFault, MethodRun, RangeFinding, Spread } from '@/domain/findings';
import type { Apply, Method, MethodDef } from '@/domain/methodDef';
import type { ToolWork } from '@/domain/toolDef';
import { checkRange } from './checkRanges';

/** What happened while a tool's computation ran. */
export interface Worksheet {
  /** In the order in which they started. */
  ran: Set<MethodDef>;
  runs: MethodRun[];
  main?: MethodDef;
  headline?: string;
  outside: RangeFinding[];
  refusal?: string;
  faults: Record<string, FieldFault>;
  labels: Record<string, string>;
  notes: Parameters<ToolWork['note']>[0][];
  spreads: Spread[];
  handOffWarning: string | null;
}

export function blankWorksheet(faults: Worksheet['faults'] = {}, refusal?: string): Worksheet {
  return {
    ran: new Set(),
    runs: [],
    outside: [],
    refusal,
    faults,
    labels: {},
    notes: [],
    spreads: [],
    handOffWarning: null,
  };
}

export function hasAnswer({ refusal, faults }: Worksheet): boolean {
  return refusal === undefined && Object.keys(faults).length === 0;
}

/** The tool's input behind one of the caller's keys. */
type InputBehind = (key: string) => string | undefined;

/** The calls that a computation may make, each of which writes on the sheet. */
export function workOn(sheet: Worksheet, isInput: (key: string) => boolean, outputKey?: string): ToolWork {
  const refuse = (reason: string): number => {
    if (!outputKey) sheet.refusal ??= reason;
    return NaN;
  };

  function run<Args, Out, Checked extends string>(
    method: Method<Args, Out, Checked>,
    args: Args,
    inputBehind: InputBehind,
  ): Out {
    sheet.ran.add(method);
    const out = method.compute(args, { apply: applier(inputBehind), refuse });
    const readings: Record<string, unknown> = {};
    Object.assign(readings, args, out);
    sheet.runs.push({ method, readings });
    for (const range of method.validity) {
      const crossing = checkRange(range, readings);
      if (crossing)
        sheet.outside.push({ method, range, inputKey: inputBehind(range.key), outputKey, ...crossing });
    }
    return out;
  }

  function applier(callersInput: InputBehind): Apply<string> {
    return (method, args, blame) => {
      const blamed: Partial<Record<string, string | null>> = blame;
      const inputBehind: InputBehind = (key) =>
        blamed[key] === null ? undefined : callersInput(blamed[key] ?? key);
      return run(method, args, inputBehind);
    };
  }

  return {
    apply: applier((key) => (isInput(key) ? key : undefined)),
    aside: (output) => workOn(sheet, isInput, output),
    refuse,
    likely: (output, placing, withError) => void sheet.spreads.push({ output, ...placing, withError }),
    lead: (main, headline) => void (outputKey || Object.assign(sheet, { main, headline })),
    reject: (input, error) => {
      sheet.faults[input] = { error };
      return NaN;
    },
    relabel: (output, label) => void (sheet.labels[output] = label),
    note: (text) => void sheet.notes.push(text),
    warnOnHandOff: (text) => void (sheet.handOffWarning = text),
  };
}
