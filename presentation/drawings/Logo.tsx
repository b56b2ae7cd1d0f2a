import type { ReactElement } from 'react';
import { useId } from 'react';
import { Circle, ClipPath, Defs, G, Path, Rect, Svg } from 'react-native-svg';
import { INKS } from './inks';

const SIDE = 1024;
const TILE = { width: SIDE, height: SIDE, rx: 232 };
const SHADE = '#F7EFE2';

export function Logo({ size }: { size: number }): ReactElement {
  const clipId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${SIDE} ${SIDE}`}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...TILE} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect {...TILE} fill={INKS.night} />
        <Path d="M392 270H632L1024 640V1024H0V640Z" fill="#B5501A" />
        <Path d="M416 270H608L1024 900V1024H0V900Z" fill={INKS.orange} />
        <Path d="M440 270H584L906 1024H118Z" fill={INKS.amber} />
        <Circle cx={512} cy={270} r={62} fill={INKS.bulb} />
        <Path
          d="M368 272A144 140 0 0 1 500 132.5V0H524V132.5A144 140 0 0 1 656 272Z"
          fill={SHADE}
        />
        <Path
          d="M368 264H656V280H368ZM384 776V626Q384 540 470 540H554Q640 540 640 626V776Z"
          fill={INKS.night}
        />
        <Path
          d="M300 738a32 32 0 0 1 64 0V796H660V738a32 32 0 0 1 64 0V850Q724 886 688 886H664L672 940H640L620 886H404L384 940H352L360 886H336Q300 886 300 850Z"
          fill={INKS.night}
        />
        <Path
          d="M474 616V708Q474 724 488 716L564 671Q578 662 564 653L488 608Q474 600 474 616Z"
          fill={INKS.amber}
        />
        <Rect
          {...TILE}
          fill="none"
          stroke={SHADE}
          strokeOpacity={0.16}
          strokeWidth={(2 * SIDE) / size}
        />
      </G>
    </Svg>
  );
}
