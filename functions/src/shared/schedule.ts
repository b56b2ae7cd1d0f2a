import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

/** One run at a time, so that a job need not guard against itself. */
export function schedule(when: string, job: () => Promise<unknown>): ScheduleFunction {
  return onSchedule(
    { schedule: when, memory: '1GiB', timeoutSeconds: 540, maxInstances: 1, concurrency: 1 },
    async () => void (await job()),
  );
}
