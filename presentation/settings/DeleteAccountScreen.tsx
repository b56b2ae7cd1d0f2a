import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { accountCalls } from '@/domain/calls/accountCalls';
import { explainFailure } from '@/domain/calls/Refusal';
import { BackHeader } from '../components/BackHeader';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ProblemCard } from '../components/ProblemCard';
import { Screen, ScrollBody } from '../components/Screen';
import { SectionHeading } from '../components/SectionHeading';
import { QuestionSheet } from '../components/sheet/QuestionSheet';
import { Text } from '../components/Text';
import { SPACE, WIDTH } from '../constants/metrics';
import { usePorts } from '../di/AppPorts';
import { useViewer } from '../di/ViewerContext';
import { useCommand } from '../hooks/useCall';
import { useWatchable } from '../hooks/useWatchable';

const CONSEQUENCES = {
  'At once':
    'You are signed out, this device is cleared, and you disappear from search, friends and inboxes.',
  'Within 30 days':
    'Your profile, library, ratings, notes, lists, subscriptions, friendships and recommendations are erased for good.',
  'If you pay for Premium':
    'Deleting your account does not stop store billing. Cancel it in the App Store or Google Play.',
};

export function DeleteAccountScreen(): ReactNode {
  const { sessions } = usePorts();
  const { username } = useWatchable(useViewer().account);
  const deletion = useCommand(accountCalls.requestDeletion);
  const [asking, setAsking] = useState(false);

  function confirm(): void {
    setAsking(false);
    deletion.mutate(
      { confirmed: true },
      { onSuccess: () => void sessions.signOut('beingDeleted') },
    );
  }

  return (
    <Screen title="Delete my account">
      <BackHeader title="Delete my account" fallback="/settings" maxWidth={WIDTH.dialog} />
      <ScrollBody maxWidth={WIDTH.dialog}>
        {Object.entries(CONSEQUENCES).map(([when, what]) => (
          <Card key={when} style={{ gap: SPACE.xs }}>
            <SectionHeading title={when} />
            <Text tone="muted">{what}</Text>
          </Card>
        ))}
        <ProblemCard message={deletion.isError ? explainFailure(deletion.error) : undefined} />
        <Button
          kind="secondary"
          label="Export my data first"
          onPress={() => router.push('/export')}
        />
        <Button
          kind="danger"
          label="Delete my account"
          busy={deletion.isPending}
          onPress={() => setAsking(true)}
        />
      </ScrollBody>
      {asking && (
        <QuestionSheet
          destructive
          title={`Delete @${username}?`}
          message="This cannot be undone."
          yesLabel="Delete for good"
          noLabel="Keep my account"
          onYes={confirm}
          onNo={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
