import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { chosenOption, offeredOptions, pickOption } from '@/domain/form';
import type { ChoiceDef, ToolDef } from '@/domain/toolDef';
import { editInputs } from '@/state/inputs';
import { currentResult, useToolResult, useTool } from '@/state/toolResult';
import { showToast } from '@/state/toast';
import { GAP } from '@/theme/metrics';
import { AppText } from '../AppText';
import { FieldMessage } from './FieldMessage';
import { OptionGrid } from './OptionGrid';
import { PickerField } from './PickerField';

function pick(tool: ToolDef, key: string, optionId: string): void {
  const { form } = currentResult(tool);
  const edits = pickOption(form, key, optionId);
  editInputs(tool, edits);
  const moved = tool.choices?.find((choice) => choice.key !== key && choice.key in edits);
  if (moved) {
    const was = chosenOption(moved, form.chosen)?.label ?? moved.label;
    showToast({ text: `${was} is not listed here. Showing ${edits[moved.key]?.value}.` });
  }
}

function ChoiceRow({ choice }: { choice: ChoiceDef }): ReactElement {
  const tool = useTool();
  const { key, label, picker, hint } = choice;
  const { options, selected, error } = useToolResult(({ form, result }) => ({
    options: offeredOptions(choice, form.chosen),
    selected: form.chosen[key],
    error: result.fieldErrors[key],
  }));
  const props = { label, options, selected, onSelect: (optionId: string) => pick(tool, key, optionId) };
  // A lone choice is plain from its options, and a picker shows its own label.
  const needsLabel = choice.labelled ?? (!picker && tool.choices?.length !== 1);
  return (
    <>
      {needsLabel && (
        <AppText aria-hidden type="label" tone="inkQuiet" style={styles.label}>
          {label}
        </AppText>
      )}
      {picker ? <PickerField testID={`choice-${key}`} {...props} /> : <OptionGrid {...props} />}
      {error && <FieldMessage text={error} isError />}
      {hint && <FieldMessage text={hint} />}
    </>
  );
}

export function ChoiceRows(): ReactElement[] {
  return useToolResult(({ form }) => form.choices).map((choice) => (
    <ChoiceRow key={choice.key} choice={choice} />
  ));
}

const styles = StyleSheet.create({ label: { marginBottom: -GAP.hair } });
