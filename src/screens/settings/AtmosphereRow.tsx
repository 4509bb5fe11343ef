import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { readEntry } from '@/calc';
import { lastGood, runAfter, type Run } from '@/calc/typing/atmosphereSlip';
import { FieldMessage } from '@/components/inputs/FieldMessage';
import { InputRow } from '@/components/inputs/InputRow';
import { ATMOSPHERE_INPUT, atmosphereInKpa } from '@/domain/settings';
import type { Entry, ToolValues } from '@/domain/toolDef';
import { fieldUnitLabel, unitContext } from '@/domain/units';
import { atmosphereEntry, printAtmosphere } from '@/format/statusText';
import { changeSettings, useSettings } from '@/state/settings';
import { showToast } from '@/state/toast';

/** A valid number takes effect as it is typed. */
export function AtmosphereRow(): ReactElement {
  const settings = useSettings();
  const context = unitContext(settings.atmPressureKpa);
  const run = useRef<Run>(undefined);
  const [typed, setTyped] = useState<Entry>();

  const entry = typed ?? atmosphereEntry(settings);
  const read = readEntry(ATMOSPHERE_INPUT, entry, context);

  const leave = useEffectEvent(() => {
    if ('error' in read) showToast({ text: `Atmosphere not saved. Still ${printAtmosphere(settings)}.` });
  });
  useEffect(() => () => leave(), []);

  const edit = ({ atmosphere: next = entry }: ToolValues): void => {
    setTyped(next);
    // A chip only restates a valid number, and its rounding must not move the setting.
    if (next.unit !== entry.unit && 'value' in read) return;
    const nextRead = readEntry(ATMOSPHERE_INPUT, next, context);
    const inForce = settings.atmPressureKpa;
    run.current = runAfter(run.current, entry.value, next.value, inForce);
    changeSettings({
      atmPressureKpa:
        'error' in nextRead ? lastGood(next, run.current, inForce) : atmosphereInKpa(nextRead.value),
    });
  };

  return (
    <>
      <InputRow
        input={ATMOSPHERE_INPUT}
        value={entry.value}
        unit={entry.unit}
        unitLabel={fieldUnitLabel('pressure', entry.unit, context)}
        getContext={() => context}
        hasDoneKey
        error={'error' in read ? read.error : undefined}
        onEdit={edit}
      />
      <FieldMessage text={`In use: ${printAtmosphere(settings)}. Every gauge pressure counts from it.`} />
    </>
  );
}
