import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Genre } from '@/domain/entities/genre';
import { ArtworkSvg } from './ArtworkSvg';
import { genreTile } from './genreTiles';

type Props = { genre: Genre; width: number; height: number };

export function GenreArt({ genre, width, height }: Props): ReactElement {
  const artwork = genreTile(genre, width, height);
  return (
    <View aria-hidden style={{ width, height }}>
      <ArtworkSvg artwork={artwork} width={width} height={height} />
    </View>
  );
}
