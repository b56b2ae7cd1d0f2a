const RETRY_MS = 3000;

/**
 * Runs a listener that starts late and may fail, starting it afresh after each failure.
 * Returns the way to stop it for good.
 */
export function keepListening(listen: (onFailure: () => void) => Promise<() => void>): () => void {
  let stopped = false;
  let stopCurrent: (() => void) | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function startLater(): void {
    stopCurrent?.();
    clearTimeout(retry);
    if (!stopped) retry = setTimeout(start, RETRY_MS);
  }

  function start(): void {
    listen(startLater).then((stop) => {
      stopCurrent = stop;
      if (stopped) stop();
    }, startLater);
  }

  start();
  return () => {
    stopped = true;
    startLater();
  };
}
