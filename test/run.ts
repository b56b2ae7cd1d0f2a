import { Argument, program } from 'commander';
import { once, sumBy } from 'es-toolkit';
import { exportWebApp } from '@/dev/launcher/expo';
import { claimSpareOffset } from '@/dev/launcher/ports';
import { serveWebApp } from '@/dev/launcher/serveWebApp';
import { seedStack, startStack } from '@/dev/launcher/stack';
import { SUITES, runSuite, type Suite, type Tally } from './runner/suites';

const started: { stop(): Promise<void> }[] = [];

const offset = once(claimSpareOffset);
const emulators = once(async () => {
  started.push(await startStack(await offset()));
});
const sample = once(() => emulators().then(seedStack));
const webApp = once(async () => {
  const folder = await exportWebApp(await offset());
  started.push(await serveWebApp(folder, await offset()));
});

const NEEDS: Record<Suite, (() => Promise<void>)[]> = {
  unit: [],
  native: [],
  rules: [emulators],
  functions: [sample],
  e2e: [sample, webApp],
};

/** Lanes run side by side. Suites that share the emulators' data take turns in one lane. */
const LANES: Suite[][] = [
  ['unit', 'native'],
  ['rules', 'functions', 'e2e'],
];

/** Starts at once what the suite needs, and returns the step that runs it. */
function prepare(suite: Suite, live: boolean): () => Promise<Tally & { suite: Suite }> {
  const needs = Promise.allSettled(NEEDS[suite].map((start) => start()));
  return async () => {
    const unmet = (await needs).find((need) => need.status === 'rejected');
    if (!unmet) return { suite, ...(await runSuite(suite, live)) };
    console.error(`\n── ${suite} could not start ──\n${unmet.reason.message}`);
    return { suite, passed: 0, failed: 1 };
  };
}

async function runLane(suites: Suite[], live: boolean) {
  const tallies = [];
  for (const step of suites.map((suite) => prepare(suite, live))) tallies.push(await step());
  return tallies;
}

async function runTests(named: Suite[]) {
  const chosen = named.length > 0 ? named : SUITES;
  console.log(`Testing: ${chosen.join(', ')}`);
  const lanes = LANES.map((lane) => lane.filter((suite) => chosen.includes(suite)));
  const live = chosen.length === 1;
  const tallies = (await Promise.all(lanes.map((lane) => runLane(lane, live)))).flat();
  await Promise.all(started.map((service) => service.stop()));

  const passed = sumBy(tallies, (tally) => tally.passed);
  const failed = sumBy(tallies, (tally) => tally.failed);
  console.table(Object.fromEntries(tallies.map(({ suite, ...tally }) => [suite, tally])));
  // The Firebase SDKs that loaded the sample would keep the process alive.
  process.stdout.write(`${passed} passed, ${failed} failed\n`, () => process.exit(failed ? 1 : 0));
}

// Exiting, unlike dying of the signal, also stops the runners.
process.on('SIGTERM', () => process.exit(1));

void program
  .name('npm test --')
  .description('Runs the tests against emulators of their own, with fresh sample data.')
  .addArgument(new Argument('[suites...]', 'all of them unless named').choices(SUITES))
  .action(runTests)
  .parseAsync();
