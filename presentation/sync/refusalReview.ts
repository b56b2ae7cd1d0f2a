import { createStore } from 'zustand/vanilla';
import type { RefusedEdits } from '@/domain/repositories/ViewerStore';

/** The viewer's last choice. It applies only while `store.refused` still holds the same value. */
export const refusalReview = createStore<{ dismissed?: RefusedEdits; requested?: RefusedEdits }>(
  () => ({}),
);

export function dismissRefusals(refused: RefusedEdits): void {
  refusalReview.setState({ dismissed: refused }, true);
}

export function reviewRefusals(refused: RefusedEdits): void {
  refusalReview.setState({ requested: refused }, true);
}
