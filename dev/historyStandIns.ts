import { strToU8 } from 'fflate';
import type { Backend } from '@/domain/repositories/Backend';
import type { PickedFile } from '@/domain/services/FileTransfer';
import type { CatalogueView } from '@/functions/src/catalogue/CatalogueView';
import { createHistoryHandlers } from '@/functions/src/history/historyHandlers';

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

/** Serves `matchTitles` in this process, with the function's handler and both schema checks. */
export function createMatchBackend(catalogue: CatalogueView): Backend {
  const { matchTitles } = createHistoryHandlers(async () => catalogue);
  return {
    call: async ({ request, reply }, input) =>
      reply.parse(await matchTitles(request.parse(input), undefined, () => undefined)),
  };
}
