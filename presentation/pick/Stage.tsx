import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Bone, Skeleton } from '../components/Skeleton';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { HEIGHT, RADIUS, SPACE, WIDTH } from '../constants/metrics';
import { MainAnswers, sideAnswers, TakenNote, WingButton } from './AnswerButtons';
import { Spotlight } from './Spotlight';
import type { StagePlan } from './stagePlan';
import { Facts, LitCover, Plot, WHY_HEIGHT, WhyCard } from './SuggestionParts';
import type { Answers } from './useAnswers';

interface ShapeProps {
  answers: Answers;
  coverWidth: number;
  note: ReactNode;
  invitation: ReactNode;
}

const styles = StyleSheet.create({
  upright: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACE.sm,
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIDTH.dialog,
  },
  middle: { flexGrow: 1, justifyContent: 'center' },
  wide: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 1.5 * SPACE.xxl },
  centred: { alignItems: 'center' },
  half: { flex: 1, paddingHorizontal: 0 },
});

function SideAnswerRow({ answers }: { answers: Answers }): ReactNode {
  return (
    <Row gap="sm">
      {sideAnswers(answers).map((answer) => (
        <Button key={answer.label} kind="quiet" small {...answer} style={styles.half} />
      ))}
    </Row>
  );
}

function Tall({ answers, coverWidth, note, invitation }: ShapeProps): ReactNode {
  const [left, right] = sideAnswers(answers).map((answer) => (
    <WingButton key={answer.label} {...answer} />
  ));
  return (
    <Column style={styles.upright}>
      <Column aria-live="polite" style={styles.middle}>
        <Spotlight
          card={answers.card}
          why={answers.why}
          coverWidth={coverWidth}
          wings={[left, right]}
          note={note}
        />
        {invitation}
      </Column>
      <MainAnswers answers={answers} />
    </Column>
  );
}

function Squat({ answers, coverWidth, note, invitation }: ShapeProps): ReactNode {
  const { card, why } = answers;
  return (
    <Column style={[styles.upright, { gap: 0 }]}>
      <Column aria-live="polite" gap="sm" style={styles.middle}>
        <Row gap="md">
          <LitCover card={card} width={coverWidth} />
          <Column fill gap="xs">
            <Text variant="heading" level={2} numberOfLines={2}>
              {card.name}
            </Text>
            <Facts card={card} />
            <Plot card={card} lines={2} />
          </Column>
        </Row>
        {note ?? <WhyCard why={why} small />}
      </Column>
      {invitation}
      <SideAnswerRow answers={answers} />
      <MainAnswers answers={answers} />
    </Column>
  );
}

function Wide({ answers, coverWidth, note, invitation }: ShapeProps): ReactNode {
  const { card, why } = answers;
  return (
    <Column style={styles.wide}>
      <LitCover card={card} width={coverWidth} />
      <Column fill gap="sm" style={{ minHeight: coverWidth * 1.5 }}>
        <Column aria-live="polite" gap="md" style={styles.middle}>
          <Text variant="overline" tone="muted" numberOfLines={1}>
            {card.genres.join(' · ')}
          </Text>
          <Text variant="display" level={2} numberOfLines={2}>
            {card.name}
          </Text>
          <Facts card={card} />
          <Plot card={card} lines={3} />
          {note ?? <WhyCard why={why} />}
        </Column>
        <MainAnswers answers={answers} />
        <SideAnswerRow answers={answers} />
        {invitation}
      </Column>
    </Column>
  );
}

const SHAPES = { tall: Tall, squat: Squat, wide: Wide };

function RatingInvitation(): ReactNode {
  return (
    <Button
      kind="link"
      role="link"
      label="Rate a few titles for sharper picks"
      onPress={() => router.push('/rate')}
    />
  );
}

interface Props {
  answers: Answers;
  plan: StagePlan;
  invitesRatings: boolean;
}

export function Stage({ answers, plan, invitesRatings }: Props): ReactNode {
  const Shape = SHAPES[plan.shape];
  const taken = answers.given === 'watchlist' || answers.given === 'watching';
  const note = taken ? <TakenNote answers={answers} small={plan.shape === 'squat'} /> : undefined;
  return (
    <Shape
      answers={answers}
      coverWidth={plan.coverWidth}
      note={note}
      invitation={invitesRatings && <RatingInvitation />}
    />
  );
}

export function StageSkeleton({ plan: { shape, coverWidth } }: { plan: StagePlan }): ReactNode {
  const wide = shape === 'wide';
  return (
    <Skeleton style={wide ? styles.wide : styles.upright}>
      <Column style={[!wide && styles.middle, shape === 'tall' && styles.centred]}>
        <Bone width={coverWidth} height={coverWidth * 1.5} radius={RADIUS.tile} />
      </Column>
      <Column fill={wide} gap="lg">
        <Bone height={HEIGHT.control} />
        <Bone height={WHY_HEIGHT} radius={RADIUS.card} />
        <Bone height={HEIGHT.button} radius={RADIUS.pill} />
      </Column>
    </Skeleton>
  );
}
