import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Refusal } from '@/domain/calls/Refusal';
import { applyImport } from '@/domain/history/applyImport';
import { BackHeader } from '../components/BackHeader';
import { Notice, OfflineNotice } from '../components/Notice';
import { Screen, ScrollBody } from '../components/Screen';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';
import { FilmReel } from '../drawings/FilmReel';
import { ImportResult, type CompletedImport } from './ImportResult';
import { ImportStart } from './ImportStart';
import { ImportPreview } from './preview/ImportPreview';
import { ProgressBar } from './ProgressBar';
import { CONTENT_WIDTH } from './StepLayout';
import { useHistoryLoader } from './useHistoryLoader';
import type { ImportDraft } from './useImportDraft';

interface ProgressStepProps {
  headline: string;
  detail: string;
  fraction: number;
}

function ProgressStep({ headline, detail, fraction }: ProgressStepProps): ReactNode {
  return (
    <ScrollBody>
      <Notice drawing={<FilmReel />} headline={headline} detail={detail}>
        <ProgressBar label={headline} fraction={fraction} />
      </Notice>
    </ScrollBody>
  );
}

function CurrentStep(): ReactNode {
  const { device } = usePorts();
  const { store, catalogue } = useViewer();
  const { history, progress, error, pickFiles, retry, reset } = useHistoryLoader();
  const writing = useMutation({
    gcTime: 0,
    async mutationFn({ plan, rows, summary }: ImportDraft): Promise<CompletedImport> {
      catalogue.remember([...rows.cards.values()]);
      applyImport(plan, store, device.newId);
      const editCount = store.sync.getState().waiting;
      // With full storage the edits still sync from memory, and ImportResult shows the warning.
      await store.stored().catch(() => undefined);
      device.tap();
      return { summary, editCount, unmatchedRows: [...rows.notFound, ...rows.toChoose] };
    },
  });

  function restartImport(): void {
    reset();
    writing.reset();
  }

  if (writing.data) return <ImportResult result={writing.data} onRestart={restartImport} />;
  if (writing.isPending) {
    return <ProgressStep headline="Importing" detail="This takes a moment." fraction={0} />;
  }
  if (history) {
    return <ImportPreview history={history} onConfirm={writing.mutate} onRestart={restartImport} />;
  }
  if (progress !== undefined) {
    const detail = 'Nothing changes until you’ve seen the preview.';
    return <ProgressStep headline="Finding your titles" detail={detail} fraction={progress} />;
  }
  if (error && !(error instanceof Refusal)) {
    return (
      <ScrollBody>
        <OfflineNotice
          headline="Import needs a connection"
          detail="Your file is fine. We need the catalogue to find its titles."
          onRetry={retry}
        />
      </ScrollBody>
    );
  }
  return <ImportStart errorMessage={error?.message} onPickFiles={pickFiles} />;
}

export function ImportScreen(): ReactNode {
  return (
    <Screen title="Import">
      <BackHeader title="Import" fallback="/settings" maxWidth={CONTENT_WIDTH} />
      <CurrentStep />
    </Screen>
  );
}
