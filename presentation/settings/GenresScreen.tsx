import type { ReactNode } from 'react';
import { FAVOURITE_GENRES } from '@/domain/entities/profile';
import { BackHeader } from '../components/BackHeader';
import { Screen, ScrollBody } from '../components/Screen';
import { Text } from '../components/Text';
import { showToast } from '../components/toast/toast';
import { useOwnPreferences } from '../hooks/useOwnPreferences';
import { GenrePicker } from '../preferences/GenrePicker';

const { min, max } = FAVOURITE_GENRES;

export function GenresScreen(): ReactNode {
  const [{ favouriteGenres }, change] = useOwnPreferences();
  return (
    <Screen title="Favourite genres">
      <BackHeader title="Favourite genres" fallback="/settings" />
      <ScrollBody>
        <Text tone="muted">
          Keep {min} to {max}. Your picks start here.
        </Text>
        <GenrePicker
          chosen={favouriteGenres}
          onChange={(genres) =>
            genres.length < min
              ? showToast(`Keep at least ${min}. Add another first.`)
              : change({ favouriteGenres: genres })
          }
        />
      </ScrollBody>
    </Screen>
  );
}
