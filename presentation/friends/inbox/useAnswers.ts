import { explainFailure } from '@/domain/calls/Refusal';
import type { Recommendation, RecommendationState } from '@/domain/entities/recommendation';
import type { TitleCard } from '@/domain/entities/title';
import { showToast, showUndo } from '../../components/toast/toast';
import { useViewer } from '../../di/ViewerContext';
import { useSelected } from '../../hooks/useWatchable';
import { useEntryActions } from '../../library/useEntryActions';
import { useCircle } from '../FriendsProvider';

interface Answers {
  /** False while the library is behind the server, where the title may already be Watched. */
  canAdd: boolean;
  add: (card: TitleCard) => void;
  dismiss: () => void;
}

export function useAnswers(recommendation: Recommendation): Answers {
  const circle = useCircle();
  const { store } = useViewer();
  const { setStatus } = useEntryActions();

  function answer(state: RecommendationState): void {
    circle
      .answer(recommendation, state)
      .catch((error: unknown) => showToast(explainFailure(error)));
  }

  return {
    canAdd: useSelected(store.sync, (sync) => sync.current),
    add(card) {
      if (!store.entries.get(card.imdbId)) setStatus(card, 'watchlist');
      answer('added');
    },
    dismiss() {
      answer('dismissed');
      showUndo(`Dismissed ${recommendation.titleName}`, () => answer(recommendation.state));
    },
  };
}
