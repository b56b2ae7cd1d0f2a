import { z } from 'zod/v3';
import type { StreamingService } from '@/domain/entities/service';
import { judgeRepeat, linkCell, serviceIdCell, textCell, type Placed } from './cells';
import { readRows, type RowsRead, type Steps } from './readRows';

const schema = z.object({
  id: serviceIdCell,
  name: textCell(100),
  homeUrl: linkCell,
  logoUrl: linkCell.optional(),
  colour: z
    .string()
    .regex(/^#?[0-9a-f]{6}$/i, 'is not a colour such as #D3101B')
    .transform((cell) => `#${cell.slice(-6).toUpperCase()}`)
    .optional(),
});

export function* readServiceRows(
  text: string,
): Steps<{ read: RowsRead; services: StreamingService[] }> {
  const byId = new Map<string, Placed<StreamingService>>();
  const read = yield* readRows(text, {
    holds: 'services',
    schema,
    accept: (value, line) => {
      const first = byId.get(value.id);
      if (first) return judgeRepeat(first, value);
      byId.set(value.id, { value, line });
    },
  });
  return { read, services: [...byId.values()].map(({ value }) => value) };
}
