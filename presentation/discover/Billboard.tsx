import tick from 'ionicons/dist/svg/checkmark-circle.svg';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { titleCalls } from '@/domain/calls/titleCalls';
import type { TitleCard } from '@/domain/entities/title';
import { titleLength } from '@/domain/policies/wording';
import { Icon } from '../components/Icon';
import { Bone } from '../components/Skeleton';
import { Column, Row } from '../components/Stacks';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { COLOURS } from '../constants/colours';
import { HEIGHT, LARGE_FONT_SCALE, RADIUS, SPACE } from '../constants/metrics';
import { TYPE, type TypeVariant } from '../constants/typography';
import { Backdrop } from '../covers/Backdrop';
import { useCall } from '../hooks/useCall';
import { useColumn } from '../hooks/useLayout';
import { SchemeContext } from '../theme/theme';
import { GRID_WIDTH } from '../titles/PosterGrid';
import { RatingFacts } from '../titles/RatingFacts';
import { SaveButton } from '../titles/SaveButton';
import { useOpenTitle } from '../titles/useOpenTitle';
import { useAvailability } from '../watch/AvailabilityLine';

interface Props {
  card: TitleCard;
  caption: string;
  rank: number | undefined;
}

const WIDE_FROM = 700;
/** In ems, a little over the average of the display face. */
const LETTER_WIDTH = 0.54;
const NAME_SIZES: TypeVariant[] = ['figure', 'display', 'title'];

const styles = StyleSheet.create({
  place: { marginTop: SPACE.xs, marginBottom: SPACE.md },
  widePlace: { marginTop: SPACE.md, marginBottom: SPACE.xl },
  board: { borderRadius: RADIUS.card, overflow: 'hidden' },
  words: {
    position: 'absolute',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
  actions: { pointerEvents: 'box-none' },
  wideHeadline: { flexDirection: 'row', alignItems: 'baseline', columnGap: SPACE.lg },
  // Reserves both lines, so that the name does not move when the plot loads.
  plot: { minHeight: 2 * (TYPE.body.lineHeight ?? 0) },
  shrinks: { flexShrink: 1 },
  pill: {
    flexShrink: 1,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: COLOURS.dark.bg,
  },
  widePill: { minHeight: HEIGHT.control, paddingHorizontal: SPACE.lg, gap: SPACE.sm },
});

function useBoard(): { wide: boolean; width: number; height: number; picture: number } {
  const { width } = useColumn(GRID_WIDTH);
  const { fontScale } = useWindowDimensions();
  const wide = width >= WIDE_FROM;
  const usualHeight = wide ? 250 : 160;
  return {
    wide,
    width,
    height: usualHeight * Math.max(1, fontScale),
    picture: Math.min(usualHeight, width * 0.45),
  };
}

/** The largest size that keeps the name on one line. Failing all, it wraps at heading size. */
function nameSize(name: string, room: number, wide: boolean): TypeVariant {
  const fits = (size: TypeVariant): boolean =>
    name.length * LETTER_WIDTH * (TYPE[size].fontSize ?? 0) <= room;
  return NAME_SIZES.slice(wide ? 0 : -1).find(fits) ?? 'heading';
}

function Answer({ card, wide }: { card: TitleCard; wide: boolean }): ReactNode {
  const { included, words, spoken } = useAvailability(card);
  const brief = included ? `On your ${words}` : words;
  return (
    <Row aria-hidden gap="xs" style={[styles.pill, styles.untouchable, wide && styles.widePill]}>
      {included && <Icon glyph={tick} size={wide ? 20 : 15} tone="owned" />}
      <Text
        variant={wide ? 'chip' : 'smallBold'}
        tone={included ? 'owned' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={styles.shrinks}
      >
        {wide ? spoken : brief}
      </Text>
    </Row>
  );
}

function Plot({ imdbId }: { imdbId: string }): ReactNode {
  const plot = useCall(titleCalls.resolve, { imdbId }).data?.title.plot;
  return (
    <Text numberOfLines={2} style={styles.plot}>
      {plot}
    </Text>
  );
}

export function Billboard({ card, caption, rank }: Props): ReactNode {
  const openTitle = useOpenTitle();
  const { spoken } = useAvailability(card);
  const { wide, width, height, picture } = useBoard();
  const left = wide ? SPACE.xxl : SPACE.lg;
  const edge = wide ? SPACE.xl : SPACE.md;
  const room = Math.min(720, width - left - picture * 1.1);
  const factsWidth = wide ? 170 : 0;

  return (
    <SchemeContext value="dark">
      <View style={wide ? styles.widePlace : styles.place}>
        <Tappable
          role="link"
          aria-label={[card.name, card.year, spoken].filter(Boolean).join(', ')}
          testID="billboard"
          onPress={() => openTitle(card)}
          style={[styles.board, { width }]}
        >
          <Backdrop title={card} width={width} height={height} headroom={height - picture} />
        </Tappable>
        <View style={[styles.words, { left, top: edge, bottom: edge + 2, width: room }]}>
          <Row gap="xs" style={styles.untouchable}>
            {rank !== undefined && <Text variant="display">{rank}</Text>}
            <Text variant="overline">{caption}</Text>
          </Row>
          <Column gap="xs" style={styles.untouchable}>
            <View style={wide && styles.wideHeadline}>
              <Text
                aria-hidden
                variant={nameSize(card.name, room - factsWidth, wide)}
                numberOfLines={2}
                maxFontSizeMultiplier={LARGE_FONT_SCALE}
                style={styles.shrinks}
              >
                {card.name}
              </Text>
              <RatingFacts
                rating={card.rating}
                facts={[card.year, titleLength(card)]}
                variant="captionBold"
                tone="text"
              />
            </View>
            {wide && <Plot imdbId={card.imdbId} />}
          </Column>
          <Row gap="sm" style={styles.actions}>
            <Answer card={card} wide={wide} />
            {wide && <SaveButton worded card={card} />}
          </Row>
        </View>
      </View>
    </SchemeContext>
  );
}

export function BillboardSkeleton(): ReactNode {
  const { wide, height } = useBoard();
  return (
    <View style={wide ? styles.widePlace : styles.place}>
      <Bone height={height} radius={RADIUS.card} />
    </View>
  );
}
