import { isEqual } from 'es-toolkit';
import { z } from 'zod/v3';
import { imdbIdSchema, serviceIdSchema } from '@/domain/entities/primitives';
import type { Problem } from './BadRows';

export type Cell<Value> = z.ZodType<Value, z.ZodTypeDef, string>;

/** A cell that `read` makes sense of, or else is bad for this `cause`. */
export function cellOf<Value>(
  read: (cell: string) => Value | undefined,
  cause: string,
): Cell<Value> {
  return z.string().transform((cell, context) => {
    const value = read(cell);
    if (value !== undefined) return value;
    context.addIssue({ code: 'custom', message: cause, fatal: true });
    return z.NEVER;
  });
}

/** Tabs, no-break spaces and the like, as in text copied from a web page. */
const NON_STANDARD_SPACE = /[^\S \n]/g;

export function textCell(longest: number): Cell<string> {
  return z
    .string()
    .max(longest, `is longer than ${longest.toLocaleString('en')} characters`)
    .transform((cell) => cell.normalize().replace(NON_STANDARD_SPACE, ' '));
}

function readLink(cell: string): string | undefined {
  if (!/^https:\/\/\S+$/i.test(cell) || !URL.canParse(cell)) return undefined;
  // "https://netflix.com@elsewhere.example" does not lead where it seems to.
  const { username, password } = new URL(cell);
  return username || password ? undefined : cell.replace(/^https/i, 'https');
}

export const linkCell = textCell(2_000).pipe(cellOf(readLink, 'is not an https link'));
export const imdbIdCell = z.string().toLowerCase().pipe(imdbIdSchema);
export const serviceIdCell = z.string().toLowerCase().pipe(serviceIdSchema);

export interface Placed<Value> {
  value: Value;
  line: number;
}

/** A row given twice is harmless. Two that disagree are not, since either could be right. */
export function judgeRepeat<Value>(first: Placed<Value>, again: Value): Problem | 'repeated' {
  if (isEqual(first.value, again)) return 'repeated';
  return {
    subject: 'the row',
    cause: 'repeats an earlier one with other details',
    otherLine: first.line,
  };
}
