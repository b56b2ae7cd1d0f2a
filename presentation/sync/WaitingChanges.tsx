import type { ReactNode } from 'react';
import { Text } from '../components/Text';
import { useViewer } from '../di/ViewerContext';
import { useSelected } from '../hooks/useWatchable';

export function WaitingChanges(): ReactNode {
  const waiting = useSelected(useViewer().store.sync, (sync) => sync.waiting);
  if (waiting === 0) return null;
  return (
    <Text tone="muted">{`${waiting} ${waiting === 1 ? 'change' : 'changes'} waiting to sync`}</Text>
  );
}
