import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { stepUnit } from '@/calc';
import type { Visit } from '@/calc/typing/visit';
import type { Entry, InputDef, ToolValues } from '@/domain/toolDef';
import type { UnitContext } from '@/domain/units';
import { useOpenVisit } from './openVisit';
import { useVisit, type BoxKeys } from './useVisit';

export interface EditedEntry extends Pick<Entry, 'value' | 'unit'> {
  input: InputDef;
  onEdit: (edits: ToolValues) => void;
  /** Asked only when the chip is pressed. */
  getContext: () => UnitContext;
}

interface EntryKeys {
  visit: Visit | undefined;
  /** The number as it was typed, while the field shows what the chip made of it. */
  unconverted: string | undefined;
  box: BoxKeys;
  sign: () => void;
  nextUnit: () => void;
  pickUnit: (unit: string) => void;
  pickReading: (text: string) => void;
}

interface Conversion {
  from: Entry;
  to: Entry;
  /** The operator typed the number, perhaps meaning it in the unit that they went on to choose. */
  isInDoubt: boolean;
}

/** Turns what the keypad, the ± key and the chip do to one field into edits. */
export function useEntryKeys(
  { input, value, unit, onEdit, getContext }: EditedEntry,
  field: RefObject<TextInput | null>,
): EntryKeys {
  const latest = useRef<{ entry: Entry; typed?: string }>({ entry: { value, unit } });
  useLayoutEffect(() => void (latest.current.entry = { value, unit }));
  const [conversion, setConversion] = useState<Conversion>();

  const setText = (text: string, isSignOnly: boolean = false): void => {
    const { entry, typed } = latest.current;
    // The ± key alone does not make an old number a typed one.
    if (!isSignOnly || entry.value === typed) latest.current.typed = text;
    setConversion(undefined);
    onEdit({ [input.key]: { value: text, unit: entry.unit } });
  };
  const [visit, keys] = useVisit(field, value, setText);
  const isInDoubt = conversion?.isInDoubt && conversion.to.value === value && conversion.to.unit === unit;
  // Typing in another field settles the doubt.
  const hasMovedOn = useOpenVisit((open) => isInDoubt && !visit && open.visit?.phase === 'adding');
  if (hasMovedOn && conversion) setConversion({ ...conversion, isInDoubt: false });

  return {
    visit,
    unconverted: isInDoubt ? conversion.from.value : undefined,
    box: keys,
    sign: keys.sign,
    nextUnit: () => {
      const { entry: to, typed: from } = stepUnit(
        input,
        latest.current.entry,
        conversion?.from,
        getContext(),
      );
      keys.chip();
      if (to.unit === unit) return;
      keys.restate(to.value);
      setConversion({ from, to, isInDoubt: from.value === latest.current.typed && from.value !== to.value });
      onEdit({ [input.key]: to });
    },
    pickUnit: (id) => {
      if (id !== unit) onEdit({ [input.key]: { value: latest.current.entry.value, unit: id } });
    },
    pickReading: (text) => {
      keys.restate(text);
      setText(text);
    },
  };
}
