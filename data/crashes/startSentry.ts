import { captureException, init } from '@sentry/react-native';
import { scrubReport } from './scrubReport';

export function startSentry(dsn: string): (error: Error) => void {
  // Breadcrumbs would carry addresses, taps and console lines, and native crashes skip beforeSend.
  init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: scrubReport });
  return captureException;
}
