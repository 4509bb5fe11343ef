import { memo, type ReactElement } from 'react';
import { chosenOption, offeredOptions, pickOption } from '@/domain/form';
import type { ChoiceDef, ChoiceOption, ToolDef } from '@/domain/toolDef';
import { currentForm, editInputs } from '@/state/inputs';
import { useOpenTool } from '@/state/openTool';
import { showToast } from '@/state/toast';
import { FieldMessage } from './FieldMessage';
import { OptionGrid } from './OptionGrid';
import { PickerField } from './PickerField';

function pick(tool: ToolDef, key: string, optionId: string): void {
  const form = currentForm(tool);
  const edits = pickOption(form, key, optionId);
  editInputs(tool, edits);
  const moved = tool.choices?.find((choice) => choice.key !== key && choice.key in edits);
  if (moved) {
    const was = chosenOption(moved, form.chosen)?.label ?? moved.label;
    showToast({ text: `${was} is not listed here. Showing ${edits[moved.key]?.value}.` });
  }
}

interface RowProps {
  tool: ToolDef;
  choice: ChoiceDef;
  options: readonly ChoiceOption[];
  selected: string | undefined;
  error: string | undefined;
}

const ChoiceRow = memo(function ChoiceRow({
  tool,
  choice,
  options,
  selected,
  error,
}: RowProps): ReactElement {
  const { key, label, picker, hint } = choice;
  const props = { label, options, selected, onSelect: (optionId: string) => pick(tool, key, optionId) };
  return (
    <>
      {picker ? <PickerField testID={`choice-${key}`} {...props} /> : <OptionGrid {...props} />}
      {error && <FieldMessage text={error} isError />}
      {hint && <FieldMessage text={hint} />}
    </>
  );
});

export function ChoiceRows(): ReactElement[] {
  const { form, result } = useOpenTool();
  return (form.tool.choices ?? []).map((choice) => (
    <ChoiceRow
      key={choice.key}
      tool={form.tool}
      choice={choice}
      options={offeredOptions(choice, form.chosen)}
      selected={form.chosen[choice.key]}
      error={result.fieldErrors[choice.key]}
    />
  ));
}
