import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ownsUnitChip } from '@/domain/resultUnits';
import { useOpenTool, type OpenTool } from '@/state/openTool';
import { TARGET } from '@/theme/metrics';
import { OutputRow } from './OutputRow';

/** Generous widths at normal text size, so that the column needs no measuring. */
const WIDTHS = { wideLetter: 13.5, letter: 9.5, space: 6, chipIcon: 22 };

function widthOfUnits({ outputs, result }: OpenTool): number {
  const widths = outputs.slice(1).map(({ output, unitLabel }) => {
    const wide = unitLabel.match(/[A-Zmw%]/g)?.length ?? 0;
    const words = WIDTHS.space + wide * WIDTHS.wideLetter + (unitLabel.length - wide) * WIDTHS.letter;
    return ownsUnitChip(output, result.rows) ? words + WIDTHS.chipIcon : words;
  });
  return Math.max(TARGET.least, ...widths);
}

/** Every output but the first. */
export function OutputRows(): ReactElement | null {
  const { keys, unitWidth } = useOpenTool((open) => ({
    keys: open.result.rows.slice(1).map(({ key }) => key),
    unitWidth: widthOfUnits(open),
  }));
  if (keys.length === 0) return null;
  return (
    <View>
      {keys.map((key, at) => (
        <OutputRow key={key} index={at + 1} unitWidth={unitWidth} />
      ))}
    </View>
  );
}
