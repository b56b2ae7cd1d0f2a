import { z } from 'zod/v3';
import { instantSchema } from './primitives';

export const reportReasonSchema = z.enum(['harassment', 'offensive', 'spam', 'impersonation']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const REPORT_REASONS: Record<ReportReason, string> = {
  harassment: 'Harassment or threats',
  offensive: 'An offensive name, photo or note',
  spam: 'Spam',
  impersonation: 'Pretending to be someone else',
};

export const reportSchema = z.object({
  reporterId: z.string(),
  reporterUsername: z.string(),
  reportedId: z.string(),
  reportedUsername: z.string(),
  reason: reportReasonSchema,
  /** The latest notes that the reporter had from them, copied by the server. */
  notes: z.array(z.string()),
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;
