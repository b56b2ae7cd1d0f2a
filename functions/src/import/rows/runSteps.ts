import type { Steps } from './readRows';

/** Runs a row reader to completion, discarding its progress reports. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
