import { gunzipSync } from 'node:zlib';
import { importCalls, type ImportKind } from '@/domain/calls/importCalls';
import { operatorsOnly } from '../shared/access';
import { serve, type Endpoint } from '../shared/serve';
import type { Server } from '../shared/server';
import { importAvailability } from './importAvailability';
import type { Importer } from './importer';
import { importServices } from './importServices';
import { importTitles } from './importTitles';

const IMPORTERS: Record<ImportKind, Importer> = {
  services: importServices,
  titles: importTitles,
  availability: importAvailability,
};

export function importEndpoint(server: Server): Endpoint {
  return serve(server, {
    calls: importCalls,
    access: operatorsOnly,
    options: { memory: '2GiB', timeoutSeconds: 1800 },
    handlers: {
      importFile: ({ kind, gzipBase64 }, _operator, sendProgress) => {
        const text = new TextDecoder().decode(gunzipSync(Buffer.from(gzipBase64, 'base64')));
        return IMPORTERS[kind](server, text, sendProgress);
      },
    },
  });
}
