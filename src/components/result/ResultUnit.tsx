import type { ComponentProps, ReactElement } from 'react';
import { unitAfter } from '@/domain/form';
import { chooseResultUnit } from '@/domain/resultUnits';
import type { OutputText } from '@/format/outputText';
import { editInputs } from '@/state/inputs';
import { useTool } from '@/state/toolResult';
import { currentSettings } from '@/state/settings';
import { UnitChip } from '../inputs/UnitChip';

type Props = Pick<OutputText, 'output' | 'unit' | 'unitLabel'> &
  Omit<ComponentProps<typeof UnitChip>, 'of' | 'unitCount' | 'onPress'>;

/** The chip that steps an output, and every output that shares its choice, to the next unit. */
export function ResultUnit({ output, unit, ...chip }: Props): ReactElement {
  const tool = useTool();
  const step = (): void =>
    editInputs(tool, chooseResultUnit(output, unitAfter(output, unit), currentSettings()));
  return <UnitChip {...chip} of={output.label} unitCount={output.units.length} onPress={step} />;
}
