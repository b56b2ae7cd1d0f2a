import { useState, type ReactNode } from 'react';
import { explainFailure } from '@/domain/calls/Refusal';
import { signUpCalls, USERNAME_TAKEN } from '@/domain/calls/signUpCalls';
import { usernameSchema } from '@/domain/entities/profile';
import { Avatar } from '../components/Avatar';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { useCommand } from '../hooks/useCall';
import { OnboardingStep } from './OnboardingStep';

interface Props {
  displayName: string;
  username: string;
  /** Set when someone else took the name during the later steps. */
  lostRace: boolean;
  onChange: (username: string) => void;
  onBack: () => void;
  onDone: () => void;
}

export function UsernameStep({
  displayName,
  username,
  lostRace,
  onChange,
  onBack,
  onDone,
}: Props): ReactNode {
  const check = useCommand(signUpCalls.checkUsername);
  const [error, setError] = useState(lostRace ? USERNAME_TAKEN : undefined);

  function submit(): void {
    const mistake = usernameSchema.safeParse(username).error?.issues[0]?.message;
    setError(mistake);
    if (mistake) return;
    check.mutate(
      { username },
      {
        onSuccess: ({ available }) => (available ? onDone() : setError(USERNAME_TAKEN)),
        onError: (failure) => setError(explainFailure(failure)),
      },
    );
  }

  return (
    <OnboardingStep
      step={1}
      title="Pick a username"
      detail="Friends find you by it. It is all that strangers see."
      onBack={onBack}
      footer={<Button label="Continue" busy={check.isPending} onPress={submit} />}
    >
      <TextField
        label="Username"
        hint="3 to 20 letters, digits or underscores."
        error={error}
        leading={
          <Text variant="field" tone="faint">
            @
          </Text>
        }
        value={username}
        onChangeText={(text) => {
          setError(undefined);
          check.reset();
          onChange(text.replace(/^@/, ''));
        }}
        onSubmitEditing={submit}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
      />
      <Card>
        <Row gap="md">
          <Avatar name={displayName} size={52} />
          <Column fill>
            <Text variant="overline" tone="faint">
              How friends see you
            </Text>
            <Text variant="heading" numberOfLines={1}>
              {displayName}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              @{username.trim() || 'username'}
            </Text>
          </Column>
        </Row>
      </Card>
    </OnboardingStep>
  );
}
