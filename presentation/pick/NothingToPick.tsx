import { differenceBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { filterParts } from '@/domain/policies/filterParts';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { EmptySeat } from '../drawings/EmptySeat';
import { SearchBeam } from '../drawings/SearchBeam';
import { useWatchContext } from '../watch/WatchContextProvider';
import type { PickModel } from './usePick';

const WIDEN = 'Widen your filters.';

interface Props {
  model: PickModel;
  /** Omits the drawing, which would push the button off a short screen. */
  compact: boolean;
}

/** Says why there is no suggestion, and offers the one step that brings some back. */
export function NothingToPick({ model, compact }: Props): ReactNode {
  const { source, setSource, filter, setFilter, restartWatchlist } = model;
  const { widerFilter } = model.pool;
  const { serviceOf } = useWatchContext();
  const searchDrawing = !compact && <SearchBeam />;
  const emptyDrawing = !compact && <EmptySeat />;

  if (widerFilter) {
    const nameOf = (serviceId: string): string => serviceOf(serviceId).name;
    const dropped = differenceBy(
      filterParts({ ...filter, hideWatched: false }, nameOf),
      filterParts(widerFilter, nameOf),
      (part) => part.label,
    );
    return (
      <Notice
        drawing={searchDrawing}
        headline={WIDEN}
        detail="Nothing is left that matches them all."
      >
        <Button
          label={`Drop ${dropped.map((part) => `“${part.label}”`).join(' and ')}`}
          onPress={() => setFilter(widerFilter)}
        />
      </Notice>
    );
  }
  if (source === 'forYou') {
    return (
      <Notice
        drawing={searchDrawing}
        headline={WIDEN}
        detail="You have saved or passed over every title that we know."
      >
        <Button label="Pick from my watchlist" onPress={() => setSource('watchlist')} />
      </Notice>
    );
  }
  const pickFromAll = <Button label="Pick from everything" onPress={() => setSource('forYou')} />;
  if (source === 'gems') {
    return (
      <Notice drawing={searchDrawing} headline={WIDEN} detail="There are no hidden gems left.">
        {pickFromAll}
      </Notice>
    );
  }
  return restartWatchlist ? (
    <Notice drawing={emptyDrawing} headline="That’s your whole watchlist">
      <Button label="Go through it again" onPress={restartWatchlist} />
    </Notice>
  ) : (
    <Notice
      drawing={emptyDrawing}
      headline="Nothing to pick from yet"
      detail="Save titles to your watchlist, and we’ll choose between them."
    >
      {pickFromAll}
    </Notice>
  );
}
