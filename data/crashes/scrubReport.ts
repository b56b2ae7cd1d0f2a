import type { ErrorEvent } from '@sentry/react-native';
import { pick } from 'es-toolkit/object';

// Quoted text is how a viewer's words get into an error, as in a JSON or validation failure.
const PRIVATE_TEXT = /["'“‘][^]*["'”’]|\S+@\S+|[?#]\S+=\S+|[\w.-]{28,}/g;

/** Keeps what is needed to find a fault, and nothing that a viewer wrote or that identifies them. */
export function scrubReport(event: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map((thrown) => ({
    ...thrown,
    value: thrown.value?.replace(PRIVATE_TEXT, '[removed]'),
  }));
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'release',
      'dist',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    contexts: { os: event.contexts?.os },
    exception: { values },
  };
}
