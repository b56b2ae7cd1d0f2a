import { z } from 'zod/v3';

export const imdbIdSchema = z.string().regex(/^tt\d{7,10}$/, 'is not an IMDb id such as tt0903747');
export const countrySchema = z.string().regex(/^[A-Z]{2}$/, 'is not a two-letter country code');
export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'is not a three-letter currency code');
export const serviceIdSchema = z
  .string()
  .regex(/^[a-z0-9][a-z0-9_-]{0,39}$/, 'is not a service id such as prime-video');

/** A date with no time or zone, as YYYY-MM-DD, so that it sorts as text. */
export const calendarDaySchema = z.string().date();
export type CalendarDay = string;

/** Milliseconds since 1970. */
export const instantSchema = z.number().int();
export type Instant = number;
