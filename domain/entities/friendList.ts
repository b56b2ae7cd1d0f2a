import { z } from 'zod/v3';
import { namedListSchema } from './namedList';

/** A named list as a friend receives it: its current titles, in order. */
export const friendListSchema = namedListSchema.extend({ imdbIds: z.array(z.string()) });
export type FriendList = z.infer<typeof friendListSchema>;
