// Installs Expo's runtime, which import() and Firebase need, before any other module is evaluated.
import 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import { connectFirebase } from '@/data/datasources/firebase';
import { assemblePorts } from '@/data/di/assemblePorts';
import { startApp } from '@/presentation/shell/startApp';
import { emulatorPorts, PROJECT_ID } from './emulators';
import { AccountChooser, chooseAccount } from './standIns/AccountChooser';
import { emulatorHost } from './standIns/emulatorHost';
import { localBilling } from './standIns/localBilling';
import { localNotifier } from './standIns/localNotifier';
import { placeholderAds } from './standIns/placeholderAds';
import { StandInPanel } from './standIns/StandInPanel';

const ports = emulatorPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0));
const firebase = connectFirebase(
  { projectId: PROJECT_ID, apiKey: PROJECT_ID },
  { host: `${emulatorHost}:${ports.firestore}`, ssl: false },
);
connectAuthEmulator(firebase.auth, `http://${emulatorHost}:${ports.auth}`, {
  disableWarnings: true,
});
connectFunctionsEmulator(firebase.functions, emulatorHost, ports.functions);

startApp({
  ...assemblePorts(firebase, localNotifier),
  promptForGoogleToken: chooseAccount,
  billing: localBilling,
  adSlot: placeholderAds,
  Overlay: () => (
    <>
      <AccountChooser />
      <StandInPanel />
    </>
  ),
});
