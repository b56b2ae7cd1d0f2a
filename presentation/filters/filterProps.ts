import type { TitleCard } from '@/domain/entities/title';
import type { TitleFilter } from '@/domain/entities/titleFilter';

export interface FilterProps {
  filter: TitleFilter;
  onChange: (filter: TitleFilter) => void;
}

/** What the sheet's live count counts: these cards, or else the catalogue as narrowed here. */
export interface FilterScope {
  cards?: readonly TitleCard[];
  person?: string;
  hiddenGems?: boolean;
  exceptIds?: readonly string[];
}

export interface FilterControlProps extends FilterProps {
  among: FilterScope | 'catalogue';
  /** Fields that the screen has its own control for, or no use for. They get no removable chip. */
  omit?: readonly (keyof TitleFilter)[];
}
