import { useColorScheme } from 'react-native';
import { z } from 'zod/v3';
import { deviceKey } from '@/domain/repositories/DeviceStorage';
import type { Scheme } from '../constants/colours';
import { useKeptValue, type KeptValue } from '../hooks/useKeptValue';

const appearanceSchema = z.enum(['system', 'dark', 'light']);
export type Appearance = z.infer<typeof appearanceSchema>;

export function useAppearance(): KeptValue<Appearance> {
  return useKeptValue(deviceKey('appearance'), appearanceSchema, 'system');
}

/** Undefined until the viewer's choice has been read, so that the wrong theme never flashes. */
export function useChosenScheme(): Scheme | undefined {
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const { value, loaded } = useAppearance();
  if (!loaded) return undefined;
  return value === 'system' ? system : value;
}
