import { importCalls } from '@/domain/calls/importCalls';
import { operatorsOnly } from '../shared/access';
import { serve, type Endpoint } from '../shared/serve';
import type { Server } from '../shared/server';
import { runImport } from './runImport';

export function importEndpoint(server: Server): Endpoint {
  return serve(server, {
    calls: importCalls,
    access: operatorsOnly,
    // The memory is for a file at the stated limits, and is not shared with a second one.
    options: { memory: '4GiB', concurrency: 1, timeoutSeconds: 1800 },
    handlers: {
      importFile: ({ gzipBase64, ...request }, _operator, onProgress) =>
        runImport(server, { ...request, gzipped: Buffer.from(gzipBase64, 'base64'), onProgress }),
    },
  });
}
