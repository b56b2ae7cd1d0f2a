import { mkdir, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LOOPBACK, emulatorPorts } from '@/dev/emulators';
import production from '@/firebase.json';
import { ROOT, functionsDir, stateDir } from './paths';

async function writeJson(file: string, value: unknown): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, JSON.stringify(value, null, 2));
}

/** Writes the stack's firebase.json: production's rules, with the dev functions and these ports. */
export async function writeFirebaseConfig(offset: number, lan: boolean): Promise<void> {
  const ports = emulatorPorts(offset);
  const appFacingHost = lan ? '0.0.0.0' : LOOPBACK;
  await writeJson(path.join(stateDir(offset), 'firebase.json'), {
    firestore: {
      rules: path.join(ROOT, production.firestore.rules),
      indexes: path.join(ROOT, production.firestore.indexes),
    },
    functions: {
      source: path.relative(stateDir(offset), functionsDir(offset)),
      runtime: production.functions.runtime,
    },
    emulators: {
      auth: { host: appFacingHost, port: ports.auth },
      firestore: {
        host: appFacingHost,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      functions: { host: appFacingHost, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
      ui: { enabled: false },
      // Rules tests keep their documents apart, under project ids of their own.
      singleProjectMode: false,
    },
  });
}

/** The environment that keeps the Firebase CLI off the network and apart from other stacks. */
export async function prepareCliEnvironment(offset: number): Promise<Record<string, string>> {
  // With settings of its own the CLI cannot hand the developer's login to a function, and with a
  // fresh message of the day it fetches none.
  const settings = path.join(stateDir(offset), 'cli');
  await writeJson(path.join(settings, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });

  // The CLI finds the emulators to export through a temporary file named after the project alone.
  const temporary = path.join(tmpdir(), `houselights-emulators-${offset}`);
  await mkdir(temporary, { recursive: true });

  return {
    XDG_CONFIG_HOME: settings,
    TMPDIR: temporary,
    NO_UPDATE_NOTIFIER: '1',
    // Otherwise the functions are listed through a server on a random port of every interface.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}
