import { uniqBy } from 'es-toolkit/array';
import downloadIcon from 'ionicons/dist/svg/download-outline.svg';
import type { ReactNode } from 'react';
import type { ClassifiedRows } from '@/domain/history/classifyRows';
import { listDistinctTitles } from '@/domain/history/matchHistory';
import { createUnmatchedExport } from '@/domain/history/write/createUnmatchedExport';
import { countOf, titleSummary } from '@/domain/policies/wording';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { Cover } from '../../covers/Cover';
import { DetailRow } from '../DetailRow';
import { useSaveFile } from '../useSaveFile';
import { formatTitleReference } from './formatTitleReference';
import { PagedRows } from './PagedRows';

const PAGE_SIZE = 50;

interface Props {
  rows: ClassifiedRows;
  onClose: () => void;
}

export function MatchedSheet({ rows, onClose }: Props): ReactNode {
  const distinctRows = uniqBy(rows.matched, (row) => row.imdbId);
  const subtitle = `${countOf(distinctRows.length, 'title')} in ${countOf(rows.matched.length, 'row')}`;
  return (
    <Sheet title="Matched" subtitle={subtitle} onClose={onClose}>
      <PagedRows
        items={distinctRows}
        pageSize={PAGE_SIZE}
        renderItem={({ imdbId, title }) => {
          const card = rows.cards.get(imdbId);
          if (!card) return <DetailRow label={formatTitleReference(title)} />;
          const cover = <Cover title={card} width={32} />;
          return <DetailRow leading={cover} label={card.name} detail={titleSummary(card)} />;
        }}
      />
    </Sheet>
  );
}

export function NotFoundSheet({ rows, onClose }: Props): ReactNode {
  const saveFile = useSaveFile();
  const titles = listDistinctTitles(rows.notFound);
  return (
    <Sheet
      title="Not found"
      subtitle={`${countOf(titles.length, 'title')} not in the catalogue`}
      onClose={onClose}
      footer={
        <Button
          label="Save to import later"
          icon={downloadIcon}
          onPress={() => saveFile(createUnmatchedExport(rows.notFound))}
        />
      }
    >
      <PagedRows
        items={titles}
        pageSize={PAGE_SIZE}
        renderItem={(title) => <DetailRow label={formatTitleReference(title)} />}
      />
    </Sheet>
  );
}

export function SkippedSheet({ rows, onClose }: Props): ReactNode {
  return (
    <Sheet title="Skipped" subtitle={countOf(rows.skipped.length, 'row')} onClose={onClose}>
      <PagedRows
        items={rows.skipped}
        pageSize={PAGE_SIZE}
        renderItem={({ titleName, location, reason }) => (
          <DetailRow label={titleName ?? 'Unreadable row'} detail={`${location}\n${reason}`} />
        )}
      />
    </Sheet>
  );
}
