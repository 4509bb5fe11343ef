import { Fragment, type ReactElement } from 'react';
import { chosenOption, offeredOptions, pickOption } from '@/domain/form';
import { showToast } from '@/state/toast';
import type { OpenTool } from '@/state/useTool';
import { FieldMessage } from './FieldMessage';
import { OptionGrid } from './OptionGrid';
import { PickerField } from './PickerField';

export function ChoiceRows({ form, result, edit }: OpenTool): ReactElement[] {
  const choices = form.tool.choices ?? [];

  const pick = (key: string, optionId: string): void => {
    const edits = pickOption(form, key, optionId);
    edit(edits);
    const moved = choices.find((choice) => choice.key !== key && choice.key in edits);
    if (moved) {
      const was = chosenOption(moved, form.chosen)?.label ?? moved.label;
      showToast({ text: `${was} is not listed here. Showing ${edits[moved.key]?.value}.` });
    }
  };

  return choices.map((choice) => {
    const { key, label } = choice;
    const props = {
      label,
      options: offeredOptions(choice, form.chosen),
      selected: form.chosen[key],
      onSelect: (optionId: string) => pick(key, optionId),
    };
    const error = result.fieldErrors[key];
    return (
      <Fragment key={key}>
        {choice.picker ? <PickerField testID={`choice-${key}`} {...props} /> : <OptionGrid {...props} />}
        {error && <FieldMessage text={error} isError />}
        {choice.hint && <FieldMessage text={choice.hint} />}
      </Fragment>
    );
  });
}
