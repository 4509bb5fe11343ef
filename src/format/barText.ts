import { entryOf, systemUnit, type ToolForm } from '@/domain/form';
import type { OutputText } from './outputText';

/** The converter has no headline, so its bar leads with the usual unit of the other system. */
export function barOutputs(
  form: ToolForm,
  outputs: readonly OutputText[],
): { main?: OutputText; second?: OutputText } {
  const [input] = form.inputs;
  if (!form.tool.listsUnits || !input)
    return {
      main: outputs[0],
      second: outputs.slice(1).find(({ output, hasValue }) => output.inBar && hasValue),
    };
  const typed = entryOf(form, input).unit;
  const wanted = [systemUnit(input, 'si'), systemUnit(input, 'field')].find((unit) => unit !== typed);
  return { main: outputs.find(({ unit }) => unit === wanted) };
}
