/** The `demo-` prefix tells Firebase's tools that no real project stands behind this id. */
export const PROJECT_ID = 'demo-houselights';

export const LOOPBACK = '127.0.0.1';

export interface EmulatorPorts {
  app: number;
  auth: number;
  firestore: number;
  firestoreWebsocket: number;
  functions: number;
  hub: number;
  logging: number;
  eventarc: number;
  tasks: number;
  /** Held from a stack's first moment, so that two starting at once never share an offset. */
  claim: number;
}

/** Every port that a stack opens. An offset moves them all, so that stacks can run side by side. */
export function emulatorPorts(offset: number): EmulatorPorts {
  return {
    app: 8081 + offset,
    auth: 9099 + offset,
    firestore: 8080 + offset,
    firestoreWebsocket: 9150 + offset,
    functions: 5001 + offset,
    hub: 4400 + offset,
    logging: 4500 + offset,
    eventarc: 9299 + offset,
    tasks: 9499 + offset,
    claim: 4600 + offset,
  };
}

export function appUrl(offset: number): string {
  return `http://${LOOPBACK}:${emulatorPorts(offset).app}`;
}
