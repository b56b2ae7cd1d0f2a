import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { usePorts } from '../di/AppPorts';
import { TornTicket } from '../drawings/TornTicket';
import { useChosenScheme } from '../theme/appearance';
import { SchemeContext } from '../theme/theme';
import { LoneScreen } from './LoneScreen';

export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { reportCrash } = usePorts();
  const scheme = useChosenScheme() ?? 'dark';
  useEffect(() => reportCrash?.(error), [reportCrash, error]);
  return (
    <SchemeContext value={scheme}>
      <LoneScreen>
        <Notice
          drawing={<TornTicket />}
          headline="Something went wrong"
          detail="Your library is safe, and so are changes that were still to be sent."
        >
          <Button label="Try again" onPress={() => void retry()} />
        </Notice>
      </LoneScreen>
    </SchemeContext>
  );
}
