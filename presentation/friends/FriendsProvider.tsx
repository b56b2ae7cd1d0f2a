import { router } from 'expo-router';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import type { Circle } from '@/domain/repositories/Circle';
import type { Viewer } from '@/domain/services/Sessions';
import { showToast } from '../components/toast/toast';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';
import { firstName } from './firstName';

const Context = createContext<Circle | undefined>(undefined);

/** What was waiting when the app opened is left to the badge. */
function announceArrivals({ inbox }: Circle, { preferences }: Viewer): () => void {
  let seen: Set<string> | undefined;
  return inbox.subscribe(() => {
    const { items } = inbox.getState();
    if (!items) return;
    const arrival = items.find(({ id, state }) => state === 'unread' && seen && !seen.has(id));
    seen = new Set([...(seen ?? []), ...items.map(({ id }) => id)]);
    if (!arrival || !preferences.getState().notifyRecommendations) return;
    showToast(`${firstName(arrival.from)} recommends ${arrival.titleName}`, {
      label: 'View',
      onPress: () => router.push(`/title/${arrival.imdbId}`),
    });
  });
}

export function FriendsProvider({ children }: { children: ReactNode }): ReactNode {
  const { openCircle } = usePorts();
  const viewer = useViewer();
  const [circle] = useState(() => openCircle(viewer));
  useEffect(() => announceArrivals(circle, viewer), [circle, viewer]);
  useEffect(() => circle.start(), [circle]);
  return <Context value={circle}>{children}</Context>;
}

export function useCircle(): Circle {
  const circle = use(Context);
  if (!circle) throw new Error('useCircle was called with nobody signed in.');
  return circle;
}
