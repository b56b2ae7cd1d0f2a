import personAdd from 'ionicons/dist/svg/person-add-outline.svg';
import warning from 'ionicons/dist/svg/warning-outline.svg';
import type { ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';
import { Avatar } from '@/presentation/components/Avatar';
import { Button } from '@/presentation/components/Button';
import { MenuRow } from '@/presentation/components/MenuRow';
import { Sheet } from '@/presentation/components/sheet/Sheet';
import { usePorts } from '@/presentation/di/AppPorts';
import { useWatchable } from '@/presentation/hooks/useWatchable';
import { TEST_LOGINS, unsignedGoogleToken } from './testLogins';

type Answer = string | undefined | Error;

const prompt = createStore<{ answer?: (answer: Answer) => void }>(() => ({}));

/** Stands in for Google's prompt. Its token still goes through signInWithCredential. */
export async function chooseAccount(): Promise<string | undefined> {
  const answer = await new Promise<Answer>((resolve) => prompt.setState({ answer: resolve }));
  prompt.setState({ answer: undefined });
  if (answer instanceof Error) throw answer;
  return answer;
}

export function AccountChooser(): ReactNode {
  const { device } = usePorts();
  const { answer } = useWatchable(prompt);
  if (!answer) return null;

  const cancel = (): void => answer(undefined);
  return (
    <Sheet
      title="Choose a test account"
      onClose={cancel}
      footer={<Button label="Cancel" kind="secondary" onPress={cancel} />}
    >
      {Object.values(TEST_LOGINS).map((login) => (
        <MenuRow
          key={login.key}
          label={login.name}
          detail={login.about}
          leading={<Avatar name={login.name} size={40} />}
          onPress={() => answer(unsignedGoogleToken(login))}
        />
      ))}
      <MenuRow
        label="New account"
        detail="Starts at onboarding"
        icon={personAdd}
        onPress={() => answer(unsignedGoogleToken({ key: device.newId(), name: 'Alex Morgan' }))}
      />
      <MenuRow
        label="Fail the sign-in"
        icon={warning}
        tone="danger"
        onPress={() => answer(new Error('The chooser was told to fail.'))}
      />
    </Sheet>
  );
}
