import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { program } from 'commander';
import { portOffset } from '@/dev/emulatorEnv';
import { appUrl, emulatorPorts } from '@/dev/emulators';
import { runScheduledJobs } from '@/dev/scheduledJobs';
import { startDevServer } from './expo';
import { stateDir } from './paths';
import { claimOffset } from './ports';
import type { Service } from './service';
import { seedStack, startStack } from './stack';

const JOB_INTERVAL_MS = 10 * 60_000;

const services: Promise<Service>[] = [];
let stopping = false;

async function stop(error?: Error): Promise<void> {
  if (stopping) return;
  stopping = true;
  if (error) console.error(error.message);
  else console.log('\nSaving the data and stopping…');
  await Promise.allSettled(services.map(async (service) => (await service).stop()));
  process.exit(error ? 1 : 0);
}

function printAddresses(offset: number, lan: boolean): void {
  console.log(`\nHouselights is running at ${appUrl(offset)}`);
  for (const network of lan ? Object.values(networkInterfaces()).flat() : []) {
    if (network?.family !== 'IPv4' || network.internal) continue;
    const host = `${network.address}:${emulatorPorts(offset).app}`;
    console.log(`On a phone: http://${host}, or exp://${host} in Expo Go`);
  }
  console.log(`Logs and data are in ${path.relative('.', stateDir(offset))}. Ctrl-C stops it.`);
}

async function launch({ lan }: { lan: boolean }): Promise<void> {
  const offset = portOffset();
  await claimOffset(offset);

  console.log('Starting the emulators and the app…');
  services.push(
    startStack(offset, { keepData: true, watch: true, lan }),
    startDevServer(offset, lan),
  );
  for (const service of await Promise.all(services)) void service.crashed.then(stop);
  if (stopping) return;

  console.log('Preparing the sample data…');
  await seedStack();
  setInterval(() => {
    runScheduledJobs().catch((error: Error) => console.error(error.message));
  }, JOB_INTERVAL_MS);
  printAddresses(offset, lan);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stop());

program
  .name('npm run dev --')
  .description('Runs Houselights against the Firebase emulators, with sample data.')
  .option('--lan', 'let anyone on this network reach the app and the emulators', false)
  .action(launch)
  .parseAsync()
  .catch(stop);
