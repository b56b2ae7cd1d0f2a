import { portOffset } from './emulatorEnv';
import { LOOPBACK, PROJECT_ID, emulatorPorts } from './emulators';

interface EmulatedFunction {
  name: string;
  region: string;
  schedule?: unknown;
}

function functionsOrigin(): string {
  return `http://${LOOPBACK}:${emulatorPorts(portOffset()).functions}`;
}

/** The emulator has read every export's endpoint from the bundle, so nobody keeps a list. */
async function findScheduledJobs(): Promise<EmulatedFunction[]> {
  const response = await fetch(`${functionsOrigin()}/backends`);
  const { backends } = (await response.json()) as {
    backends: { functionTriggers: EmulatedFunction[] }[];
  };
  return backends.flatMap((backend) => backend.functionTriggers).filter((job) => job.schedule);
}

/** The emulator fires no schedule, but serves each scheduled function as `<name>-0`. */
async function trigger({ name, region }: EmulatedFunction): Promise<void> {
  const response = await fetch(`${functionsOrigin()}/${PROJECT_ID}/${region}/${name}-0`, {
    method: 'POST',
  });
  const reply = await response.text();
  if (!response.ok) throw new Error(`The job ${name} failed (${response.status}). ${reply}`);
}

/** Runs the `onSchedule` function exported under this name, and waits for its end. */
export async function runScheduledJob(name: string): Promise<void> {
  const jobs = await findScheduledJobs();
  const job = jobs.find((candidate) => candidate.name === name);
  if (!job) {
    const known = jobs.map((candidate) => candidate.name).join(', ');
    throw new Error(`No scheduled job is called "${name}". The jobs are: ${known}.`);
  }
  await trigger(job);
}

/** Runs every `onSchedule` function. One that fails keeps none of the others from running. */
export async function runScheduledJobs(): Promise<void> {
  const failures: string[] = [];
  for (const { name } of await findScheduledJobs()) {
    await runScheduledJob(name).catch((error: Error) => failures.push(error.message));
  }
  if (failures.length > 0) throw new Error(failures.join('\n'));
}
