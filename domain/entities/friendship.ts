import { z } from 'zod/v3';
import { instantSchema, type Instant } from './primitives';
import { accountSchema } from './profile';
import { recentTitlesSchema } from './shelf';

export const uidSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/, 'is not a user id');

/** All that stands between two people. Only the server reads it, since it says who blocked whom. */
export interface Friendship {
  id: string;
  requesterId: string;
  addresseeId: string;
  memberIds: [string, string];
  state: 'pending' | 'accepted' | 'declined' | 'blocked';
  createdAt: Instant;
  /** Outlasts a block, so that blocking and unblocking does not cut the wait short. */
  declinedAt?: Instant;
  blockerId?: string;
}

/** The same for either order, so two people can never have two friendships. */
export function friendshipId(one: string, other: string): string {
  return [one, other].sort().join('_');
}

/** What friends, and only friends, know of an account. */
export const identitySchema = accountSchema.pick({
  username: true,
  displayName: true,
  avatarUrl: true,
});
export type Identity = z.infer<typeof identitySchema>;

const acquaintanceSchema = z.object({
  uid: z.string(),
  state: z.enum(['incoming', 'outgoing', 'blocked']),
  username: z.string(),
  since: instantSchema,
});
export type Acquaintance = z.infer<typeof acquaintanceSchema>;

const friendSchema = acquaintanceSchema
  .merge(identitySchema)
  .extend({ state: z.literal('friend'), recent: recentTitlesSchema });
export type Friend = z.infer<typeof friendSchema>;

/** One person's own view of a friendship. */
export const contactSchema = z.discriminatedUnion('state', [acquaintanceSchema, friendSchema]);
export type Contact = z.infer<typeof contactSchema>;
