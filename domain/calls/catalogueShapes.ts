import { z } from 'zod/v3';
import {
  calendarDaySchema,
  countrySchema,
  imdbIdSchema,
  serviceIdSchema,
} from '@/domain/entities/primitives';

/** The one function that holds the catalogue in memory. Several features add actions to it. */
export const CATALOGUE_ENDPOINT = 'catalogue';

const MAX_IDS_A_CALL = 30_000;
export const imdbIdsSchema = z.array(imdbIdSchema).max(MAX_IDS_A_CALL);

/** Sent with a call, and not read from the profile, so that an unsynced change counts at once. */
export const watchContextSchema = z.object({
  country: countrySchema,
  ownedServiceIds: z.array(serviceIdSchema).max(100),
  today: calendarDaySchema,
});
