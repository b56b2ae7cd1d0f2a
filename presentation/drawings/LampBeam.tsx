import type { ReactElement } from 'react';
import { Svg } from 'react-native-svg';
import { FadingLight } from './FadingLight';

type Props = { width: number; height: number; colour: string };

/** A phone's edges crop the beam. Anything wider shows it whole, so that no cut edge shows. */
const WIDEST_CROPPED = 480;

export function LampBeam({ width, height, colour }: Props): ReactElement {
  const spread = width * (width > WIDEST_CROPPED ? 0.5 : 0.75);
  const cone = (top: number, foot: number): string =>
    `M${width / 2 - top} 0h${2 * top}L${width / 2 + foot} ${height}h${-2 * foot}Z`;
  return (
    <Svg aria-hidden width={width} height={height}>
      <FadingLight outline={cone(34, spread)} colour={colour} brightness={0.22} />
      <FadingLight outline={cone(18, spread * 0.6)} colour={colour} brightness={0.2} />
    </Svg>
  );
}
