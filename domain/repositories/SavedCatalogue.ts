import type { ServiceDirectory } from '@/domain/entities/service';
import type { TitleCard } from '@/domain/entities/title';
import type { Watchable } from './Watchable';

/** The part of the catalogue that this device keeps, so that saved titles show offline. */
export interface SavedCatalogue {
  directory: Watchable<ServiceDirectory | undefined>;
  /** By IMDb id, for every title that is in the library, on a list or hidden. */
  cards: Watchable<ReadonlyMap<string, TitleCard>>;
  /** Saved titles that the catalogue says it lacks, for which no card is on its way. */
  unknownIds: Watchable<ReadonlySet<string>>;
  /** Call before saving a title, so that its row paints without a round trip. */
  remember: (cards: readonly TitleCard[]) => void;
  /** Checks the catalogue's version, and refetches the cards that are older. */
  refresh: () => void;
}
