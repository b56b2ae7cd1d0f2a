import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Ports } from '@/domain/Ports';
import type { Notifier } from '@/domain/services/Notifier';
import type { FirebaseConnection } from '../datasources/firebase';
import { openCircle } from '../friends/openCircle';
import { deviceReminders } from '../reminders/deviceReminders';
import { leftReminders } from '../reminders/leftReminders';
import { functionsBackend } from '../repositories/functionsBackend';
import { expoDevice } from '../services/expoDevice';
import { fileTransfer } from '../services/fileTransfer';
import { networkConnectivity } from '../services/networkConnectivity';
import { firebaseSessions } from '../session/firebaseSessions';

/** The composition root. Each entry point hands it a connection of its own. */
export function assemblePorts(firebase: FirebaseConnection, notifier?: Notifier): Ports {
  const basics = {
    backend: functionsBackend(firebase.functions),
    storage: AsyncStorage,
    connectivity: networkConnectivity(),
    device: expoDevice,
  };
  const sessions = firebaseSessions({ ...basics, firebase });
  return {
    ...basics,
    sessions,
    fileTransfer,
    openCircle: (viewer) => openCircle(viewer, basics.backend, firebase.database),
    deviceReminders: deviceReminders(sessions.current, basics.storage, notifier),
    leftReminders: leftReminders(sessions.current, firebase),
  };
}
