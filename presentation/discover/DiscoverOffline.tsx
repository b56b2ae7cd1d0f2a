import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { OfflineNotice } from '../components/Notice';
import { SectionHeading } from '../components/SectionHeading';
import { useCardMatcher } from '../filters/useCardMatcher';
import { WaitingChanges } from '../sync/WaitingChanges';
import { PosterRow } from '../titles/PosterGrid';
import { useWatchlistCards } from '../watch/useWatchlistCards';

/** With no chart to show, offers what the device has: the watchlist, included titles first. */
export function DiscoverOffline({ onRetry }: { onRetry: () => void }): ReactNode {
  const watchlist = useWatchlistCards();
  const isIncluded = useCardMatcher({ myServices: true });
  return (
    <>
      <OfflineNotice
        headline="You’re offline"
        detail="Discover needs a connection. Your library and subscriptions still work."
        onRetry={onRetry}
      >
        <WaitingChanges />
      </OfflineNotice>
      {watchlist.length > 0 && (
        <>
          <SectionHeading title="From your watchlist">
            <Button
              kind="link"
              label="See all"
              onPress={() => router.navigate('/library?tab=watchlist')}
            />
          </SectionHeading>
          <PosterRow cards={[...new Set([...watchlist.filter(isIncluded), ...watchlist])]} />
        </>
      )}
    </>
  );
}
