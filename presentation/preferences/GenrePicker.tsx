import { xor } from 'es-toolkit/array';
import tick from 'ionicons/dist/svg/checkmark-circle.svg';
import type { ReactNode } from 'react';
import { GENRES_BY_APPEAL, type Genre } from '@/domain/entities/genre';
import { FAVOURITE_GENRES } from '@/domain/entities/profile';
import { Icon } from '../components/Icon';
import { Row } from '../components/Stacks';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { TileGrid } from '../components/TileGrid';
import { showToast } from '../components/toast/toast';
import { RADIUS, SPACE } from '../constants/metrics';
import { GenreArt } from '../covers/GenreArt';
import { themedStyles } from '../theme/theme';

interface Props {
  chosen: Genre[];
  onChange: (genres: Genre[]) => void;
}

const useStyles = themedStyles((colours) => ({
  tile: { borderRadius: RADIUS.field, overflow: 'hidden', backgroundColor: colours.raised },
  chosen: { backgroundColor: colours.accent },
  label: { minHeight: 34, paddingLeft: SPACE.sm, paddingRight: SPACE.xs },
}));

export function GenrePicker({ chosen, onChange }: Props): ReactNode {
  const styles = useStyles();

  function toggle(genre: Genre): void {
    const next = xor(chosen, [genre]);
    if (next.length <= FAVOURITE_GENRES.max) onChange(next);
    else showToast(`That’s ${FAVOURITE_GENRES.max} already. Drop one to add ${genre}.`);
  }

  return (
    <TileGrid
      label="Genres"
      items={GENRES_BY_APPEAL}
      keyOf={(genre) => genre}
      renderTile={(genre, width) => {
        const on = chosen.includes(genre);
        return (
          <Tappable
            role="checkbox"
            aria-checked={on}
            onPress={() => toggle(genre)}
            style={[styles.tile, on && styles.chosen, { width }]}
          >
            <GenreArt genre={genre} width={width} height={84} />
            <Row spread style={styles.label}>
              <Text variant="captionBold" tone={on ? 'onAccent' : 'text'} numberOfLines={1}>
                {genre}
              </Text>
              {on && <Icon glyph={tick} size={18} tone="onAccent" />}
            </Row>
          </Tappable>
        );
      }}
    />
  );
}
