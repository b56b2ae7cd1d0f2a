import { LOOPBACK, PROJECT_ID, emulatorPorts } from './emulators';

export function portOffset(): number {
  const setting = process.env.HOUSELIGHTS_PORT_OFFSET ?? '0';
  const offset = Number(setting);
  if (!Number.isInteger(offset) || offset < 0) {
    throw new Error(`HOUSELIGHTS_PORT_OFFSET must be a whole number, not "${setting}".`);
  }
  return offset;
}

/** Makes the Firebase SDKs of this process, and of those that it starts, use the emulators. */
export function pointAtEmulators(): void {
  const ports = emulatorPorts(portOffset());
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    HOUSELIGHTS_FUNCTIONS_HOST: `${LOOPBACK}:${ports.functions}`,
    GCLOUD_PROJECT: PROJECT_ID,
    // Otherwise firebase-admin asks the cloud's metadata address for credentials.
    METADATA_SERVER_DETECTION: 'none',
  });
}
