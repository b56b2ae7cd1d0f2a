import { useIsFocused, type Stack } from 'expo-router';
import type { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, CSSProperties, PropsWithChildren, ReactElement } from 'react';

const FILL_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
};

/** Removes an unfocused screen from painting and from the tab order, and keeps its layout. */
function ScreenContainer({ children }: PropsWithChildren): ReactElement {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return <div style={{ ...FILL_STYLE, contentVisibility }}>{children}</div>;
}

function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenContainer>{children}</ScreenContainer>;
}

export const STACK_PROPS: ComponentProps<typeof Stack> = {
  // Any other presentation sets display: none on the covered screen. Its lists would then measure
  // every row as 0 high, render them all, and lose their scroll position.
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout: renderScreenLayout,
};

export const TABS_PROPS: ComponentProps<typeof Tabs> = {
  screenOptions: { headerShown: false },
  screenLayout: renderScreenLayout,
};
