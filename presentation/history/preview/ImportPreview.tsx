import type { ReactNode } from 'react';
import { hasChanges } from '@/domain/history/planImport';
import { countOf } from '@/domain/policies/wording';
import { Button } from '../../components/Button';
import { LeaveGuard } from '../../components/sheet/LeaveGuard';
import { Text } from '../../components/Text';
import { useViewer } from '../../di/ViewerContext';
import { useOnline } from '../../hooks/useOnline';
import { useSelected } from '../../hooks/useWatchable';
import { StepLayout } from '../StepLayout';
import type { MatchedHistory } from '../useHistoryLoader';
import { useImportDraft, type ImportDraft } from '../useImportDraft';
import { DestinationCards } from './DestinationCards';
import { ImportNotes } from './ImportNotes';
import { ListSelection } from './ListSelection';
import { PreviewHeader } from './PreviewHeader';
import { RowCounts } from './RowCounts';

interface Props {
  history: MatchedHistory;
  onConfirm: (draft: ImportDraft) => void;
  onRestart: () => void;
}

export function ImportPreview({ history, onConfirm, onRestart }: Props): ReactNode {
  const draft = useImportDraft(history);
  const isOnline = useOnline();
  // A write replaces a whole entry, so it must not be based on a stale copy of the library.
  const isCurrent = useSelected(useViewer().store.sync, (sync) => sync.current) && isOnline;
  const { files, plan, summary } = draft;
  const canImport = hasChanges(plan);

  const confirmFooter = (
    <>
      {!isCurrent && (
        <Text role="status" variant="caption" tone="muted" centred>
          {isOnline ? 'Waiting for your library to finish syncing…' : 'Connect to import.'}
        </Text>
      )}
      <Button
        label={summary.titleCount > 0 ? `Import ${countOf(summary.titleCount, 'title')}` : 'Import'}
        disabled={!isCurrent}
        onPress={() => onConfirm(draft)}
      />
    </>
  );
  const restartButton = (
    <Button label="Choose other files" kind={canImport ? 'link' : 'primary'} onPress={onRestart} />
  );

  return (
    <StepLayout footer={canImport ? confirmFooter : restartButton}>
      <PreviewHeader draft={draft} />
      <RowCounts draft={draft} ignoredFileNames={history.ignoredFileNames} />
      <DestinationCards files={files} onChange={draft.setDestination} />
      <ListSelection listPlans={plan.lists} onToggle={draft.toggleList} />
      {canImport && <ImportNotes plan={plan} summary={summary} />}
      {canImport && restartButton}
      <LeaveGuard
        isEnabled={canImport && draft.selections.size > 0}
        title="Leave without importing?"
        message="The titles that you chose will be forgotten."
        yesLabel="Leave"
        noLabel="Stay"
      />
    </StepLayout>
  );
}
