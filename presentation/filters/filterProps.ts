import type { TitleCard } from '@/domain/entities/title';
import type { TitleFilter } from '@/domain/entities/titleFilter';

export interface FilterProps {
  filter: TitleFilter;
  onChange: (filter: TitleFilter) => void;
}

/** What the sheet's live count counts: cards on this device, or some or all of the catalogue. */
export type FilterScope =
  | 'catalogue'
  | { cards: readonly TitleCard[] }
  | { person?: string; exceptIds?: readonly string[] };

export interface FilterControlProps extends FilterProps {
  among: FilterScope;
  /** Fields that the screen has its own control for, or no use for. They get no removable chip. */
  omit?: readonly (keyof TitleFilter)[];
}
