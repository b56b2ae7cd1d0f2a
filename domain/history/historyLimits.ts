import { Refusal } from '@/domain/calls/Refusal';

const BYTES_PER_MEGABYTE = 1_000_000;

export const HISTORY_LIMITS = {
  bytes: 50 * BYTES_PER_MEGABYTE,
  unzippedBytes: 100 * BYTES_PER_MEGABYTE,
  /** Trakt exports one row for each episode played. */
  rows: 100_000,
  titles: 25_000,
};
type LimitName = keyof typeof HISTORY_LIMITS;

/** Parsing yields to the event loop after this many rows, so that the screen stays responsive. */
export const ROWS_PER_TASK = 500;

/** "50 MB", "100,000 rows" */
export function formatLimit(limitName: LimitName): string {
  const limit = HISTORY_LIMITS[limitName];
  if (limitName === 'bytes') return `${limit / BYTES_PER_MEGABYTE} MB`;
  if (limitName === 'unzippedBytes') return `${limit / BYTES_PER_MEGABYTE} MB unzipped`;
  return `${limit.toLocaleString('en')} ${limitName}`;
}

export function assertWithinLimit(limitName: LimitName, amount: number): void {
  if (amount <= HISTORY_LIMITS[limitName]) return;
  throw new Refusal(
    'too-large',
    `One import takes up to ${formatLimit(limitName)}, and this is more. Bring it in a part at a time.`,
  );
}
