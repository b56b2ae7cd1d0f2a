import back from 'ionicons/dist/svg/chevron-back.svg';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackHeader } from '../components/BackHeader';
import { Button } from '../components/Button';
import { Divider } from '../components/Divider';
import { IconButton } from '../components/IconButton';
import { Notice } from '../components/Notice';
import { Screen, ScrollBody } from '../components/Screen';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { TornTicket } from '../drawings/TornTicket';
import { goBack } from '../hooks/goBack';
import { StatusControl } from '../library/StatusControl';
import { OwnRating } from '../ratings/OwnRating';
import { TitleRowsSkeleton } from '../titles/TitleRow';
import { TitleHero } from './TitleHero';
import type { TitleModel } from './useTitle';
import { WhereToWatch } from './WhereToWatch';

export function TitleScreen({ card, details, failed, retry }: TitleModel): ReactNode {
  const { top } = useSafeAreaInsets();
  if (!card) {
    return (
      <Screen title="Title">
        <BackHeader title="Title" />
        <ScrollBody>
          {failed ? (
            <Notice drawing={<TornTicket />} headline="Details unavailable, retry.">
              <Button label="Retry" onPress={retry} />
            </Notice>
          ) : (
            <TitleRowsSkeleton rows={1} />
          )}
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen title={card.name} fullBleed>
      <ScrollBody>
        <TitleHero card={card} />
        <StatusControl card={card} />
        <WhereToWatch card={card} />
        <Divider />
        <OwnRating card={card} />
        <Text tone="muted">{details?.title.plot}</Text>
      </ScrollBody>
      <IconButton
        icon={back}
        label="Back"
        fill="glass"
        onPress={() => goBack()}
        style={{ position: 'absolute', top: top + SPACE.sm, left: SPACE.lg }}
      />
    </Screen>
  );
}
