import type { ReactElement } from 'react';
import { Path, Svg, type ColumnMajorTransformMatrix } from 'react-native-svg';
import type { Artwork } from './artwork';

type Props = { artwork: Artwork; width: number; height: number };

/** A matrix, because react-native-svg parses a transform string on every render. */
function getTransform(degrees: number, mirrored = false): ColumnMajorTransformMatrix | undefined {
  if (degrees === 0 && !mirrored) return undefined;
  const radians = (degrees * Math.PI) / 180;
  const [cos, sin, scaleX] = [Math.cos(radians), Math.sin(radians), mirrored ? -1 : 1];
  return [scaleX * cos, sin, -scaleX * sin, cos, 0, 0];
}

/** The view box positions the stage, so the only elements are the root and one for each shape. */
export function ArtworkSvg({ artwork, width, height }: Props): ReactElement {
  const { x, y, scale } = artwork.stage;
  return (
    <Svg
      // The native Svg truncates a fractional size, which would leave a gap in its parent.
      width={Math.ceil(width)}
      height={Math.ceil(height)}
      viewBox={[-x, -y, artwork.width, artwork.height].map((length) => length / scale).join(' ')}
      preserveAspectRatio="xMidYMid slice"
      strokeLinecap="round"
      strokeLinejoin="round"
      style={{ backgroundColor: artwork.background, flexShrink: 0 }}
    >
      {artwork.shapes.map(({ d, colour, rotation, strokeWidth }, layer) => (
        // Keyed by layer, so that a recycled cell updates its paths and mounts none.
        <Path
          key={layer}
          d={d}
          transform={getTransform(rotation, artwork.mirrored)}
          fill={strokeWidth ? 'none' : colour}
          stroke={strokeWidth ? colour : undefined}
          strokeWidth={strokeWidth}
        />
      ))}
    </Svg>
  );
}
