import { createStore } from 'zustand/vanilla';

export interface Toast {
  id: number;
  message: string;
  action?: { label: string; onPress: () => void };
}

export const toasts = createStore<{ shown?: Toast; hosts: string[] }>(() => ({ hosts: [] }));
let lastId = 0;

/** Replaces the toast on show, if any. */
export function showToast(message: string, action?: Toast['action']): void {
  lastId += 1;
  toasts.setState({ shown: { id: lastId, message, action } });
}

export function showUndo(message: string, undo: () => void): void {
  showToast(message, { label: 'Undo', onPress: undo });
}

export function hideToast(): void {
  toasts.setState({ shown: undefined });
}
