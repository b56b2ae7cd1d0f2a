import type { ReactNode } from 'react';
import { Notice } from '../components/Notice';
import { useViewer } from '../di/ViewerContext';
import { TestCardTv } from '../drawings/TestCardTv';
import { useOnline } from '../hooks/useOnline';
import { useSelected } from '../hooks/useWatchable';
import { TitleRowsSkeleton } from '../titles/TitleRow';

/** Holds back an empty state until this device knows that the server has nothing either. */
export function OnceSynced({ children }: { children: ReactNode }): ReactNode {
  const complete = useSelected(useViewer().store.sync, (sync) => sync.complete);
  const online = useOnline();
  if (complete) return children;
  if (online) return <TitleRowsSkeleton />;
  return (
    <Notice
      drawing={<TestCardTv />}
      headline="You’re offline"
      detail="Your library has not reached this device yet. It will as soon as you’re connected."
    />
  );
}
