import { useViewer } from '../di/ViewerContext';
import { useSelected } from '../hooks/useWatchable';
import { useCircle } from './FriendsProvider';

export function useWaitingCounts(): { recommendations: number; requests: number } {
  const { inbox, incomingRequests } = useCircle();
  return {
    recommendations: useSelected(
      inbox,
      ({ items }) => items?.filter(({ state }) => state === 'unread').length ?? 0,
    ),
    requests: useSelected(incomingRequests, ({ items }) => items?.length ?? 0),
  };
}

/** The badge on the Friends tab: requests, and recommendations unless the viewer muted them. */
export function useUnreadCount(): number {
  const { recommendations, requests } = useWaitingCounts();
  const notify = useSelected(useViewer().preferences, (own) => own.notifyRecommendations);
  return requests + (notify ? recommendations : 0);
}
