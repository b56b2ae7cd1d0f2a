import chevron from 'ionicons/dist/svg/chevron-down.svg';
import globe from 'ionicons/dist/svg/globe-outline.svg';
import { useState, type ReactNode } from 'react';
import { titleCalls } from '@/domain/calls/titleCalls';
import { countryName } from '@/domain/policies/countries';
import { countOf } from '@/domain/policies/wording';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { FieldError } from '../components/Field';
import { OfflineNotice } from '../components/Notice';
import { Bone, Skeleton } from '../components/Skeleton';
import { Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { TileGrid } from '../components/TileGrid';
import { RADIUS } from '../constants/metrics';
import { hasFailed } from '../hooks/hasFailed';
import { useCall } from '../hooks/useCall';
import { CountrySheet } from '../preferences/CountrySheet';
import { ServicePicker } from '../preferences/ServicePicker';
import { OnboardingStep } from './OnboardingStep';

interface ChoiceProps {
  chosen: string[];
  onChange: (serviceIds: string[]) => void;
}

function Choices({ country, ...choice }: ChoiceProps & { country: string }): ReactNode {
  const directory = useCall(titleCalls.directory, { country });
  if (directory.data)
    return <ServicePicker directory={directory.data} country={country} {...choice} />;
  if (hasFailed(directory)) {
    return (
      <OfflineNotice
        headline="You’re offline"
        detail="The list of services needs a connection."
        onRetry={directory.refetch}
      />
    );
  }
  return (
    <Skeleton>
      <TileGrid
        label="Services"
        items={[...Array(9).keys()]}
        keyOf={String}
        renderTile={(_, width) => <Bone width={width} height={108} radius={RADIUS.card} />}
      />
    </Skeleton>
  );
}

interface Props extends ChoiceProps {
  country: string | undefined;
  onCountry: (country: string) => void;
  busy: boolean;
  error: string | undefined;
  onBack: () => void;
  onDone: (country: string) => void;
}

export function ServicesStep({
  country,
  onCountry,
  busy,
  error,
  onBack,
  onDone,
  ...choice
}: Props): ReactNode {
  const [askingCountry, setAskingCountry] = useState(country === undefined);
  const count = choice.chosen.length;
  return (
    <OnboardingStep
      step={3}
      title="What do you already pay for?"
      detail="Anything included gets a green tick."
      onBack={onBack}
      footer={
        <>
          <FieldError message={error} />
          <Text variant="caption" tone="faint" centred>
            Add prices later, in Subscriptions.
          </Text>
          <Button
            label={
              count > 0 ? `Finish with ${countOf(count, 'service')}` : 'Finish without a service'
            }
            busy={busy}
            onPress={() => (country ? onDone(country) : setAskingCountry(true))}
          />
        </>
      }
    >
      <Row>
        <Chip
          icon={globe}
          trailingIcon={chevron}
          label={country ? countryName(country) : 'Choose your country'}
          onPress={() => setAskingCountry(true)}
        />
      </Row>
      {country ? <Choices country={country} {...choice} /> : null}
      {askingCountry && (
        <CountrySheet
          current={country}
          onClose={() => setAskingCountry(false)}
          onChoose={(code) => {
            onCountry(code);
            setAskingCountry(false);
          }}
        />
      )}
    </OnboardingStep>
  );
}
