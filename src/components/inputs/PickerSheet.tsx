import type { ReactElement } from 'react';
import { Sheet } from '../Sheet';
import { OptionGrid, type OptionGridProps } from './OptionGrid';

export function PickerSheet({
  onClose,
  onSelect,
  ...grid
}: OptionGridProps<string> & { onClose: () => void }): ReactElement {
  const select = (id: string): void => {
    onClose();
    onSelect(id);
  };
  return (
    <Sheet title={grid.label} onClose={onClose}>
      <OptionGrid {...grid} onSelect={select} />
    </Sheet>
  );
}
