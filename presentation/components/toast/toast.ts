import { createStore } from 'zustand/vanilla';

export interface Toast {
  id: number;
  message: string;
  action?: { label: string; onPress: () => void };
}

const TIMEOUT_MS = { plain: 4000, withAction: 8000 };

export const toasts = createStore<{ shown?: Toast; hosts: string[] }>(() => ({ hosts: [] }));
let lastId = 0;
let hideTimer: ReturnType<typeof setTimeout> | undefined;

/** Replaces the current toast, if any. */
export function showToast(message: string, action?: Toast['action']): void {
  lastId += 1;
  toasts.setState({ shown: { id: lastId, message, action } });
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, action ? TIMEOUT_MS.withAction : TIMEOUT_MS.plain);
}

export function showUndo(message: string, undo: () => void): void {
  showToast(message, { label: 'Undo', onPress: undo });
}

export function hideToast(): void {
  toasts.setState({ shown: undefined });
}
