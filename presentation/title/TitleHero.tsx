import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { TitleCard } from '@/domain/entities/title';
import { titleLength } from '@/domain/policies/wording';
import { Bone } from '../components/Skeleton';
import { Column } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { TYPE, type TypeVariant } from '../constants/typography';
import { Backdrop } from '../covers/Backdrop';
import { Cover } from '../covers/Cover';
import { SERIF, widthInEms } from '../covers/lettering/typefaces';
import { themedStyles } from '../theme/theme';
import { RatingFacts } from '../titles/RatingFacts';
import { useTitleLayout } from './useTitleLayout';

const COVER_RADIUS = 10;

const useStyles = themedStyles((colours) => ({
  identity: { flexDirection: 'row' },
  cover: {
    alignSelf: 'flex-start',
    borderRadius: COVER_RADIUS,
    boxShadow: `0 0 0 3px ${colours.bg}`,
  },
  words: { paddingTop: SPACE.md, justifyContent: 'flex-end' },
  // Padding, since clamped text is clipped at its box and would lose its descenders.
  name: { paddingBottom: SPACE.xs },
}));

interface FrameProps {
  art: ReactNode;
  cover: ReactNode;
  children: ReactNode;
}

function HeroFrame({ art, cover, children }: FrameProps): ReactNode {
  const styles = useStyles();
  const { margin, overlap, gap } = useTitleLayout();
  return (
    <View>
      <View style={{ marginHorizontal: -margin }}>{art}</View>
      <View style={[styles.identity, { gap }]}>
        <View style={[styles.cover, { marginTop: -overlap }]}>{cover}</View>
        <Column fill style={styles.words}>
          {children}
        </Column>
      </View>
    </View>
  );
}

/** The largest size at which the name fits on one line. Past the smallest, it wraps. */
function nameSize(name: string, room: number, wide: boolean): TypeVariant {
  const sizes: TypeVariant[] = wide ? ['figure'] : ['display', 'title'];
  const fits = (size: TypeVariant): boolean =>
    widthInEms(name, SERIF) * (TYPE[size].fontSize ?? 0) <= room;
  return sizes.find(fits) ?? (wide ? 'display' : 'heading');
}

export function TitleHero({ card }: { card: TitleCard }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { wide, screenWidth, width, artHeight, coverWidth, gap, top } = useTitleLayout();
  const size = nameSize(card.name, (width - coverWidth - gap) / fontScale, wide);
  const length = titleLength(card) ?? (card.type === 'series' ? 'Series' : undefined);
  return (
    <HeroFrame
      art={<Backdrop title={card} width={screenWidth} height={artHeight + top} headroom={top} />}
      cover={<Cover title={card} width={coverWidth} radius={COVER_RADIUS} />}
    >
      <Text variant={size} level={1} numberOfLines={5} style={styles.name}>
        {card.name}
      </Text>
      <RatingFacts rating={card.rating} facts={[card.year, length]} />
      <Text variant="caption" tone="muted">
        {card.genres.join(', ')}
      </Text>
    </HeroFrame>
  );
}

export function TitleHeroBones(): ReactNode {
  const { artHeight, coverWidth, top } = useTitleLayout();
  return (
    <HeroFrame
      art={<Bone height={artHeight + top} radius={0} />}
      cover={<Bone width={coverWidth} height={coverWidth * 1.5} radius={COVER_RADIUS} />}
    >
      <Column gap="sm">
        <Bone width="70%" height={28} />
        <Bone width="50%" height={12} />
        <Bone width="55%" height={12} />
      </Column>
    </HeroFrame>
  );
}
