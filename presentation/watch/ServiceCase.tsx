import { router } from 'expo-router';
import chevron from 'ionicons/dist/svg/chevron-forward.svg';
import type { ReactNode } from 'react';
import type { TitleCard } from '@/domain/entities/title';
import { bestServiceFor } from '@/domain/policies/offers/serviceReach';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { HEIGHT, RADIUS, SPACE } from '../constants/metrics';
import { themedStyles } from '../theme/theme';
import { useWatchlistCards } from './useWatchlistCards';
import { useWatchContext } from './WatchContextProvider';

const useStyles = themedStyles((colours) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: HEIGHT.control,
    marginTop: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
    backgroundColor: colours.accentSoft,
  },
  words: { flex: 1 },
}));

/** Helps to decide whether a service that the viewer lacks is worth having. */
export function ServiceCase({ card }: { card: TitleCard }): ReactNode {
  const styles = useStyles();
  const { context, serviceOf } = useWatchContext();
  const best = bestServiceFor(card, useWatchlistCards(), context);
  if (!best) return null;
  return (
    <Tappable
      role="link"
      onPress={() => router.push(`/services/${best.serviceId}?tab=watchlist`)}
      style={styles.link}
    >
      <Text variant="chip" style={styles.words}>
        {`${serviceOf(best.serviceId).name} has this and ${best.more} more on your watchlist`}
      </Text>
      <Icon glyph={chevron} size={16} tone="accentText" />
    </Tappable>
  );
}
