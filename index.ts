import { connectFirebase } from '@/data/datasources/firebase';
import { assemblePorts } from '@/data/di/assemblePorts';
import { readSettings } from '@/data/di/readSettings';
import { promptForGoogleToken } from '@/data/services/googlePrompt';
import { startApp } from '@/presentation/shell/startApp';

const settings = readSettings();

startApp({
  ...assemblePorts(connectFirebase(settings.firebase)),
  promptForGoogleToken: () => promptForGoogleToken(settings.googleClientId),
});
