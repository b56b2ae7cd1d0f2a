import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

const LOG_LINES_SHOWN = 20;

interface ServiceOptions {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  /** What the service prints once it takes requests. */
  readyText: string;
  logFile: string;
}

export interface Service {
  /** Resolves if the service ends unasked, with the end of its log as the message. */
  crashed: Promise<Error>;
  stop(): Promise<void>;
}

export async function errorFromLog(summary: string, logFile: string): Promise<Error> {
  const lines = (await readFile(logFile, 'utf8')).trimEnd().split('\n');
  const heading = `${summary} The end of ${path.relative('.', logFile)}:`;
  return new Error([heading, ...lines.slice(-LOG_LINES_SHOWN)].join('\n'));
}

/** Starts a long-running program, waits until it is ready, and ties its life to this process. */
export async function startService({ name, cwd, env, ...job }: ServiceOptions): Promise<Service> {
  await mkdir(path.dirname(job.logFile), { recursive: true });
  const supervisor = fork(path.join(__dirname, 'supervisor.mjs'), [JSON.stringify(job)], {
    cwd,
    env: { ...process.env, ...env },
    execArgv: [],
    stdio: 'ignore',
    // Out of Ctrl-C's reach: a second signal makes the Firebase CLI quit without saving.
    detached: true,
  });
  const exited = once(supervisor, 'exit');
  let stopping = false;
  const crashed = new Promise<Error>((resolve) => {
    supervisor.once('exit', () => {
      if (!stopping) resolve(errorFromLog(`${name} stopped.`, job.logFile));
    });
  });

  const outcome = await Promise.race([once(supervisor, 'message'), crashed]);
  if (outcome instanceof Error) throw outcome;

  return {
    crashed,
    async stop() {
      stopping = true;
      if (supervisor.connected) supervisor.disconnect();
      await exited;
    },
  };
}
