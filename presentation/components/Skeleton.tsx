import type { ReactNode } from 'react';
import { View, type DimensionValue, type ViewProps } from 'react-native';
import { useColours } from '../theme/theme';

interface BoneProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

/** A raised block where content is about to be. */
export function Bone({ width, height, radius = 6 }: BoneProps): ReactNode {
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: useColours().raised }} />
  );
}

/** Groups bones, and tells a screen reader what they stand for. */
export function Skeleton(props: ViewProps): ReactNode {
  return <View role="progressbar" aria-label="Loading" {...props} />;
}
