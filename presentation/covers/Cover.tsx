import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArtworkSvg } from './ArtworkSvg';
import { CoverLettering } from './CoverLettering';
import type { CoverSubject } from './coverSubject';
import { poster, thumbnail } from './formats';

type Props = {
  title: CoverSubject;
  width: number;
  radius?: number;
  /** Leaves the name off at any width. */
  textFree?: boolean;
};

const MIN_LETTERED_WIDTH = 80;
const MIN_LARGE_WIDTH = 200;
const BORDER_WIDTH = 1;

function radiusFor(width: number): number {
  if (width < MIN_LETTERED_WIDTH) return 6;
  return width < MIN_LARGE_WIDTH ? 10 : 16;
}

/** Decorative: the parent gives the label. The drawn cover stays under any poster image. */
export function Cover({ title, width, radius, textFree }: Props): ReactElement {
  const height = width * 1.5;
  const innerWidth = width - 2 * BORDER_WIDTH;
  const borderRadius = radius ?? radiusFor(width);
  const lettered = textFree || width < MIN_LETTERED_WIDTH ? undefined : poster(title);
  const artwork = lettered ?? thumbnail(title);
  return (
    <View aria-hidden testID="cover" style={[styles.frame, { width, height, borderRadius }]}>
      <ArtworkSvg artwork={artwork} width={innerWidth} height={height - 2 * BORDER_WIDTH} />
      {lettered && <CoverLettering lettering={lettered.lettering} coverWidth={innerWidth} />}
      {title.posterUrl ? (
        <Image
          source={title.posterUrl}
          recyclingKey={title.posterUrl}
          accessibilityLabel=""
          contentFit="cover"
          transition={120}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // A mid-tone at 18% lightens a dark screen by 9% and darkens a pale one by 9%.
  frame: {
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderColor: 'rgba(140, 132, 122, 0.18)',
  },
});
