import type { ReactNode } from 'react';
import { usePorts } from '../di/AppPorts';
import { ViewerContext } from '../di/ViewerContext';
import { useWatchable } from '../hooks/useWatchable';
import { SignInScreen } from '../welcome/SignInScreen';
import { UnreachableScreen } from '../welcome/UnreachableScreen';
import { createLazyComponent } from './createLazyComponent';
import { ViewerShell } from './ViewerShell';

const OnboardingScreen = createLazyComponent('OnboardingScreen');

/** Shows sign-in and onboarding in place, without redirecting, so the address asked for survives them. */
export function SessionGate(): ReactNode {
  const session = useWatchable(usePorts().sessions.current);
  switch (session.phase) {
    case 'starting':
      return null;
    case 'signedOut':
      return <SignInScreen beingDeleted={session.notice === 'beingDeleted'} />;
    case 'unreachable':
      return <UnreachableScreen />;
    case 'onboarding':
      return <OnboardingScreen displayName={session.displayName} />;
    case 'ready':
      return (
        <ViewerContext value={session.viewer}>
          <ViewerShell key={session.viewer.uid} />
        </ViewerContext>
      );
  }
}
