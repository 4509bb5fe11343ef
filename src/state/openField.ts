/** Which number field is open, and what the keys do to it. The platform's focus only follows this. */
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { create } from 'zustand';
import { stepUnit } from '@/calc';
import { afterKey, type Key } from '@/calc/typing/visit';
import type { Entry, InputDef } from '@/domain/toolDef';
import { fromEngine, type UnitContext } from '@/domain/units';

/** It reads and writes a store, so that keys which come faster than the screen is drawn still see each other. */
export interface NumberField {
  input: InputDef;
  entry: () => Entry;
  edit: (entry: Entry) => void;
  context: () => UnitContext;
  /** Given where an entry is only a draft until the field is left. */
  commit?: () => void;
}

interface Drawn {
  pageId: string;
  /** Next follows this. */
  place: number;
  row: RefObject<View | null>;
  /** The text last typed, and the entry that the chip converts from. */
  typed?: string;
  source?: Entry;
}

interface OpenField {
  field?: NumberField;
  isFresh: boolean;
  takesMinus: boolean;
  /** What the last chip made of a typed number, which may have been meant in the new unit. */
  converted?: { field: NumberField; from: Entry; to: Entry };
}

export const useOpenField = create<OpenField>(() => ({ isFresh: false, takesMinus: false }));

const drawn = new Map<NumberField, Drawn>();

export const whereIs = (field?: NumberField): Drawn | undefined => field && drawn.get(field);

/** Until the function returned is called. A field that is taken off the screen is left. */
export function drawField(field: NumberField, where: Drawn): () => void {
  drawn.set(field, where);
  return () => {
    if (useOpenField.getState().field === field) leaveField();
    drawn.delete(field);
  };
}

export function openField(field: NumberField): void {
  const last = useOpenField.getState().field;
  if (last !== field) last?.commit?.();
  const { min, dimension } = field.input;
  const takesMinus = fromEngine(min, dimension, field.entry().unit, field.context()) < 0;
  useOpenField.setState({ field, isFresh: true, takesMinus });
}

export function leaveField(): void {
  const { field } = useOpenField.getState();
  if (!field) return;
  useOpenField.setState({ field: undefined });
  field.commit?.();
}

/** A field that is not open can be given a text too, by a screen reader or by "Keep". */
export function replaceText(field: NumberField, text: string): void {
  Object.assign(drawn.get(field) ?? {}, { typed: text, source: undefined });
  const isOpen = useOpenField.getState().field === field;
  useOpenField.setState({ converted: undefined, ...(isOpen && { isFresh: false }) });
  field.edit({ value: text, unit: field.entry().unit });
  if (!isOpen) field.commit?.();
}

function fieldAfter(field: NumberField): NumberField | undefined {
  const here = drawn.get(field);
  const later = [...drawn].filter(([, { pageId, place }]) => pageId === here?.pageId && place > here.place);
  return later.sort(([, a], [, b]) => a.place - b.place)[0]?.[0];
}

/** A key of the keypad, or of a hardware keyboard. */
export function pressKey(key: Key | 'next' | 'done'): void {
  const { field, isFresh, takesMinus } = useOpenField.getState();
  if (!field) return;
  if (key === 'next' || key === 'done') {
    const next = key === 'next' && fieldAfter(field);
    return next ? openField(next) : leaveField();
  }
  const visit = { text: field.entry().value, isFresh, takesMinus };
  const after = afterKey(visit, key);
  if (after !== visit) replaceText(field, after.text);
}

/** One tap on a field's unit chip. */
export function stepFieldUnit(field: NumberField): void {
  const [where, was] = [drawn.get(field), field.entry()];
  const { entry: to, typed: from } = stepUnit(field.input, was, where?.source, field.context());
  if (where && to.unit !== was.unit) {
    where.source = from;
    const isInDoubt = from.value === where.typed && from.value !== to.value;
    useOpenField.setState({ converted: isInDoubt ? { field, from, to } : undefined });
    field.edit(to);
  }
  if (useOpenField.getState().field || field.commit) openField(field);
}
