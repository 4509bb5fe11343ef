import { create } from 'zustand';

export interface Toast {
  text: string;
  undo?: () => void;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast | null): void {
  useToastStore.setState({ toast });
}
