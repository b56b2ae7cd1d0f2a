import { gunzipSync } from 'node:zlib';
import { Refusal } from '@/domain/calls/Refusal';
import { IMPORT_LIMITS, tooLarge } from '@/domain/files/importLimits';

function refusalFor({ code }: NodeJS.ErrnoException): Refusal {
  switch (code) {
    case 'ERR_BUFFER_TOO_LARGE':
      return tooLarge('unzipped');
    case 'ERR_ENCODING_INVALID_ENCODED_DATA':
      return new Refusal('bad-file', 'The file is not whole UTF-8 text. Save it as “CSV UTF-8”.');
    case 'Z_BUF_ERROR':
      return new Refusal('cut-off', 'The gzipped file is cut off. Fetch it again.');
    default:
      return new Refusal('bad-file', 'The gzipped file is damaged. Fetch it again.');
  }
}

export function unpackFile(gzipped: Buffer): string {
  try {
    const bytes = gunzipSync(gzipped, { maxOutputLength: IMPORT_LIMITS.unzippedBytes });
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw refusalFor(error as NodeJS.ErrnoException);
  }
}
