import { useState, type ReactNode } from 'react';
import { explainFailure, Refusal } from '@/domain/calls/Refusal';
import { signUpCalls } from '@/domain/calls/signUpCalls';
import type { Genre } from '@/domain/entities/genre';
import { FAVOURITE_GENRES } from '@/domain/entities/profile';
import { Button } from '../components/Button';
import { usePorts } from '../di/AppPorts';
import { useCommand } from '../hooks/useCall';
import { GenrePicker } from '../preferences/GenrePicker';
import { OnboardingStep } from './OnboardingStep';
import { ServicesStep } from './ServicesStep';
import { UsernameStep } from './UsernameStep';

const lostUsername = (error: unknown): boolean =>
  error instanceof Refusal && error.reason === 'username-taken';

export function OnboardingScreen({ displayName }: { displayName: string }): ReactNode {
  const { device, sessions } = usePorts();
  const create = useCommand(signUpCalls.createProfile);
  const [step, setStep] = useState<'username' | 'genres' | 'services'>('username');
  const [username, setUsername] = useState('');
  const [favouriteGenres, setFavouriteGenres] = useState<Genre[]>([]);
  const [ownedServiceIds, setOwnedServiceIds] = useState<string[]>([]);
  const [chosenCountry, setChosenCountry] = useState<string>();

  function finish(country: string): void {
    const preferences = {
      favouriteGenres,
      ownedServiceIds,
      country,
      countryChosen: chosenCountry !== undefined,
      timeZone: device.timeZone(),
      notifyRenewals: true,
      notifyRecommendations: true,
    };
    create.mutate(
      { username, preferences },
      { onError: (error) => lostUsername(error) && setStep('username') },
    );
  }

  if (step === 'username') {
    return (
      <UsernameStep
        displayName={displayName}
        username={username}
        lostRace={lostUsername(create.error)}
        onChange={setUsername}
        onBack={() => void sessions.signOut()}
        onDone={() => {
          create.reset();
          setStep('genres');
        }}
      />
    );
  }

  if (step === 'genres') {
    const lacking = FAVOURITE_GENRES.min - favouriteGenres.length;
    return (
      <OnboardingStep
        step={2}
        title="What do you love?"
        detail={`Pick ${FAVOURITE_GENRES.min} to ${FAVOURITE_GENRES.max} genres. Your picks start here.`}
        onBack={() => setStep('username')}
        footer={
          <Button
            label={
              lacking > 0
                ? `Pick ${lacking} more`
                : `Continue with ${favouriteGenres.length} genres`
            }
            disabled={lacking > 0}
            onPress={() => setStep('services')}
          />
        }
      >
        <GenrePicker chosen={favouriteGenres} onChange={setFavouriteGenres} />
      </OnboardingStep>
    );
  }

  return (
    <ServicesStep
      country={chosenCountry ?? device.country()}
      onCountry={setChosenCountry}
      chosen={ownedServiceIds}
      onChange={setOwnedServiceIds}
      // It stays busy after success, until the new profile arrives and Discover opens.
      busy={create.isPending || create.isSuccess}
      error={create.isError ? explainFailure(create.error) : undefined}
      onBack={() => setStep('genres')}
      onDone={finish}
    />
  );
}
