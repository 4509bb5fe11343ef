import { ESTIMATE_ADVICE, ESTIMATE_ONLY } from '@/domain/disclaimer';
import { chosenOption, entryOf, type ToolForm } from '@/domain/form';
import type { ToolResult } from '@/domain/result';
import { fieldUnitLabel } from '@/domain/units';
import { printShown, showIn } from './display';
import { markLines } from './markText';
import { TYPED_FIGURES, withPlainMinus } from './number';
import { describeOutputs, likelyLine, printOutput } from './outputText';
import { atmosphereLine, baseLines, faultText, typedUnits } from './statusText';

function inputLines(form: ToolForm, result: ToolResult): string[] {
  const choices = form.choices.map(
    (choice) => `${choice.label}: ${chosenOption(choice, form.chosen)?.label}`,
  );
  const numbers = form.inputs.flatMap((input) => {
    const value = result.inputs[input.key];
    if (value === undefined) return [];
    const { unit } = entryOf(form, input);
    const shown = {
      ...showIn(value, input.dimension, unit, result.context),
      label: fieldUnitLabel(input.dimension, unit, result.context),
    };
    return `${input.label}: ${printShown(shown, TYPED_FIGURES)}`;
  });
  return [...choices, ...numbers];
}

/** Indented, not bulleted: a dash before a line of numbers could be read as a minus. */
function section(title: string, lines: readonly string[]): string[] {
  return lines.length > 0 ? [`${title}:`, ...lines.map((line) => `  ${line}`)] : [];
}

/** The whole result as plain text, for a shift log. */
export function logText(form: ToolForm, result: ToolResult): string {
  const outputs = describeOutputs(form, result);
  const outputLines = outputs.map(
    (output) => `${output.label}: ${printOutput(output)}${output.likely ? `. ${likelyLine(output)}` : ''}`,
  );
  const fault = faultText(result);
  const lines = [
    form.tool.name,
    ...section('Inputs', [
      ...inputLines(form, result),
      ...baseLines(typedUnits(form, result)),
      atmosphereLine(form.settings),
    ]),
    ...section('Results', fault ? [...outputLines, fault] : outputLines),
    ...markLines(result),
    `Method: ${result.methods.map(({ name }) => name).join('; ')}`,
    ...section(
      'Flags',
      result.flags.map(({ heading, message }) => `${heading}. ${message}`),
    ),
    ...result.notes,
    ...section('Constraints', result.constraints),
    `${ESTIMATE_ONLY}. ${ESTIMATE_ADVICE}`,
  ];
  return withPlainMinus(lines.join('\n'));
}
