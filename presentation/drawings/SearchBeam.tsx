import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect, Svg } from 'react-native-svg';
import { FadingLight } from './FadingLight';
import { INKS } from './inks';

/** An usher's torch, finding only dust. */
export function SearchBeam({ width = 240 }: { width?: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={(width * 170) / 240} viewBox="0 0 240 170">
      <G transform="translate(92 116) rotate(-115)">
        <FadingLight outline="M-19 0H19L62 130H-62Z" colour={INKS.amber} brightness={0.66} />
        <Ellipse rx={15} ry={7} fill={INKS.bulb} />
        <Rect x={10} y={-56} width={7} height={15} rx={3} fill={INKS.amber} />
        <Rect x={-13} y={-86} width={26} height={62} rx={8} fill={INKS.red} />
        <Path d="M-13 -75h26v4h-26ZM-13 -67h26v4h-26ZM-13 -35h26v6h-26Z" fill={INKS.maroon} />
        <Path d="M-13 -30H13Q22 -22 22 -8H-22Q-22 -22 -13 -30Z" fill={INKS.coral} />
        <Rect x={-24} y={-9} width={48} height={9} rx={3} fill={INKS.maroon} />
      </G>
      <Path
        d="M168 66q0 13 13 13q-13 0 -13 13q0 -13 -13 -13q13 0 13 -13ZM154 48q0 6 6 6q-6 0 -6 6q0 -6 -6 -6q6 0 6 -6ZM192 90q0 7 7 7q-7 0 -7 7q0 -7 -7 -7q7 0 7 -7Z"
        fill={INKS.orange}
      />
    </Svg>
  );
}
