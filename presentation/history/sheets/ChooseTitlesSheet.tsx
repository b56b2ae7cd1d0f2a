import type { ReactNode } from 'react';
import type { TitleCard } from '@/domain/entities/title';
import {
  differsOnlyInYear,
  type AmbiguousTitle,
  type Selections,
} from '@/domain/history/classifyRows';
import { countOf, dotted, titleSummary } from '@/domain/policies/wording';
import { Button } from '../../components/Button';
import { MenuRow } from '../../components/MenuRow';
import { Sheet } from '../../components/sheet/Sheet';
import { Column } from '../../components/Stacks';
import { Text } from '../../components/Text';
import { Tick } from '../../components/Tick';
import { SPACE } from '../../constants/metrics';
import { Cover } from '../../covers/Cover';
import type { ImportDraft } from '../useImportDraft';
import { formatTitleReference } from './formatTitleReference';
import { PagedRows } from './PagedRows';

const PAGE_SIZE = 20;

/** The vote count is often the only fact that distinguishes two namesakes. */
function describeCandidate(card: TitleCard): string {
  const votes = card.votes ? countOf(card.votes, 'vote') : undefined;
  const distinction = dotted(card.directors?.[0] ?? card.genres.slice(0, 2).join(', '), votes);
  return `${titleSummary(card)}\n${distinction}`.trim();
}

interface CandidateGroupProps {
  ambiguousTitle: AmbiguousTitle;
  selection: TitleCard | null | undefined;
  onSelect: ImportDraft['selectTitles'];
}

function CandidateGroup({ ambiguousTitle, selection, onSelect }: CandidateGroupProps): ReactNode {
  const { key, title, candidates } = ambiguousTitle;
  const label = formatTitleReference(title);
  const rejectionLabel = candidates.length === 1 ? 'Not this one' : 'None of these';
  return (
    <Column gap="xs" style={{ paddingTop: SPACE.lg }}>
      <Text variant="heading" level={3} numberOfLines={3}>
        {label}
      </Text>
      <Column role="radiogroup" aria-label={label}>
        {[...candidates, null].map((card) => (
          <MenuRow
            key={card?.imdbId ?? 'none'}
            role="radio"
            aria-checked={selection === card}
            label={card?.name ?? rejectionLabel}
            detail={card ? describeCandidate(card) : undefined}
            tone={card ? undefined : 'muted'}
            leading={card && <Cover title={card} width={40} />}
            trailing={<Tick on={selection === card} />}
            onPress={() => onSelect([[key, card]])}
          />
        ))}
      </Column>
    </Column>
  );
}

interface Props {
  titles: AmbiguousTitle[];
  selections: Selections;
  onSelect: ImportDraft['selectTitles'];
  onClose: () => void;
}

export function ChooseTitlesSheet({ titles, selections, onSelect, onClose }: Props): ReactNode {
  const oneYearOff = titles.filter(
    (title) => !selections.has(title.key) && differsOnlyInYear(title),
  );
  const acceptOneYearOff = (): void =>
    onSelect(oneYearOff.map(({ key, candidates }) => [key, candidates[0] ?? null]));
  return (
    <Sheet
      title="Which did you mean?"
      subtitle={`${selections.size} of ${countOf(titles.length, 'title')} chosen`}
      onClose={onClose}
      footer={
        <>
          {oneYearOff.length > 1 && (
            <Button
              small
              kind="secondary"
              label={`Accept ${oneYearOff.length} films that are just a year off`}
              onPress={acceptOneYearOff}
            />
          )}
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <Text variant="caption" tone="muted">
        We never guess, so a title that you don’t choose is left out.
      </Text>
      <PagedRows
        items={titles}
        pageSize={PAGE_SIZE}
        renderItem={(title) => (
          <CandidateGroup
            ambiguousTitle={title}
            selection={selections.get(title.key)}
            onSelect={onSelect}
          />
        )}
      />
    </Sheet>
  );
}
