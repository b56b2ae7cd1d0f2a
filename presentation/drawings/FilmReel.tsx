import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';
import { INKS } from './inks';

const HOLE_ANGLES = [12, 84, 156, 228, 300];
const FRAME_INKS = [INKS.amber, INKS.coral, INKS.paper];

export function FilmReel({ width = 240 }: { width?: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={(width * 140) / 240} viewBox="0 0 240 140">
      <Path d="M70 92H234q6 0 6 6v34q0 6 -6 6H70Z" fill={INKS.cabinet} />
      <Path d="M92 97H235M92 133H235" stroke={INKS.paper} strokeWidth={3} strokeDasharray="4 5" />
      {FRAME_INKS.map((ink, index) => (
        <Rect key={ink} x={134 + index * 34} y={103} width={30} height={24} rx={3} fill={ink} />
      ))}
      <Path d="M140 127a9 9 0 0 1 18 0Z" fill={INKS.red} />
      <Circle cx={183} cy={118} r={7} fill={INKS.bulb} />
      <Circle cx={217} cy={112} r={6} fill={INKS.orange} />
      <Circle cx={70} cy={70} r={68} fill={INKS.maroon} />
      <Circle cx={70} cy={70} r={62} fill={INKS.red} />
      {HOLE_ANGLES.map((angle) => (
        <G key={angle} transform={`rotate(${angle} 70 70)`}>
          <Circle cx={70} cy={33} r={16} fill={INKS.night} />
        </G>
      ))}
      <Circle cx={70} cy={70} r={11} fill={INKS.amber} />
      <Circle cx={70} cy={70} r={4} fill={INKS.maroon} />
      <Path d="M186 26q2 17 19 19q-17 2 -19 19q-2 -17 -19 -19q17 -2 19 -19Z" fill={INKS.amber} />
      <Path d="M214 14q1 8 9 9q-8 1 -9 9q-1 -8 -9 -9q8 -1 9 -9Z" fill={INKS.orange} />
    </Svg>
  );
}
