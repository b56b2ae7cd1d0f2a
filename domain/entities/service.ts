import { z } from 'zod/v3';
import { instantSchema } from './primitives';

const serviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  homeUrl: z.string(),
  logoUrl: z.string().optional(),
  colour: z.string().optional(),
});
export type StreamingService = z.infer<typeof serviceSchema>;

/** What the operator has imported, by country and then by service id. */
const coverageSchema = z.record(
  z.record(z.object({ checkedAt: instantSchema, offers: z.number() })),
);
export type Coverage = z.infer<typeof coverageSchema>;

export const directorySchema = z.object({
  /** Changes whenever an import changes a title or an offer. */
  version: z.string(),
  services: z.array(serviceSchema),
  coverage: coverageSchema,
});
export type ServiceDirectory = z.infer<typeof directorySchema>;
