import { z } from 'zod/v3';
import { friendListSchema } from '@/domain/entities/friendList';
import { uidSchema } from '@/domain/entities/friendship';
import { imdbIdSchema } from '@/domain/entities/primitives';
import { usernameSchema } from '@/domain/entities/profile';
import { MAX_NOTE_LENGTH, recommendationStateSchema } from '@/domain/entities/recommendation';
import { reportReasonSchema } from '@/domain/entities/report';
import { defineCalls } from './call';
import { imdbIdsSchema } from './catalogueShapes';

export const MAX_FRIENDS = 500;
export const OVERLAP_PAGE_SIZE = 20;

const overlapSchema = z.object({ watchlist: z.number(), watching: z.number() });
export type Overlap = z.infer<typeof overlapSchema>;

const byUsername = z.object({ username: usernameSchema });
const byUid = z.object({ uid: uidSchema });
const done = z.null();

/** One paragraph, so that a note of line breaks cannot fill an Inbox. */
const noteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH)
  .transform((note) => note.replace(/\s+/g, ' '));

export const friendCalls = defineCalls('friends', {
  /** Matches a whole username, in any case. */
  find: { request: byUsername, reply: byUsername.nullable() },
  request: { request: byUsername, reply: done },
  accept: { request: byUid, reply: done },
  decline: { request: byUid, reply: done },
  withdraw: { request: byUid, reply: done },
  unfriend: { request: byUid, reply: done },
  block: { request: byUsername, reply: done },
  unblock: { request: byUid, reply: done },
  report: { request: byUsername.extend({ reason: reportReasonSchema }), reply: done },

  /** Reaches all of the friends or none. Sending again with the same sendId delivers nothing twice. */
  recommend: {
    request: z.object({
      sendId: z.string().uuid(),
      imdbId: imdbIdSchema,
      toIds: z.array(uidSchema).min(1).max(MAX_FRIENDS),
      note: noteSchema.optional(),
    }),
    reply: done,
  },
  answer: {
    request: z.object({
      id: z.string().regex(/^[A-Za-z0-9][\w-]{0,299}$/),
      state: recommendationStateSchema,
    }),
    reply: done,
  },

  /** How many of `imdbIds` each friend has, by uid. A uid that is not a friend's is omitted. */
  countOverlap: {
    request: z.object({
      friendIds: z.array(uidSchema).min(1).max(OVERLAP_PAGE_SIZE),
      imdbIds: imdbIdsSchema,
    }),
    reply: z.record(overlapSchema),
  },
  /** A friend's named lists, oldest first. */
  getLists: { request: byUid, reply: z.array(friendListSchema) },
});
