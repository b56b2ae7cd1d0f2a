import { clamp } from 'es-toolkit/math';
import shuffle from 'ionicons/dist/svg/shuffle.svg';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TitleCard } from '@/domain/entities/title';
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
import { useBottomInset, useLayout } from '../../hooks/useLayout';
import { Beam } from '../../pick/Beam';
import { Spotlight } from '../../pick/Spotlight';
import { useOpenTitle } from '../../titles/useOpenTitle';
import { FriendsOffline } from '../FriendsOffline';
import { FriendGate, type FriendProps } from '../profile/FriendGate';
import { usePickTogether, type TogetherModel } from './usePickTogether';

const TITLE = 'Pick together';
/** The header, filters, facts, Why and buttons together. The cover gets the remaining height. */
const FIXED_CONTENT_HEIGHT = 440;

const styles = StyleSheet.create({
  body: { paddingTop: SPACE.sm },
  aboveActions: { paddingBottom: SPACE.sm },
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

function Actions({ card, onAnother }: { card: TitleCard; onAnother: () => void }): ReactNode {
  const openTitle = useOpenTitle();
  const paddingBottom = useBottomInset() + SPACE.md;
  return (
    <Gutters maxWidth={WIDTH.form} style={{ paddingTop: SPACE.sm, paddingBottom }}>
      <Row gap="sm" wrap>
        <Button
          label="Another"
          kind="secondary"
          icon={shuffle}
          onPress={onAnother}
          style={styles.answer}
        />
        <Button label="Watch this" onPress={() => openTitle(card)} style={styles.answer} />
      </Row>
    </Gutters>
  );
}

function Outcome({ model, onClearFilters }: Props): ReactNode {
  const { suggestion } = model;
  const insetHeight = useSafeAreaInsets().top + useBottomInset();
  const coverHeight = useWindowDimensions().height - insetHeight - FIXED_CONTENT_HEIGHT;
  const coverWidth = Math.round(clamp(coverHeight / 1.5, 88, 240));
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
  return <Spotlight {...suggestion} coverWidth={coverWidth} />;
}

function Together(props: FriendProps): ReactNode {
  const [filter, setFilter] = useUrlFilter();
  const model = usePickTogether(props, filter);
  const { screenWidth } = useLayout();
  const card = model.isReady ? model.suggestion?.card : undefined;
  return (
    <Screen title={TITLE}>
      {card && <Beam litId={card.imdbId} width={screenWidth} />}
      <BackHeader
        title={TITLE}
        fallback={`/friends/${props.friend.uid}/compare`}
        maxWidth={WIDTH.form}
      />
      <Gutters maxWidth={WIDTH.form}>
        <FilterControls filter={filter} onChange={setFilter} among={{ cards: model.cards }} />
      </Gutters>
      <ScrollBody
        maxWidth={WIDTH.form}
        contentContainerStyle={[styles.body, card && styles.aboveActions]}
      >
        <Outcome model={model} onClearFilters={() => setFilter({})} />
      </ScrollBody>
      {card && <Actions card={card} onAnother={model.another} />}
    </Screen>
  );
}

export function TogetherScreen(): ReactNode {
  return <FriendGate title={TITLE} screen={Together} />;
}
