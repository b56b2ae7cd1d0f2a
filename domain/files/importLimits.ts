import { Refusal } from '@/domain/calls/Refusal';

export const IMPORT_LIMITS = {
  /** A request holds 32 MB, and base64 adds a third. */
  gzippedBytes: 23_000_000,
  unzippedBytes: 200_000_000,
  services: 2_000,
  titles: 300_000,
  offers: 3_000_000,
  /** One title's offers as JSON. Firestore counts up to 1.7 times that against a document's 1 MiB. */
  offerBytesPerTitle: 600_000,
};

export function tooLarge(form: 'gzipped' | 'unzipped'): Refusal {
  const megabytes = IMPORT_LIMITS[`${form}Bytes`] / 1_000_000;
  return new Refusal(
    'too-large',
    `The file is over the limit of ${megabytes} MB ${form}. Split it; offers can be split by service or by country.`,
  );
}

export function requireRoomFor(count: number, things: 'services' | 'titles' | 'offers'): void {
  if (count <= IMPORT_LIMITS[things]) return;
  throw new Refusal(
    'too-large',
    `The catalogue holds at most ${IMPORT_LIMITS[things].toLocaleString('en')} ${things}, and this file goes past that.`,
  );
}
