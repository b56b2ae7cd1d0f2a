import listIcon from 'ionicons/dist/svg/list.svg';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TitleCard } from '@/domain/entities/title';
import { Icon } from '../components/Icon';
import { Cover } from '../covers/Cover';
import { themedStyles } from '../theme/theme';

const EDGE = 2;
/** In painting order, so that the first title lies on top. */
const PLACES = [
  { index: 1, side: -1 },
  { index: 2, side: 1 },
  { index: 0, side: 0 },
];

const useStyles = themedStyles((colours) => ({
  fan: { alignItems: 'center', justifyContent: 'center' },
  place: { position: 'absolute', padding: EDGE, backgroundColor: colours.bg },
  blank: { alignItems: 'center', justifyContent: 'center', backgroundColor: colours.raised },
}));

interface Props {
  cards: readonly (TitleCard | undefined)[];
  coverWidth: number;
}

/** A list's first three covers, held like a hand of cards. */
export function CoverFan({ cards, coverWidth: width }: Props): ReactNode {
  const styles = useStyles();
  const height = width * 1.5;
  const radius = Math.round(width / 9);
  return (
    <View aria-hidden style={[styles.fan, { width: width * 2.15, height: height + 2 * EDGE }]}>
      {PLACES.map(({ index, side }) => {
        const card = cards[index];
        const transform = [
          { translateX: side * width * 0.55 },
          { translateY: Math.abs(side) * height * 0.05 },
          { rotate: `${side * 9}deg` },
          { scale: side ? 0.84 : 1 },
        ];
        return (
          <View key={index} style={[styles.place, { borderRadius: radius + EDGE, transform }]}>
            {card ? (
              <Cover title={card} width={width} radius={radius} textFree={side !== 0} />
            ) : (
              <View style={[styles.blank, { width, height, borderRadius: radius }]}>
                {side === 0 && <Icon glyph={listIcon} size={width / 2.5} tone="faint" />}
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
