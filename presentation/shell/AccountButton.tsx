import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from '../components/Avatar';
import { Tappable } from '../components/Tappable';
import { HEIGHT, RADIUS } from '../constants/metrics';
import { useViewer } from '../di/ViewerContext';
import { useLayout } from '../hooks/useLayout';
import { useWatchable } from '../hooks/useWatchable';

/** The avatar that opens Settings. Where there is a side rail, the rail has it. */
export function AccountButton(): ReactNode {
  const { displayName, avatarUrl } = useWatchable(useViewer().account);
  if (useLayout().hasRail) return null;
  return (
    <Tappable
      aria-label="Settings"
      onPress={() => router.push('/settings')}
      style={{ borderRadius: RADIUS.pill }}
    >
      <Avatar name={displayName} photoUrl={avatarUrl} size={HEIGHT.control} />
    </Tappable>
  );
}
