import type { ReactElement } from 'react';
import { G, Path, Rect, Svg } from 'react-native-svg';
import { INKS } from './inks';

const TEAR = 'l-6 9l7 9l-7 10l6 9l-7 10l7 9l-6 10l6 10';

export function TornTicket({ width = 210 }: { width?: number }): ReactElement {
  return (
    <Svg aria-hidden width={width} height={(width * 140) / 210} viewBox="0 0 210 140">
      <G transform="rotate(-9 130 114)">
        <Path
          d={`M130 38${TEAR}H26q-8 0 -8 -8V87a11 11 0 0 0 0 -22V46q0 -8 8 -8Z`}
          fill={INKS.red}
        />
        <Rect x={38} y={50} width={76} height={52} rx={6} fill={INKS.maroon} />
        <Path
          d="M76 58l4.7 12.5l13.4 .6l-10.5 8.4l3.6 12.9L76 85l-11.2 7.4l3.6 -12.9l-10.5 -8.4l13.4 -.6Z"
          fill={INKS.amber}
        />
      </G>
      <G transform="rotate(15 138 114)">
        <Path
          d={`M138 38${TEAR}H178q8 0 8 -8V87a11 11 0 0 1 0 -22V46q0 -8 -8 -8Z`}
          fill={INKS.coral}
        />
        <Path d="M151 54V98M162 62V90" stroke={INKS.bulb} strokeWidth={4} strokeLinecap="round" />
      </G>
      <Path
        d="M124 24l-5 -11M138 21V7M152 24l6 -11"
        stroke={INKS.orange}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
