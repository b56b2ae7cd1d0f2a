import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { TornTicket } from '../drawings/TornTicket';
import { LoneScreen } from './LoneScreen';

export function NotFoundScreen(): ReactNode {
  return (
    <LoneScreen>
      <Notice
        drawing={<TornTicket />}
        headline="Nothing is showing here"
        detail="The link may be old, or mistyped."
      >
        <Button label="Go to Discover" onPress={() => router.replace('/')} />
      </Notice>
    </LoneScreen>
  );
}
