import type { ReactElement } from 'react';
import { create } from 'zustand';
import { readEntry } from '@/calc';
import { FieldMessage } from '@/components/inputs/FieldMessage';
import { InputRow } from '@/components/inputs/InputRow';
import { ATMOSPHERE_INPUT, atmosphereInKpa } from '@/domain/settings';
import type { Entry } from '@/domain/toolDef';
import { fieldUnitLabel, unitContext } from '@/domain/units';
import { atmosphereEntry, printAtmosphere } from '@/format/statusText';
import type { NumberField } from '@/state/openField';
import { changeSettings, currentSettings, useSettings } from '@/state/settings';
import { showToast } from '@/state/toast';

/** What the open field shows, and what was typed. A chip changes only the first, so its rounding cannot move the setting. */
const useDraft = create<{ shown?: Entry; typed?: Entry }>(() => ({}));

const FIELD: NumberField = {
  input: ATMOSPHERE_INPUT,
  entry: () => useDraft.getState().shown ?? atmosphereEntry(currentSettings()),
  edit: (shown) => useDraft.setState({ shown, ...(shown.unit === FIELD.entry().unit && { typed: shown }) }),
  context: () => unitContext(currentSettings().atmPressureKpa),
  commit: () => {
    const { typed } = useDraft.getState();
    useDraft.setState({}, true);
    if (!typed) return;
    const read = readEntry(ATMOSPHERE_INPUT, typed, FIELD.context());
    if ('value' in read) changeSettings({ atmPressureKpa: atmosphereInKpa(read.value) });
    else showToast({ text: `Atmosphere not saved. Still ${printAtmosphere(currentSettings())}.` });
  },
};

/** A number takes effect when the field is left. */
export function AtmosphereRow(): ReactElement {
  const settings = useSettings();
  const context = unitContext(settings.atmPressureKpa);
  const entry = useDraft(({ shown }) => shown) ?? atmosphereEntry(settings);
  const read = readEntry(ATMOSPHERE_INPUT, entry, context);
  return (
    <>
      <InputRow
        field={FIELD}
        value={entry.value}
        unit={entry.unit}
        unitLabel={fieldUnitLabel('pressure', entry.unit, context)}
        error={'error' in read ? read.error : undefined}
      />
      <FieldMessage text={`In use: ${printAtmosphere(settings)}. Every gauge pressure counts from it.`} />
    </>
  );
}
