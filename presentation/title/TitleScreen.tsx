import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { TitleCard } from '@/domain/entities/title';
import { Divider } from '../components/Divider';
import { FadeIn } from '../components/FadeIn';
import { Column, Row } from '../components/Stacks';
import { SPACE } from '../constants/metrics';
import { RecommendButton } from '../friends/RecommendButton';
import { RecommendedBy } from '../friends/RecommendedBy';
import { useAfterFirstPaint } from '../hooks/useAfterFirstPaint';
import { ProgressStepper } from '../library/ProgressStepper';
import { StatusControl } from '../library/StatusControl';
import { AddToListButton } from '../lists/AddToListButton';
import { MoreLikeThis } from '../pick/MoreLikeThis';
import { OwnRating } from '../ratings/OwnRating';
import { useStarsOffered } from '../ratings/useStarsOffered';
import { VerdictCard } from '../watch/VerdictCard';
import { TitleAbout } from './TitleAbout';
import { TitleFrame } from './TitleFrame';
import { TitleHero } from './TitleHero';
import { SavedCopyNote, TitleLoading, TitleUnavailable, TitleUnknown } from './TitleStates';
import { useTitle, type TitleModel } from './useTitle';
import { useTitleLayout } from './useTitleLayout';
import { WhereToWatch } from './WhereToWatch';

type BodyProps = TitleModel & { card: TitleCard };

const MIN_ACTION_WIDTH = 136;

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start', paddingVertical: SPACE.sm },
  side: { width: '38%', minWidth: 328 },
});

function ShareActions({ card }: { card: TitleCard }): ReactNode {
  const actionStyle = {
    flexGrow: 1,
    flexBasis: MIN_ACTION_WIDTH * useWindowDimensions().fontScale,
  };
  return (
    <Row wrap gap="sm">
      <Column style={actionStyle}>
        <AddToListButton card={card} />
      </Column>
      <Column style={actionStyle}>
        <RecommendButton card={card} />
      </Column>
    </Row>
  );
}

function OneColumn({ card, title, worldwide, viewedOn, lookup }: BodyProps): ReactNode {
  const starsOffered = useStarsOffered(card.imdbId);
  const painted = useAfterFirstPaint();
  return (
    <>
      <Column gap="md">
        <VerdictCard card={card} />
        <StatusControl card={card} />
        <ProgressStepper card={card} />
        {starsOffered && (
          <FadeIn>
            <OwnRating card={card} framed />
          </FadeIn>
        )}
      </Column>
      <WhereToWatch card={card} worldwide={worldwide} undated={Boolean(viewedOn)} />
      {painted && (
        <>
          <Divider />
          {!starsOffered && <OwnRating card={card} />}
          <ShareActions card={card} />
          <RecommendedBy imdbId={card.imdbId} />
          <TitleAbout card={card} title={title} loading={lookup === 'pending'} />
          <MoreLikeThis card={card} />
        </>
      )}
    </>
  );
}

/** The title on the left, and what the viewer does with it on the right. */
function TwoColumns({ card, title, worldwide, viewedOn, lookup }: BodyProps): ReactNode {
  const painted = useAfterFirstPaint();
  return (
    <>
      <Row gap="xxl" style={styles.columns}>
        <Column fill gap="lg">
          <VerdictCard card={card} />
          <WhereToWatch card={card} worldwide={worldwide} undated={Boolean(viewedOn)} />
          <Divider />
          {painted && <TitleAbout card={card} title={title} loading={lookup === 'pending'} />}
        </Column>
        <Column gap="md" style={styles.side}>
          <StatusControl card={card} />
          <ProgressStepper card={card} />
          <OwnRating card={card} framed />
          {painted && <ShareActions card={card} />}
          {painted && <RecommendedBy imdbId={card.imdbId} />}
        </Column>
      </Row>
      {painted && <MoreLikeThis card={card} />}
    </>
  );
}

export function TitleScreen({ imdbId }: { imdbId: string }): ReactNode {
  const model = useTitle(imdbId);
  const Body = useTitleLayout().wide ? TwoColumns : OneColumn;
  const { card, lookup } = model;
  if (!card) {
    if (lookup === 'unknown') return <TitleUnknown />;
    return lookup === 'failed' ? <TitleUnavailable {...model} /> : <TitleLoading />;
  }
  return (
    <TitleFrame name={card.name}>
      <TitleHero card={card} />
      {lookup === 'failed' && <SavedCopyNote {...model} />}
      <Body {...model} card={card} />
    </TitleFrame>
  );
}
