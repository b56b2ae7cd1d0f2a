import Constants from 'expo-constants';
import { LOOPBACK } from '../emulators';

/** The emulators run on the machine that served the bundle. */
export const emulatorHost: string = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK;
