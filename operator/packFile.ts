import { gzipSync } from 'node:zlib';
import { IMPORT_LIMITS, tooLarge } from '@/domain/files/importLimits';

const isGzip = (bytes: Buffer): boolean => bytes[0] === 0x1f && bytes[1] === 0x8b;

/** A file as it travels: gzipped, and small enough for one request. */
export function packFile(file: Buffer): Buffer {
  const gzipped = isGzip(file) ? file : gzipWithinLimit(file);
  if (gzipped.length > IMPORT_LIMITS.gzippedBytes) throw tooLarge('gzipped');
  return gzipped;
}

function gzipWithinLimit(file: Buffer): Buffer {
  try {
    return gzipSync(file, { maxOutputLength: IMPORT_LIMITS.gzippedBytes });
  } catch {
    throw tooLarge('gzipped');
  }
}
