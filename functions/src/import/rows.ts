import { z } from 'zod/v3';
import { Refusal } from '@/domain/calls/Refusal';
import { OFFER_KINDS } from '@/domain/entities/offer';
import {
  calendarDaySchema,
  countrySchema,
  currencySchema,
  imdbIdSchema,
  serviceIdSchema,
} from '@/domain/entities/primitives';
import { titleTypeSchema } from '@/domain/entities/title';
import { readTable } from '@/domain/files/readTable';

const link = z.string().url().startsWith('https://');
const list = z.string().transform((cell) => cell.split('|').map((item) => item.trim()));
const amount = z.coerce.number().min(0);

export const serviceRowSchema = z.object({
  id: serviceIdSchema,
  name: z.string(),
  homeUrl: link,
  logoUrl: link.optional(),
  colour: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i)
    .optional(),
});

export const titleRowSchema = z.object({
  imdbId: imdbIdSchema,
  type: titleTypeSchema,
  name: z.string(),
  year: z.string().default(''),
  genres: list.optional(),
  runtimeMin: amount.optional(),
  rating: amount.max(10).optional(),
  votes: amount.optional(),
  totalSeasons: amount.optional(),
  plot: z.string().default(''),
  posterUrl: link.optional(),
  originalName: z.string().optional(),
  directors: list.optional(),
  cast: list.optional(),
  episodeCounts: list.pipe(z.array(amount)).optional(),
});

export const offerRowSchema = z.object({
  imdbId: imdbIdSchema,
  serviceId: serviceIdSchema,
  country: countrySchema,
  kind: z.enum(OFFER_KINDS),
  url: link.optional(),
  price: amount.optional(),
  currency: currencySchema.optional(),
  leavesOn: calendarDaySchema.optional(),
});

export function readRows<Schema extends z.AnyZodObject>(
  text: string,
  schema: Schema,
): z.output<Schema>[] {
  const required = Object.keys(schema.shape).filter((name) => !schema.shape[name].isOptional());
  const rows: z.output<Schema>[] = [];
  readTable(text, required, (row, line) => {
    const result = schema.safeParse(row);
    if (!result.success) {
      const [issue] = result.error.issues;
      throw new Refusal('bad-file', `Line ${line}: ${issue?.path[0]} ${issue?.message}`);
    }
    rows.push(result.data);
  });
  return rows;
}
