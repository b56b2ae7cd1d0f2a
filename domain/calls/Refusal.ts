/** A rule that the caller ran into. Its message is written for them to read. */
export class Refusal extends Error {
  readonly reason: string;

  constructor(reason: string, message: string) {
    super(message);
    this.name = 'Refusal';
    this.reason = reason;
  }
}

/** A refusal names its rule; any other failure reads as a lost connection. */
export function explainFailure(error: unknown): string {
  return error instanceof Refusal
    ? error.message
    : 'Houselights can’t be reached. Check your connection and try again.';
}
