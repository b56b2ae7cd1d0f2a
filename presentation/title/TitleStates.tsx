import { router } from 'expo-router';
import offline from 'ionicons/dist/svg/cloud-offline-outline.svg';
import type { ReactNode } from 'react';
import { formatDayAndYear } from '@/domain/policies/calendar';
import { BackHeader } from '../components/BackHeader';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Notice } from '../components/Notice';
import { Screen, ScrollBody } from '../components/Screen';
import { Bone, Skeleton } from '../components/Skeleton';
import { Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { HEIGHT, RADIUS, SPACE } from '../constants/metrics';
import { SearchBeam } from '../drawings/SearchBeam';
import { TornTicket } from '../drawings/TornTicket';
import { TitleFrame } from './TitleFrame';
import { TitleHeroBones } from './TitleHero';
import type { TitleModel } from './useTitle';

export function TitleLoading(): ReactNode {
  return (
    <TitleFrame>
      <Skeleton style={{ gap: SPACE.lg }}>
        <TitleHeroBones />
        <Bone height={64} radius={RADIUS.card} />
        <Bone height={HEIGHT.control} radius={RADIUS.pill} />
        <Bone width={150} height={20} />
        <Bone width="80%" height={HEIGHT.serviceChip} radius={RADIUS.field} />
        <Bone width="65%" height={HEIGHT.serviceChip} radius={RADIUS.field} />
      </Skeleton>
    </TitleFrame>
  );
}

function WithoutTitle({ children }: { children: ReactNode }): ReactNode {
  return (
    <Screen title="Title">
      <BackHeader title="Title" />
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

export function TitleUnavailable({ retry, retrying }: TitleModel): ReactNode {
  return (
    <WithoutTitle>
      <Notice
        drawing={<TornTicket />}
        headline="Details unavailable, retry."
        detail="Houselights can’t be reached, and this title is not saved on this device."
      >
        <Button label="Retry" busy={retrying} onPress={retry} />
      </Notice>
    </WithoutTitle>
  );
}

export function TitleUnknown(): ReactNode {
  return (
    <WithoutTitle>
      <Notice
        drawing={<SearchBeam />}
        headline="Not in the catalogue"
        detail="The link may be mistyped, or the title has not been added yet."
      >
        <Button label="Search by name" onPress={() => router.dismissTo('/search')} />
      </Notice>
    </WithoutTitle>
  );
}

export function SavedCopyNote({ retry, retrying, viewedOn }: TitleModel): ReactNode {
  return (
    <Row gap="sm" style={{ marginVertical: -SPACE.sm }}>
      <Icon glyph={offline} size={16} tone="muted" />
      <Text role="status" variant="caption" tone="muted" style={{ flex: 1 }}>
        Showing details saved on {viewedOn ? formatDayAndYear(viewedOn) : 'this device'}.
      </Text>
      <Button kind="link" label="Retry" busy={retrying} onPress={retry} />
    </Row>
  );
}
