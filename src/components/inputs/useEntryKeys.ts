import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { flipSign, stepUnit } from '@/calc';
import type { Entry, InputDef, ToolValues } from '@/domain/toolDef';
import type { UnitContext } from '@/domain/units';
import { selectText } from '@/lib/textField';

export interface EditedEntry extends Entry {
  input: InputDef;
  onEdit: (edits: ToolValues) => void;
  /** Asked only when the chip is pressed. */
  getContext: () => UnitContext;
}

export interface EntryKeys {
  /** The number as it was typed, while the field shows what the chip made of it. */
  unconverted: string | undefined;
  type: (text: string) => void;
  focused: () => void;
  tapped: () => void;
  flip: () => void;
  nextUnit: () => void;
  pickUnit: (unit: string) => void;
}

/** What the keypad, the ± key and the chip do to one field. No handler changes as its text does. */
export function useEntryKeys(
  { input, value, unit, onEdit, getContext }: EditedEntry,
  fieldRef: RefObject<TextInput | null>,
): EntryKeys {
  const shown = useRef<Entry>({ value, unit });
  /** The text that the operator typed on this visit. */
  const typed = useRef<string>(undefined);
  /** The text that further digits add to. Any other text is selected, so that they replace it. */
  const unfinished = useRef<string>(undefined);
  const isSignNew = useRef(false);
  const beforeChip = useRef<Entry>(undefined);
  const [conversion, setConversion] = useState<{ from: string; to: Entry }>();

  const select = (): void => {
    const text = shown.current.value;
    // A minus that the ± key has just set survives the digits typed after it.
    const start = text === '-' || (isSignNew.current && text.startsWith('-')) ? 1 : 0;
    if (fieldRef.current) selectText(fieldRef.current, start, text.length);
  };

  useLayoutEffect(() => {
    const isChanged = value !== shown.current.value;
    shown.current = { value, unit };
    // Each platform leaves the caret somewhere else when the app sets the text.
    if (isChanged && value !== unfinished.current && fieldRef.current?.isFocused()) select();
  });

  const setText = (text: string): void => {
    beforeChip.current = undefined;
    setConversion(undefined);
    onEdit({ [input.key]: { value: text, unit: shown.current.unit } });
  };

  return {
    unconverted: conversion?.to.value === value && conversion.to.unit === unit ? conversion.from : undefined,
    type: (text) => {
      typed.current = text;
      unfinished.current = text;
      isSignNew.current = false;
      setText(text);
    },
    focused: () => {
      unfinished.current = undefined;
      select();
    },
    tapped: () => {
      unfinished.current = undefined;
      if (isSignNew.current) select();
    },
    flip: () => {
      const text = shown.current.value;
      const flipped = flipSign(text);
      if (typed.current === text) typed.current = flipped;
      unfinished.current = unfinished.current === text ? flipped : undefined;
      isSignNew.current = true;
      setText(flipped);
    },
    nextUnit: () => {
      const { entry, typed: origin } = stepUnit(input, shown.current, beforeChip.current, getContext());
      const isInDoubt = origin.value === typed.current && origin.value !== entry.value;
      beforeChip.current = origin;
      setConversion(isInDoubt ? { from: origin.value, to: entry } : undefined);
      onEdit({ [input.key]: entry });
    },
    pickUnit: (id) => onEdit({ [input.key]: { value: shown.current.value, unit: id } }),
  };
}
