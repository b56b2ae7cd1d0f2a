import matchedIcon from 'ionicons/dist/svg/checkmark-done-outline.svg';
import chooseIcon from 'ionicons/dist/svg/help-circle-outline.svg';
import skippedIcon from 'ionicons/dist/svg/remove-circle-outline.svg';
import notFoundIcon from 'ionicons/dist/svg/search-outline.svg';
import { useState, type ReactNode } from 'react';
import { countRows } from '@/domain/history/read/readHistory';
import { countOf } from '@/domain/policies/wording';
import { MenuRow } from '../../components/MenuRow';
import { Column } from '../../components/Stacks';
import { MenuGroup } from '../../components/MenuGroup';
import { Footnote } from '../Footnote';
import { ChooseTitlesSheet } from '../sheets/ChooseTitlesSheet';
import { MatchedSheet, NotFoundSheet, SkippedSheet } from '../sheets/RowSheets';
import type { ImportDraft } from '../useImportDraft';

const CATEGORIES = [
  { name: 'matched', icon: matchedIcon, label: 'Matched', detail: 'Found for certain' },
  { name: 'toChoose', icon: chooseIcon, label: 'To choose', detail: 'Namesakes and near misses' },
  { name: 'notFound', icon: notFoundIcon, label: 'Not found', detail: 'Not in the catalogue yet' },
  { name: 'skipped', icon: skippedIcon, label: 'Skipped', detail: 'Rows that we can’t use' },
] as const;
type Category = (typeof CATEGORIES)[number]['name'];

const MAX_LISTED_FILE_NAMES = 6;

function describeIgnoredFiles(fileNames: string[]): string {
  const listed = fileNames.slice(0, MAX_LISTED_FILE_NAMES).join(', ');
  const unlistedCount = fileNames.length - MAX_LISTED_FILE_NAMES;
  const remainder = unlistedCount > 0 ? ` and ${unlistedCount} more` : '';
  return `Files that we don’t import: ${listed}${remainder}.`;
}

interface Props {
  draft: ImportDraft;
  ignoredFileNames: string[];
}

export function RowCounts({ draft, ignoredFileNames }: Props): ReactNode {
  const [openCategory, setOpenCategory] = useState<Category>();
  const { files, rows, selections, selectTitles } = draft;
  const closeSheet = (): void => setOpenCategory(undefined);
  // "To choose" stays at zero, so that a selection can be changed.
  const categories = CATEGORIES.filter(
    ({ name }) => rows[name === 'toChoose' ? 'ambiguousTitles' : name].length > 0,
  );
  if (categories.length === 0) return null;
  return (
    <Column gap="sm">
      <MenuGroup title={`${countOf(countRows(files), 'row')} read`}>
        {categories.map(({ name, ...labels }) => (
          <MenuRow
            key={name}
            {...labels}
            tone={name === 'toChoose' && rows.toChoose.length > 0 ? 'accentText' : undefined}
            value={rows[name].length.toLocaleString('en')}
            aria-label={`${labels.label}, ${countOf(rows[name].length, 'row')}`}
            onPress={() => setOpenCategory(name)}
          />
        ))}
      </MenuGroup>
      {ignoredFileNames.length > 0 && <Footnote>{describeIgnoredFiles(ignoredFileNames)}</Footnote>}
      {openCategory === 'matched' && <MatchedSheet rows={rows} onClose={closeSheet} />}
      {openCategory === 'notFound' && <NotFoundSheet rows={rows} onClose={closeSheet} />}
      {openCategory === 'skipped' && <SkippedSheet rows={rows} onClose={closeSheet} />}
      {openCategory === 'toChoose' && (
        <ChooseTitlesSheet
          titles={rows.ambiguousTitles}
          selections={selections}
          onSelect={selectTitles}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
