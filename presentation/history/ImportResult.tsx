import { router } from 'expo-router';
import addIcon from 'ionicons/dist/svg/add-circle-outline.svg';
import downloadIcon from 'ionicons/dist/svg/download-outline.svg';
import type { ReactNode } from 'react';
import type { HistoryRow } from '@/domain/history/historyFile';
import { listDistinctTitles } from '@/domain/history/matchHistory';
import type { ImportSummary } from '@/domain/history/summarizeImport';
import { createUnmatchedExport } from '@/domain/history/write/createUnmatchedExport';
import { countOf } from '@/domain/policies/wording';
import { Button } from '../components/Button';
import { MenuRow } from '../components/MenuRow';
import { FilmReel } from '../drawings/FilmReel';
import { CoverFan } from '../lists/CoverFan';
import { MenuGroup } from '../components/MenuGroup';
import { Introduction } from './Introduction';
import { StepLayout } from './StepLayout';
import { SyncProgress } from './SyncProgress';
import { useSaveFile } from './useSaveFile';

export interface CompletedImport {
  summary: ImportSummary;
  /** The size of the sync queue just after the import. */
  editCount: number;
  unmatchedRows: HistoryRow[];
}

interface Props {
  result: CompletedImport;
  onRestart: () => void;
}

export function ImportResult({ result, onRestart }: Props): ReactNode {
  const saveFile = useSaveFile();
  const { summary, editCount, unmatchedRows } = result;
  const { titleCount, featuredCards, commonestStatus } = summary;
  const unmatchedCount = listDistinctTitles(unmatchedRows).length;
  const saveAction = {
    icon: downloadIcon,
    label: `Save ${countOf(unmatchedCount, 'title')} for later`,
    detail: 'What was left out, as a file to import when the catalogue has grown.',
    onPress: () => saveFile(createUnmatchedExport(unmatchedRows)),
  };
  const restartAction = {
    icon: addIcon,
    label: 'Import another file',
    detail: 'Nothing is ever added twice.',
    onPress: onRestart,
  };
  const actions = unmatchedCount > 0 ? [saveAction, restartAction] : [restartAction];
  const openLibrary = (): void =>
    router.dismissTo({ pathname: '/library', params: { tab: commonestStatus ?? 'lists' } });

  return (
    <StepLayout footer={<Button label="Go to Library" onPress={openLibrary} />}>
      <Introduction
        artwork={
          featuredCards.length > 0 ? (
            <CoverFan cards={featuredCards} coverWidth={112} />
          ) : (
            <FilmReel />
          )
        }
        headline="Your history is in"
        detail={
          titleCount > 0
            ? `${countOf(titleCount, 'title')} imported to your library.`
            : 'Your library already had every title.'
        }
      />
      <SyncProgress editCount={editCount} />
      <MenuGroup title="Next">
        {actions.map((action) => (
          <MenuRow key={action.label} {...action} />
        ))}
      </MenuGroup>
    </StepLayout>
  );
}
