import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { onAuthStateChanged } from 'firebase/auth';
import { Linking } from 'react-native';
import { assemblePorts } from '@/data/di/assemblePorts';
import { functionsBackend } from '@/data/repositories/functionsBackend';
import { localBilling } from '@/dev/standIns/localBilling';
import { placeholderAds } from '@/dev/standIns/placeholderAds';
import { startApp } from '@/presentation/shell/startApp';
import { createFakeDatabase, fakeBackend } from './fakeFirebase';
import { ACCOUNT } from './fixtures';

jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn() }));
jest.mock('@/data/repositories/functionsBackend', () => ({ functionsBackend: jest.fn() }));

export function renderRootComponent() {
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
}

/** Starts the app from a deep link to `path`, with everything real except the Firebase SDK. */
export async function renderApp(
  path,
  { user = { uid: ACCOUNT.authId }, account = ACCOUNT, ports = {} } = {},
) {
  await AsyncStorage.clear();
  const url = `houselights://${path}`;
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  onAuthStateChanged.mockImplementation((_auth, onUser) => queueMicrotask(() => onUser(user)));
  functionsBackend.mockReturnValue(fakeBackend);

  const firebase = { database: async () => createFakeDatabase(account), enableDatabase: jest.fn() };
  startApp({ ...assemblePorts(firebase), billing: localBilling, adSlot: placeholderAds, ...ports });
  renderRootComponent();
}
