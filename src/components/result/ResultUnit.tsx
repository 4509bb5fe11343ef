import type { ComponentProps, ReactElement } from 'react';
import { unitAfter } from '@/domain/form';
import type { OutputText } from '@/format/outputText';
import { pickResultUnit } from '@/state/inputs';
import { useTool } from '@/state/toolResult';
import { UnitChip } from '../inputs/UnitChip';

type Props = Pick<OutputText, 'output' | 'unit' | 'unitLabel'> &
  Omit<ComponentProps<typeof UnitChip>, 'of' | 'unitCount' | 'onPress'>;

/** The chip that steps an output, and every output that shares its choice, to the next unit. */
export function ResultUnit({ output, unit, ...chip }: Props): ReactElement {
  const tool = useTool();
  const step = (): void => pickResultUnit(tool, output, unitAfter(output, unit));
  return <UnitChip {...chip} of={output.label} unitCount={output.units.length} onPress={step} />;
}
