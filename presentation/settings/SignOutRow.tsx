import logOut from 'ionicons/dist/svg/log-out-outline.svg';
import { useState, type ReactNode } from 'react';
import { countRefusedEdits } from '@/domain/policies/refusedChanges';
import { countOf } from '@/domain/policies/wording';
import { MenuRow } from '../components/MenuRow';
import { QuestionSheet } from '../components/sheet/QuestionSheet';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';
import { useSelected } from '../hooks/useWatchable';

export function SignOutRow(): ReactNode {
  const { sessions } = usePorts();
  const { store } = useViewer();
  const queuedCount = useSelected(store.sync, (sync) => sync.waiting);
  const unsavedCount = queuedCount + useSelected(store.refused, countRefusedEdits);
  const [asking, setAsking] = useState(false);
  const signOut = (): void => void sessions.signOut();
  return (
    <>
      <MenuRow
        icon={logOut}
        label="Sign out"
        onPress={() => (unsavedCount > 0 ? setAsking(true) : signOut())}
      />
      {asking && (
        <QuestionSheet
          destructive={unsavedCount > 0}
          title="Sign out?"
          message={
            unsavedCount > 0
              ? `Signing out now would lose ${countOf(unsavedCount, 'change')} that only this device has. To keep everything, connect and check Library first.`
              : 'All your changes have now been sent.'
          }
          yesLabel={unsavedCount > 0 ? 'Sign out anyway' : 'Sign out'}
          noLabel="Stay signed in"
          onYes={signOut}
          onNo={() => setAsking(false)}
        />
      )}
    </>
  );
}
