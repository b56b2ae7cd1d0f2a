import type { ReactElement } from 'react';
import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

type Props = { outline: string; colour: string; brightness: number };

/** A beam that is brightest at its top and gone at its foot. */
export function FadingLight({ outline, colour, brightness }: Props): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colour} stopOpacity={brightness} />
          <Stop offset={1} stopColor={colour} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={outline} fill={`url(#${gradientId})`} />
    </>
  );
}
