/** Starts Sentry in the background, and returns the way to report an error that the app caught. */
export function startCrashReports(dsn: string): (error: Error) => void {
  const started = import('./startSentry').then(({ startSentry }) => startSentry(dsn));
  // A reporter that fails has nobody to report to, and must not take the app with it.
  const ignore = (): void => undefined;
  started.catch(ignore);
  return (error) => void started.then((report) => report(error)).catch(ignore);
}
