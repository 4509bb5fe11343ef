import { useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

/** Tracks a form's text inputs, for the Next key and for keeping the active one in view. */
export interface FieldFocus {
  attach: (key: string, field: TextInput | null) => void;
  focused: (key: string) => void;
  /** Moves on to the next field on screen, in this order. After the last, it puts the keyboard away. */
  advance: (order: readonly string[]) => void;
  active: () => TextInput | undefined;
}

function trackFields(onFocus: (field: TextInput) => void): FieldFocus {
  const fields = new Map<string, TextInput | null>();
  let activeKey = '';
  return {
    attach: (key, field) => void fields.set(key, field),
    focused: (key) => {
      activeKey = key;
      const field = fields.get(key);
      if (field) onFocus(field);
    },
    advance: (order) => {
      const next = order.slice(order.indexOf(activeKey) + 1).find((key) => fields.get(key));
      if (next) fields.get(next)?.focus();
      else Keyboard.dismiss();
    },
    active: () => {
      const field = fields.get(activeKey);
      return field?.isFocused() ? field : undefined;
    },
  };
}

/** The first `onFocus` is kept, so it must read nothing but refs. */
export function useFieldFocus(onFocus: (field: TextInput) => void): FieldFocus {
  return useState(() => trackFields(onFocus))[0];
}
