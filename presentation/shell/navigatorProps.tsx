import type { Stack } from 'expo-router';
import type { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps } from 'react';

// Screens draw their own headers.
export const STACK_PROPS: ComponentProps<typeof Stack> = { screenOptions: { headerShown: false } };
export const TABS_PROPS: ComponentProps<typeof Tabs> = { screenOptions: { headerShown: false } };
