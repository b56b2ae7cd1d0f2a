import { z } from 'zod/v3';
import { reportSchema } from '@/domain/entities/report';
import { defineCalls } from './call';

export const reportCalls = defineCalls('reports', {
  /** Newest first. */
  list: {
    request: z.object({ limit: z.number().int().min(1).max(5000) }),
    reply: z.object({ reports: z.array(reportSchema), total: z.number() }),
  },
});
