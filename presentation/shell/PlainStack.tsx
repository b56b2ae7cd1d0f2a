import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { STACK_PROPS } from './navigatorProps';

export function PlainStack(): ReactNode {
  return <Stack {...STACK_PROPS} />;
}
