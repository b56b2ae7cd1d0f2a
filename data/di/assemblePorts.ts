import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Ports } from '@/domain/Ports';
import type { FirebaseConnection } from '../datasources/firebase';
import { functionsBackend } from '../repositories/functionsBackend';
import { expoDevice } from '../services/expoDevice';
import { networkConnectivity } from '../services/networkConnectivity';
import { firebaseSessions } from '../session/firebaseSessions';

/** The composition root. Each entry point hands it a connection of its own. */
export function assemblePorts(firebase: FirebaseConnection): Ports {
  const basics = {
    backend: functionsBackend(firebase.functions),
    storage: AsyncStorage,
    connectivity: networkConnectivity(),
  };
  return { ...basics, device: expoDevice, sessions: firebaseSessions({ ...basics, firebase }) };
}
