import { z } from 'zod/v3';
import { genreSchema } from './genre';
import { countrySchema, instantSchema, serviceIdSchema } from './primitives';

export const usernameSchema = z
  .string()
  .trim()
  .regex(/^\w*$/, 'Use only letters, digits and underscores.')
  .min(3, 'Use at least 3 characters.')
  .max(20, 'Use at most 20 characters.');

export const FAVOURITE_GENRES = { min: 3, max: 10 };

/** The part of a profile that its owner writes. */
export const preferencesSchema = z.object({
  favouriteGenres: z
    .array(genreSchema)
    .min(FAVOURITE_GENRES.min)
    .max(FAVOURITE_GENRES.max)
    .refine((genres) => new Set(genres).size === genres.length, 'Name each genre once.'),
  ownedServiceIds: z.array(serviceIdSchema).max(100),
  country: countrySchema,
  /** False while the country follows the device. */
  countryChosen: z.boolean(),
  timeZone: z.string().min(1).max(64),
  notifyRenewals: z.boolean(),
  notifyRecommendations: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** The part of a profile that only the server writes. */
export const accountSchema = z.object({
  authId: z.string(),
  username: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().optional(),
  isPremium: z.boolean(),
  premiumUntil: instantSchema.optional(),
  createdAt: instantSchema,
  deletionRequestedAt: instantSchema.optional(),
});
export type Account = z.infer<typeof accountSchema>;

export type UserProfile = Account & Preferences & { updatedAt: number };
