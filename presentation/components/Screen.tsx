import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../constants/metrics';
import { useBottomInset, useColumn } from '../hooks/useLayout';
import { useColours } from '../theme/theme';
import { usePageTitle } from './usePageTitle';

interface ScreenProps {
  /** Names the browser's tab. */
  title: string;
  /** Lets artwork run up under the status bar. */
  fullBleed?: boolean;
  children: ReactNode;
}

/** The ground of every signed-in screen. It keeps clear of the status bar and the keyboard. */
export function Screen({ title, fullBleed, children }: ScreenProps): ReactNode {
  const { top } = useSafeAreaInsets();
  usePageTitle(title);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: useColours().bg, paddingTop: fullBleed ? 0 : top }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

interface ColumnProps {
  /** Readable width unless told. */
  maxWidth?: number;
}

/** A part of a screen that stays put, in its centred column. */
export function Gutters({ maxWidth, style, ...rest }: ViewProps & ColumnProps): ReactNode {
  return <View {...rest} style={[{ paddingHorizontal: useColumn(maxWidth).margin }, style]} />;
}

/** The padding for the content of a screen's scroll view or list. */
export function useScrollPadding(maxWidth?: number): {
  paddingHorizontal: number;
  paddingBottom: number;
} {
  return {
    paddingHorizontal: useColumn(maxWidth).margin,
    paddingBottom: useBottomInset() + SPACE.xl,
  };
}

export function ScrollBody({
  maxWidth,
  contentContainerStyle,
  ...rest
}: ScrollViewProps & ColumnProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...rest}
      contentContainerStyle={[useScrollPadding(maxWidth), { gap: SPACE.lg }, contentContainerStyle]}
    />
  );
}
