import type { ReactNode } from 'react';
import { STORAGE_FULL } from '@/domain/repositories/ViewerStore';
import { Card } from '../components/Card';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { useViewer } from '../di/ViewerContext';
import { useOnline } from '../hooks/useOnline';
import { useWatchable } from '../hooks/useWatchable';
import { ProgressBar } from './ProgressBar';

export function SyncProgress({ editCount }: { editCount: number }): ReactNode {
  const { waiting, storageFull } = useWatchable(useViewer().store.sync);
  const isOnline = useOnline();
  const isSynced = waiting === 0;
  const isAtRisk = storageFull && !isSynced;
  const fraction = isSynced ? 1 : Math.max(0, 1 - waiting / editCount);
  const pendingLabel = isOnline ? 'Saving to your account' : 'Waiting for a connection';
  const pendingDetail = isAtRisk
    ? STORAGE_FULL
    : 'You needn’t wait. If you close Houselights, this carries on next time.';
  return (
    <Card>
      <Column gap="sm">
        <Row spread wrap>
          <Text role="status" variant="button">
            {isSynced ? 'Saved to your account' : pendingLabel}
          </Text>
          <Text variant="captionBold" tone="muted">
            {Math.floor(fraction * 100)}%
          </Text>
        </Row>
        <ProgressBar label="Saving to your account" fraction={fraction} />
        <Text variant="caption" tone={isAtRisk ? 'danger' : 'muted'}>
          {isSynced ? 'You’ll find it on all your devices.' : pendingDetail}
        </Text>
      </Column>
    </Card>
  );
}
