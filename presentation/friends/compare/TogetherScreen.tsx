import shuffle from 'ionicons/dist/svg/shuffle.svg';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Gutters, Screen, ScrollBody } from '../../components/Screen';
import { Bone, Skeleton } from '../../components/Skeleton';
import { Row } from '../../components/Stacks';
import { RADIUS, SPACE, WIDTH } from '../../constants/metrics';
import { EmptySeat } from '../../drawings/EmptySeat';
import { SearchBeam } from '../../drawings/SearchBeam';
import { FilterControls } from '../../filters/FilterControls';
import { useUrlFilter } from '../../filters/useUrlFilter';
import { useLayout } from '../../hooks/useLayout';
import { Beam } from '../../pick/Beam';
import { Spotlight } from '../../pick/Spotlight';
import { useOpenTitle } from '../../titles/useOpenTitle';
import { FriendsOffline } from '../FriendsOffline';
import { FriendGate, type FriendProps } from '../profile/FriendGate';
import { usePickTogether, type TogetherModel } from './usePickTogether';

const TITLE = 'Pick together';

const styles = StyleSheet.create({
  body: { paddingTop: SPACE.sm },
  bones: { alignItems: 'center', gap: SPACE.lg },
  answer: { flexGrow: 1, paddingHorizontal: SPACE.lg },
});

interface Props {
  model: TogetherModel;
  onClearFilters: () => void;
}

function NothingForTwo({ model, onClearFilters }: Props): ReactNode {
  if (model.cards.length === 0) {
    return (
      <Notice
        drawing={<EmptySeat />}
        headline="Nothing to pick from yet"
        detail="Picks come from your two watchlists."
      />
    );
  }
  if (model.exhausted) {
    return (
      <Notice
        drawing={<EmptySeat />}
        headline="That’s every match"
        detail="You’ve seen all that fits these filters."
      >
        <Button label="Start again" onPress={model.startAgain} />
      </Notice>
    );
  }
  return (
    <Notice
      drawing={<SearchBeam />}
      headline="Widen your filters."
      detail="Nothing that either of you saved fits them."
    >
      <Button label="Clear filters" onPress={onClearFilters} />
    </Notice>
  );
}

function Outcome({ model, onClearFilters }: Props): ReactNode {
  const { suggestion } = model;
  const openTitle = useOpenTitle();
  const coverWidth = Math.round(Math.min(240, Math.max(110, useWindowDimensions().height / 4.8)));
  if (!model.isReady && model.failed) return <FriendsOffline onRetry={model.retry} />;
  if (!model.isReady) {
    return (
      <Skeleton style={styles.bones}>
        <Bone width={coverWidth} height={coverWidth * 1.5} radius={RADIUS.tile} />
        <Bone width="60%" height={14} />
        <Bone width="100%" height={72} radius={RADIUS.card} />
      </Skeleton>
    );
  }
  if (!suggestion) return <NothingForTwo model={model} onClearFilters={onClearFilters} />;
  return (
    <>
      <Spotlight {...suggestion} coverWidth={coverWidth} />
      <Row gap="sm" wrap>
        <Button
          label="Another"
          kind="secondary"
          icon={shuffle}
          onPress={model.another}
          style={styles.answer}
        />
        <Button
          label="Watch this"
          onPress={() => openTitle(suggestion.card)}
          style={styles.answer}
        />
      </Row>
    </>
  );
}

function Together(props: FriendProps): ReactNode {
  const [filter, setFilter] = useUrlFilter();
  const model = usePickTogether(props, filter);
  const { screenWidth } = useLayout();
  return (
    <Screen title={TITLE}>
      {model.isReady && model.suggestion && (
        <Beam litId={model.suggestion.card.imdbId} width={screenWidth} />
      )}
      <BackHeader
        title={TITLE}
        fallback={`/friends/${props.friend.uid}/compare`}
        maxWidth={WIDTH.form}
      />
      <Gutters maxWidth={WIDTH.form}>
        <FilterControls filter={filter} onChange={setFilter} among={{ cards: model.cards }} />
      </Gutters>
      <ScrollBody maxWidth={WIDTH.form} contentContainerStyle={styles.body}>
        <Outcome model={model} onClearFilters={() => setFilter({})} />
      </ScrollBody>
    </Screen>
  );
}

export function TogetherScreen(): ReactNode {
  return <FriendGate title={TITLE} screen={Together} />;
}
