import { noop } from 'es-toolkit/function';

type ReportError = (error: Error) => void;

async function loadSentry(dsn: string): Promise<ReportError> {
  const { startSentry } = await import('./startSentry');
  return startSentry(dsn);
}

/** Starts Sentry in the background. Its own failures are ignored, so that they cannot stop the app. */
export function startCrashReports(dsn: string): ReportError {
  const sentry = loadSentry(dsn);
  sentry.catch(noop);
  return (error) => void sentry.then((reportError) => reportError(error)).catch(noop);
}
