import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { isAvailableAsync, requestReview } from 'expo-store-review';
import { Linking } from 'react-native';
import { countrySchema } from '@/domain/entities/primitives';
import type { Device } from '@/domain/services/Device';

export const expoDevice: Device = {
  // A locale's region can be a continent, as in es-419.
  country: () => countrySchema.safeParse(getLocales()[0].regionCode).data,
  currency: () => getLocales()[0].currencyCode ?? undefined,
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  appVersion: Constants.expoConfig?.version ?? '',
  newId: randomUUID,
  tap: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
  async askForReview() {
    if (await isAvailableAsync()) await requestReview();
  },
  openLink: (url) => Linking.openURL(url),
};
