// Installs Expo's runtime, which import() and Firebase need, before any other module is evaluated.
import 'expo';
import Constants from 'expo-constants';
import { startCrashReports } from '@/data/crashes/startCrashReports';
import { connectFirebase } from '@/data/datasources/firebase';
import { assemblePorts } from '@/data/di/assemblePorts';
import { readSettings } from '@/data/di/readSettings';
import { createGooglePrompt } from '@/data/services/googlePrompt';
import { startApp } from '@/presentation/shell/startApp';
import { startUnconfigured } from '@/presentation/shell/startUnconfigured';

const { settings, faults } = readSettings(Constants.expoConfig?.extra, process.env.EXPO_OS);

if (settings) {
  const reportCrash = settings.SENTRY_DSN ? startCrashReports(settings.SENTRY_DSN) : undefined;
  const firebase = connectFirebase({
    apiKey: settings.FIREBASE_API_KEY,
    projectId: settings.FIREBASE_PROJECT_ID,
    appId: settings.FIREBASE_APP_ID,
  });
  // No vendor is chosen for billing, push or ads. docs/release.md shows how to hand one in here.
  startApp({
    ...assemblePorts(firebase),
    promptForGoogleToken: createGooglePrompt(settings.googleClientId),
    reportCrash,
  });
} else {
  startUnconfigured(faults);
}
