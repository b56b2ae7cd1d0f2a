import logOut from 'ionicons/dist/svg/log-out-outline.svg';
import { useState, type ReactNode } from 'react';
import { countOf } from '@/domain/policies/wording';
import { MenuRow } from '../components/MenuRow';
import { QuestionSheet } from '../components/sheet/QuestionSheet';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';
import { useSelected } from '../hooks/useWatchable';

export function SignOutRow(): ReactNode {
  const { sessions } = usePorts();
  const waiting = useSelected(useViewer().store.sync, (sync) => sync.waiting);
  const [asking, setAsking] = useState(false);
  const signOut = (): void => void sessions.signOut();
  return (
    <>
      <MenuRow
        icon={logOut}
        label="Sign out"
        onPress={() => (waiting > 0 ? setAsking(true) : signOut())}
      />
      {asking && (
        <QuestionSheet
          destructive={waiting > 0}
          title="Sign out?"
          message={
            waiting > 0
              ? `Signing out now would lose ${countOf(waiting, 'change')} that this device has not sent yet. Connect and wait a moment to keep everything.`
              : 'All your changes have now been sent.'
          }
          yesLabel={waiting > 0 ? 'Sign out anyway' : 'Sign out'}
          noLabel="Stay signed in"
          onYes={signOut}
          onNo={() => setAsking(false)}
        />
      )}
    </>
  );
}
