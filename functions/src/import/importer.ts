import type { ImportProgress, ImportReport } from '@/domain/calls/importCalls';
import type { Server } from '../shared/server';

export type Importer = (
  server: Server,
  text: string,
  onProgress: (progress: ImportProgress) => void,
) => Promise<ImportReport>;
