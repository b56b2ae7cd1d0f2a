import { z } from 'zod/v3';
import { instantSchema } from '@/domain/entities/primitives';
import { recommendationSchema, recommendationStateSchema } from '@/domain/entities/recommendation';
import { reportReasonSchema } from '@/domain/entities/report';
import { defineCalls } from './call';

/** `username` is the other person's. A sent one has no state: that is the recipient's data. */
const exportedRecommendationSchema = recommendationSchema
  .pick({ imdbId: true, titleName: true, note: true, createdAt: true })
  .extend({ username: z.string().optional() });

const socialDataSchema = z.object({
  contacts: z.array(z.object({ username: z.string(), state: z.string(), since: instantSchema })),
  sentRecommendations: z.array(exportedRecommendationSchema),
  receivedRecommendations: z.array(
    exportedRecommendationSchema.extend({ state: recommendationStateSchema }),
  ),
  filedReports: z.array(
    z.object({ username: z.string(), reason: reportReasonSchema, createdAt: instantSchema }),
  ),
});
export type SocialData = z.infer<typeof socialDataSchema>;

export const exportCalls = defineCalls('account', {
  /** The part of the viewer's data that the device does not mirror. */
  readSocialData: { request: z.object({}), reply: socialDataSchema },
});
