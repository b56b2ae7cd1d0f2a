import { z } from 'zod/v3';
import { identitySchema } from './friendship';
import { instantSchema } from './primitives';

export const MAX_NOTE_LENGTH = 200;

export const recommendationStateSchema = z.enum(['unread', 'added', 'dismissed']);
export type RecommendationState = z.infer<typeof recommendationStateSchema>;

export const recommendationSchema = z.object({
  id: z.string(),
  fromId: z.string(),
  toId: z.string(),
  from: identitySchema,
  imdbId: z.string(),
  titleName: z.string(),
  note: z.string().optional(),
  state: recommendationStateSchema,
  createdAt: instantSchema,
});
export type Recommendation = z.infer<typeof recommendationSchema>;
