import type { Backend } from './repositories/Backend';
import type { Circle } from './repositories/Circle';
import type { DeviceStorage } from './repositories/DeviceStorage';
import type { Connectivity } from './services/Connectivity';
import type { Device } from './services/Device';
import type { FileTransfer } from './services/FileTransfer';
import type { DeviceReminders, LeftReminders } from './services/Reminders';
import type { Sessions, Viewer } from './services/Sessions';

/** Everything that screens may ask of the world outside them. */
export interface Ports {
  backend: Backend;
  sessions: Sessions;
  storage: DeviceStorage;
  connectivity: Connectivity;
  device: Device;
  fileTransfer: FileTransfer;
  openCircle: (viewer: Viewer) => Circle;
  deviceReminders: DeviceReminders;
  leftReminders: LeftReminders;
}
