import { setImmediate as nextTurn } from 'node:timers/promises';
import { httpsCallable, type Functions, type FunctionsError } from 'firebase/functions';
import {
  importCalls,
  type ImportKind,
  type ImportOptions,
  type ImportProgress,
  type ImportReport,
} from '@/domain/calls/importCalls';
import { withoutUndefined } from '@/domain/calls/withoutUndefined';
import { packFile } from './packFile';

interface SendOptions extends ImportOptions {
  onProgress?: (progress: ImportProgress) => void;
}

/** The Firebase SDK appends this to the function's error message. */
const HTTP_STATUS_SUFFIX = / \[\d+\]$/;
/** Error codes whose message is written for the operator. */
const REFUSAL_CODES = /failed-precondition|permission-denied|unauthenticated|invalid-argument/;

export async function sendImport(
  functions: Functions,
  kind: ImportKind,
  file: Buffer,
  { onProgress, ...options }: SendOptions = {},
): Promise<ImportReport> {
  const { endpoint, action, reply } = importCalls.importFile;
  const gzipBase64 = packFile(file).toString('base64');
  const input = withoutUndefined({ ...options, kind, gzipBase64 });
  const callable = httpsCallable<unknown, unknown, ImportProgress>(functions, endpoint);
  try {
    const { stream, data } = await callable.stream({ action, input });
    const follow = async (): Promise<never> => {
      for await (const progress of stream) onProgress?.(progress);
      // When a stream ends with no result, the SDK leaves `data` pending for ever.
      await nextTurn();
      throw new Error('the connection closed');
    };
    return reply.parse(await Promise.race([data, follow()]));
  } catch (error) {
    const { code, message: sdkMessage } = error as FunctionsError;
    const message = sdkMessage.replace(HTTP_STATUS_SUFFIX, '');
    if (REFUSAL_CODES.test(code)) throw new Error(message, { cause: error });
    throw new Error(`The import did not report its end (${message}). It is safe to run it again.`, {
      cause: error,
    });
  }
}
