import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ArtworkSvg } from './ArtworkSvg';
import type { CoverSubject } from './coverSubject';
import { panorama, type PanoramaFrame } from './formats';

type Props = PanoramaFrame & { title: CoverSubject };

/** Always dark, so that pale text needs no scrim. */
export function Backdrop({ title, width, height, headroom, centred }: Props): ReactElement {
  const artwork = panorama(title, { width, height, headroom, centred });
  return (
    <View aria-hidden style={{ width, height }}>
      <ArtworkSvg artwork={artwork} width={width} height={height} />
    </View>
  );
}
