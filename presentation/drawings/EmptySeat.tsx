import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';
import { FadingLight } from './FadingLight';
import { INKS } from './inks';

export function EmptySeat({ width = 240 }: { width?: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={(width * 220) / 240} viewBox="0 0 240 220">
      <FadingLight outline="M104 46H136L238 220H2Z" colour={INKS.amber} brightness={0.58} />
      <Circle cx={120} cy={47} r={11} fill={INKS.bulb} />
      <Path d="M92 47a28 27 0 0 1 27 -27V0h2V20a28 27 0 0 1 27 27Z" fill={INKS.amber} />
      <Path d="M86 172V135q0 -22 22 -22h24q22 0 22 22v37Z" fill={INKS.red} />
      <Path
        d="M67 161a8 8 0 0 1 16 0v20h74v-20a8 8 0 0 1 16 0v29q0 9 -9 9h-7l3 14h-7l-5 -14H92l-5 14h-7l3 -14h-7q-9 0 -9 -9Z"
        fill={INKS.maroon}
      />
      <Path d="M83 187v-11q0 -7 7 -7h60q7 0 7 7v11Z" fill={INKS.coral} />
    </Svg>
  );
}
