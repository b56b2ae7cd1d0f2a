import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { usePorts } from '../di/AppPorts';
import { TestCardTv } from '../drawings/TestCardTv';
import { LoneScreen } from '../shell/LoneScreen';

export function UnreachableScreen(): ReactNode {
  const { sessions } = usePorts();
  return (
    <LoneScreen>
      <Notice
        drawing={<TestCardTv />}
        headline="You’re offline"
        detail="This device needs a connection once, to fetch your account. Houselights will carry on by itself when there is one."
      >
        <Button label="Sign out" kind="secondary" small onPress={() => void sessions.signOut()} />
      </Notice>
    </LoneScreen>
  );
}
