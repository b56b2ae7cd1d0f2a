import { useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from '../components/Button';
import { Gutters } from '../components/Screen';
import { SPACE } from '../constants/metrics';
import { themedStyles } from '../theme/theme';
import { GRID_WIDTH, PosterGrid, PosterGridSkeleton } from '../titles/PosterGrid';
import { OfflineStrip } from './OfflineStrip';
import type { BrowsePages } from './useBrowsePages';

interface Props extends Omit<ComponentProps<typeof PosterGrid>, 'cards' | 'footer'> {
  pages: BrowsePages;
  whenEmpty: ReactNode;
  /** When not even the first page could be fetched. */
  whenOffline: ReactNode;
}

/** About where covers start to pass under the pinned bar. */
const RULED_FROM = 100;

const useStyles = themedStyles((colours) => ({
  bar: {
    paddingVertical: SPACE.xs,
    backgroundColor: colours.bg,
    borderBottomWidth: 1,
    borderBottomColor: colours.bg,
  },
  ruled: { borderBottomColor: colours.line },
  retry: { alignSelf: 'center' },
}));

/** An endless grid of the catalogue under a pinned bar, in each state that fetching can leave it. */
export function CatalogueGrid({
  pages,
  pinned,
  whenEmpty,
  whenOffline,
  ...grid
}: Props): ReactNode {
  const styles = useStyles();
  const [ruled, setRuled] = useState(false);
  const { cards, hasMore, failed, loadMore, retry } = pages;

  function footer(): ReactNode {
    if (!cards) return failed ? whenOffline : <PosterGridSkeleton />;
    if (!hasMore) return cards.length === 0 && whenEmpty;
    if (!failed) return <PosterGridSkeleton />;
    return <Button small kind="secondary" label="Try again" onPress={retry} style={styles.retry} />;
  }

  return (
    <PosterGrid
      {...grid}
      cards={cards ?? []}
      pinned={
        <Gutters maxWidth={GRID_WIDTH} style={[styles.bar, ruled && styles.ruled]}>
          {pinned}
          {cards && (
            <OfflineStrip failed={failed} words="You’re offline. These were loaded earlier." />
          )}
        </Gutters>
      }
      footer={footer()}
      onEndReached={loadMore}
      onScroll={({ nativeEvent }) => setRuled(nativeEvent.contentOffset.y > RULED_FROM)}
    />
  );
}
