import type { ReactElement } from 'react';
import { G, Path, Rect, Svg } from 'react-native-svg';
import type { Artwork } from './artwork';

type Props = { artwork: Artwork; width: number; height: number };

/** Leaves the background to the containing view, which paints it for free. */
export function ArtworkSvg({ artwork, width, height }: Props): ReactElement {
  const { shapes, band, mirrored } = artwork;
  const { x, y, scale } = artwork.stage;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${artwork.width} ${artwork.height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <G transform={[mirrored ? -scale : scale, 0, 0, scale, x, y]}>
        {shapes.map(({ d, colour, rotation, strokeWidth }, layer) => (
          // Keyed by layer, so that a recycled cell updates its paths and mounts none.
          <Path
            key={layer}
            d={d}
            transform={rotation ? `rotate(${rotation})` : undefined}
            fill={strokeWidth ? 'none' : colour}
            stroke={strokeWidth ? colour : undefined}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </G>
      {band && (
        <Rect
          x={-1}
          y={band.top}
          width={artwork.width + 2}
          height={artwork.height}
          fill={band.colour}
        />
      )}
    </Svg>
  );
}
