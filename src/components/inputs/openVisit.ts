import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';
import type { Visit } from '@/calc/typing/visit';

interface OpenVisit {
  fieldId?: string;
  visit?: Visit;
}

/** The app has one visit at most, so none can outlive the start of the next. */
export const useOpenVisit = create<OpenVisit>(() => ({}));

export function visitTo(fieldId: string, open: OpenVisit = useOpenVisit.getState()): Visit | undefined {
  return open.fieldId === fieldId ? open.visit : undefined;
}

export function endVisit(): void {
  useOpenVisit.setState({ fieldId: undefined, visit: undefined });
}

/** In a browser any button takes the focus from a field. On a phone, a button has to call this. */
export function leaveField(): void {
  Keyboard.dismiss();
  endVisit();
}

// Android's Back hides the keyboard and leaves the focus, so the next tap would count as a second one.
if (Platform.OS === 'android') Keyboard.addListener('keyboardDidHide', leaveField);
