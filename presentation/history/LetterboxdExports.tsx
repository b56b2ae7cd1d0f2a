import downloadIcon from 'ionicons/dist/svg/download-outline.svg';
import type { ReactNode } from 'react';
import { createLetterboxdExports } from '@/domain/history/write/createLetterboxdExports';
import { countOf, dotted } from '@/domain/policies/wording';
import { Icon } from '../components/Icon';
import { MenuRow } from '../components/MenuRow';
import { Column } from '../components/Stacks';
import { useViewer } from '../di/ViewerContext';
import { useWatchable } from '../hooks/useWatchable';
import { MenuGroup } from '../components/MenuGroup';
import { Footnote } from './Footnote';
import { useSaveFile } from './useSaveFile';

const LABELS = { watched: 'Watched films', watchlist: 'Watchlist' };

export function LetterboxdExports(): ReactNode {
  const { store, catalogue } = useViewer();
  const saveFile = useSaveFile();
  const entries = useWatchable(store.entries);
  const cards = useWatchable(catalogue.cards);
  const unknownIds = useWatchable(catalogue.unknownIds);
  // Without its card, a title has no name, and a series cannot be told from a film.
  const isLoadingCards = entries.some(
    ({ imdbId }) => !cards.has(imdbId) && !unknownIds.has(imdbId),
  );
  const csvExports = createLetterboxdExports(entries, cards);
  if (csvExports.length === 0) {
    return (
      <Footnote>Once your library has films, you can export them for Letterboxd too.</Footnote>
    );
  }
  return (
    <Column gap="sm">
      <MenuGroup title="For Letterboxd">
        {csvExports.map(({ status, partNumber, filmCount, createFile }) => (
          <MenuRow
            key={`${status} ${partNumber}`}
            label={partNumber ? `${LABELS[status]}, part ${partNumber}` : LABELS[status]}
            detail={dotted(countOf(filmCount, 'film'), status === 'watched' && 'ratings and dates')}
            disabled={isLoadingCards}
            trailing={<Icon glyph={downloadIcon} size={22} tone="accentText" />}
            onPress={() => saveFile(createFile())}
          />
        ))}
      </MenuGroup>
      <Footnote>
        {isLoadingCards
          ? 'Waiting for the names of your titles, which needs a connection.'
          : 'CSV files for Letterboxd’s importer, or a spreadsheet. Series and private notes are left out.'}
      </Footnote>
    </Column>
  );
}
