import { z } from 'zod/v3';
import { calendarDaySchema, type CalendarDay } from '@/domain/entities/primitives';
import {
  MAX_CUSTOM_NAME_LENGTH,
  subscriptionSchema,
  type Subscription,
} from '@/domain/entities/subscription';
import { formatAmount, minorDigits, toMinorUnits } from '../money';
import { nextRenewal } from './renewal';

const HIGHEST_PRICE = 999.99;
const START_DATES = { min: '1990-01-01', max: '2099-12-31' };

/** A symbol or code: "$", "US$", "€", "Rs.". Not "¢", "p" or "k", which change the amount. */
const MARK = String.raw`([a-z]{0,3}(?!¢)\p{Sc}|[a-zł]{2,3}\.?)`;
const MARK_AT_EITHER_END = new RegExp(`^${MARK} *| *${MARK}$`, 'giu');

type PriceReading = { price: number; problem?: undefined } | { price?: undefined; problem: string };

/** Reads a price as people type it, into minor units. */
export function readPrice(typed: string, currency: string): PriceReading {
  const figure = typed.normalize('NFKC').trim().replace(MARK_AT_EITHER_END, '').replace(',', '.');
  if (!/^-?(\d+\.?\d*|\.\d+)$/.test(figure)) return { problem: 'Enter a price, such as 12.99.' };
  const amount = Number(figure);
  if (figure.startsWith('-') || amount > HIGHEST_PRICE)
    return { problem: `Enter a price from 0 to ${HIGHEST_PRICE}.` };
  // Too many decimals are refused, not rounded: "1,490" is far likelier to be a thousand and more.
  const digits = minorDigits(currency);
  if ((figure.split('.')[1] ?? '').length > digits) {
    const decimals = digits === 0 ? 'no decimals' : `at most ${digits} decimals`;
    return { problem: `${currency} prices have ${decimals}, and go up to ${HIGHEST_PRICE}.` };
  }
  return { price: toMinorUnits(amount, currency) };
}

export function isStartDate(day: string): boolean {
  return (
    calendarDaySchema.safeParse(day).success && day >= START_DATES.min && day <= START_DATES.max
  );
}

/** The editor's fields as typed. An empty serviceId means a service of the viewer's own naming. */
export const planFormSchema = subscriptionSchema
  .pick({ currency: true, cycle: true, status: true, remind: true })
  .extend({
    serviceId: z.string(),
    customName: z
      .string()
      .trim()
      .max(MAX_CUSTOM_NAME_LENGTH, `Use at most ${MAX_CUSTOM_NAME_LENGTH} characters.`),
    price: z.string(),
    startDate: z.string().refine(isStartDate, 'Choose a date from 1990 to 2099.'),
  })
  .superRefine((form, { addIssue }) => {
    if (!form.serviceId && !form.customName) {
      addIssue({
        code: 'custom',
        path: ['customName'],
        message: 'Choose a service, or type its name.',
      });
    }
    const { problem } = readPrice(form.price, form.currency);
    if (problem) addIssue({ code: 'custom', path: ['price'], message: problem });
  });
export type PlanForm = z.infer<typeof planFormSchema>;

export function formOf({
  serviceId = '',
  customName = '',
  price,
  currency,
  cycle,
  startDate,
  status,
  remind,
}: Subscription): PlanForm {
  return {
    serviceId,
    customName,
    price: formatAmount(price, currency),
    currency,
    cycle,
    startDate,
    status,
    remind,
  };
}

export function planOf(
  id: string,
  { serviceId, customName, ...form }: PlanForm,
  today: CalendarDay,
): Subscription {
  const { price, problem } = readPrice(form.price, form.currency);
  if (price === undefined) throw new Error(problem);
  return {
    ...form,
    ...(serviceId ? { serviceId } : { customName }),
    id,
    price,
    nextRenewal: nextRenewal(form, today),
  };
}
