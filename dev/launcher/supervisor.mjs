// Stands between the launcher and one service, and stops the service when the launcher lets go or
// dies. So even a launcher that is killed outright leaves no process behind and loses no data.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, writeFileSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';

const START_TIMEOUT_MS = 5 * 60_000;

const { command, args, readyText, logFile } = JSON.parse(process.argv[2]);
const released = process.connected ? once(process, 'disconnect') : Promise.resolve();
const service = spawn(command, args, { stdio: ['ignore', 'pipe', 'pipe'] });

writeFileSync(logFile, '');
const ready = new Promise((resolve) => {
  for (const stream of [service.stdout, service.stderr]) {
    stream.on('data', (output) => {
      appendFileSync(logFile, output);
      if (output.includes(readyText)) resolve();
    });
  }
});
// The callback takes the error that sending raises once the launcher has gone.
ready.then(() => process.send('ready', () => {}));

// Emulators stopped half started would export half their data over the whole, so a stop waits.
Promise.race([ready.then(() => true), delay(START_TIMEOUT_MS, false)])
  .then((started) => started && released)
  .then(() => service.kill());

const [exitCode] = await once(service, 'exit');
process.exit(exitCode ?? 1);
