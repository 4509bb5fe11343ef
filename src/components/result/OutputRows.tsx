import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ownsUnitChip } from '@/domain/resultUnits';
import { useToolResult, type FormAndResult } from '@/state/toolResult';
import { TARGET } from '@/theme/metrics';
import { FoldRow } from '../FoldRow';
import { OutputRow } from './OutputRow';

/** Generous widths at normal text size, so that the column needs no measuring. */
const WIDTHS = { wide: 13.5, usual: 10, narrow: 7, space: 6, chipIcon: 22 };

const widthOf = (letter: string): number =>
  /[A-Zmw%]/.test(letter) ? WIDTHS.wide : /[/°²³fil]/.test(letter) ? WIDTHS.narrow : WIDTHS.usual;

function widthOfUnits({ outputs, result }: FormAndResult): number {
  const widths = outputs.slice(1).map(({ output, unitLabel }) => {
    const around = WIDTHS.space + (ownsUnitChip(output, result.rows) ? WIDTHS.chipIcon : 0);
    return [...unitLabel].reduce((sum, letter) => sum + widthOf(letter), around);
  });
  return Math.max(TARGET.least, ...widths);
}

/** Every output but the first. The working is drawn only once its fold is open. */
export function OutputRows(): ReactElement | null {
  const { rows, unitWidth } = useToolResult((open) => ({
    rows: open.result.rows.map(({ key, isWorking }, index) => ({ key, index, isWorking })).slice(1),
    unitWidth: widthOfUnits(open),
  }));
  const [isOpen, setIsOpen] = useState(false);
  if (rows.length === 0) return null;
  const drawn = (isWorking: boolean): ReactElement[] =>
    rows
      .filter((row) => !!row.isWorking === isWorking)
      .map(({ key, index }) => <OutputRow key={key} index={index} unitWidth={unitWidth} />);
  return (
    <View>
      {drawn(false)}
      {rows.some(({ isWorking }) => isWorking) && (
        <FoldRow
          testID="fold-working"
          label="The working"
          isOpen={isOpen}
          onToggle={() => setIsOpen(!isOpen)}
        />
      )}
      {isOpen && drawn(true)}
    </View>
  );
}
