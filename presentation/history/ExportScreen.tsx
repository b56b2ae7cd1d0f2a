import downloadIcon from 'ionicons/dist/svg/download-outline.svg';
import type { ReactNode } from 'react';
import { exportCalls } from '@/domain/calls/exportCalls';
import { explainFailure } from '@/domain/calls/Refusal';
import { createJsonExport } from '@/domain/history/write/createJsonExport';
import { countOf, dotted } from '@/domain/policies/wording';
import { BackHeader } from '../components/BackHeader';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ProblemCard } from '../components/ProblemCard';
import { Screen, ScrollBody } from '../components/Screen';
import { Column } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { useViewer } from '../di/ViewerContext';
import { FilmReel } from '../drawings/FilmReel';
import { useCommand } from '../hooks/useCall';
import { useWatchable } from '../hooks/useWatchable';
import { OnceSynced } from '../library/OnceSynced';
import { Introduction } from './Introduction';
import { LetterboxdExports } from './LetterboxdExports';
import { CONTENT_WIDTH } from './StepLayout';
import { useSaveFile } from './useSaveFile';

function JsonExportCard(): ReactNode {
  const viewer = useViewer();
  const saveFile = useSaveFile();
  const entries = useWatchable(viewer.store.entries);
  const lists = useWatchable(viewer.store.lists);
  const subscriptions = useWatchable(viewer.store.subscriptions);
  const { mutate, isPending, error } = useCommand(exportCalls.readSocialData);
  const exportEverything = (): void =>
    mutate({}, { onSuccess: (socialData) => saveFile(createJsonExport(viewer, socialData)) });

  return (
    <Card style={{ gap: SPACE.lg }}>
      <Column gap="xs">
        <Text variant="heading" level={2}>
          Everything, in one file
        </Text>
        <Text variant="captionBold">
          {dotted(
            countOf(entries.length, 'title'),
            countOf(lists.length, 'list'),
            countOf(subscriptions.length, 'subscription'),
          )}
        </Text>
        <Text variant="caption" tone="muted">
          A JSON file that also holds your profile, ratings, private notes, hidden titles, friends
          and recommendations. Import it to get your library, lists and subscriptions back.
        </Text>
      </Column>
      <ProblemCard message={error ? explainFailure(error) : undefined} />
      <Button
        label="Export everything"
        icon={downloadIcon}
        busy={isPending}
        onPress={exportEverything}
      />
    </Card>
  );
}

export function ExportScreen(): ReactNode {
  return (
    <Screen title="Export">
      <BackHeader title="Export" fallback="/settings" maxWidth={CONTENT_WIDTH} />
      <ScrollBody maxWidth={CONTENT_WIDTH} contentContainerStyle={{ gap: SPACE.xl }}>
        <OnceSynced>
          <Introduction
            artwork={<FilmReel width={168} />}
            headline="Yours to keep"
            detail="Take your history with you whenever you like. It’s free for everyone."
          />
          <JsonExportCard />
          <LetterboxdExports />
        </OnceSynced>
      </ScrollBody>
    </Screen>
  );
}
