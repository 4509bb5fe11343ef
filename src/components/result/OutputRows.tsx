import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ownsUnitChip } from '@/domain/resultUnits';
import { useToolResult, type FormAndResult } from '@/state/toolResult';
import { TARGET } from '@/theme/metrics';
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

function hasChipsTogether({ result: { rows } }: FormAndResult): boolean {
  const chips = rows.slice(1).map((row) => ownsUnitChip(row, rows));
  return chips.some((hasChip, at) => hasChip && chips[at + 1]);
}

/** Every output but the first. */
export function OutputRows(): ReactElement | null {
  const { keys, ...layout } = useToolResult((open) => ({
    keys: open.result.rows.slice(1).map(({ key }) => key),
    unitWidth: widthOfUnits(open),
    isRoomy: hasChipsTogether(open),
  }));
  if (keys.length === 0) return null;
  return (
    <View>
      {keys.map((key, at) => (
        <OutputRow key={key} index={at + 1} {...layout} />
      ))}
    </View>
  );
}
