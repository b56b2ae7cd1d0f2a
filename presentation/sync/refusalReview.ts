import { createStore } from 'zustand/vanilla';
import type { RefusedEdits } from '@/domain/repositories/ViewerStore';

/** The refused edits whose sheet the viewer closed. Any other value reopens the sheet. */
export const dismissedRefusals = createStore<RefusedEdits | undefined>(() => undefined);

export function dismissRefusals(refused: RefusedEdits): void {
  dismissedRefusals.setState(refused, true);
}

export function reviewRefusals(): void {
  dismissedRefusals.setState(undefined, true);
}
