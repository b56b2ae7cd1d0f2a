import { gzipSync } from 'node:zlib';
import { httpsCallable, type Functions } from 'firebase/functions';
import {
  importCalls,
  type ImportKind,
  type ImportProgress,
  type ImportReport,
} from '@/domain/calls/importCalls';

const isGzip = (bytes: Buffer): boolean => bytes[0] === 0x1f && bytes[1] === 0x8b;

export async function sendImport(
  functions: Functions,
  kind: ImportKind,
  file: Buffer,
  { onProgress }: { onProgress?: (progress: ImportProgress) => void } = {},
): Promise<ImportReport> {
  const { endpoint, action, reply } = importCalls.importFile;
  const gzipBase64 = (isGzip(file) ? file : gzipSync(file)).toString('base64');
  const callable = httpsCallable<unknown, unknown, ImportProgress>(functions, endpoint);
  const { stream, data } = await callable.stream({ action, input: { kind, gzipBase64 } });
  const follow = async (): Promise<void> => {
    for await (const progress of stream) onProgress?.(progress);
  };
  const [report] = await Promise.all([data, follow()]);
  return reply.parse(report);
}
