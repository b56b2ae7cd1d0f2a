import { deviceTimers } from './Timers';

const RETRY_MS = 3000;

/**
 * Runs a listener that starts late and may fail, starting it afresh after each failure.
 * Returns the way to stop it for good.
 */
export function keepListening(
  listen: (onFailure: () => void) => Promise<() => void>,
  timers = deviceTimers,
): () => void {
  let stopped = false;
  let stopCurrent: (() => void) | undefined;
  let cancelRetry: (() => void) | undefined;

  function startLater(): void {
    stopCurrent?.();
    cancelRetry?.();
    if (!stopped) cancelRetry = timers.after(RETRY_MS, start);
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
