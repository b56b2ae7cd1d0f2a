import { Refusal } from '@/domain/calls/Refusal';
import type { Instant } from '@/domain/entities/primitives';
import { DAY_MS } from '../calendar';
import { countOf } from '../wording';

const MINUTE_MS = 60_000;
const PERIOD_MS = { 'an hour': 60 * MINUTE_MS, 'a day': DAY_MS };

export const ALLOWANCES = {
  searches: { limit: 200, per: 'an hour', verb: 'make', things: 'username searches' },
  requests: { limit: 50, per: 'a day', verb: 'send', things: 'friend requests' },
  recommendations: { limit: 20, per: 'a day', verb: 'send', things: 'recommendations' },
  blocks: { limit: 200, per: 'a day', verb: 'block', things: 'people' },
  reports: { limit: 20, per: 'a day', verb: 'send', things: 'reports' },
} as const;
export type Allowance = keyof typeof ALLOWANCES;

function formatWait(ms: number): string {
  const minutes = Math.ceil(ms / MINUTE_MS);
  return minutes < 60 ? countOf(minutes, 'minute') : countOf(Math.ceil(minutes / 60), 'hour');
}

/** The uses that still count after `count` more, over a period that ends now. Refuses past the limit. */
export function afterSpending(
  allowance: Allowance,
  uses: readonly Instant[],
  count: number,
  now: Instant,
): Instant[] {
  const { limit, per, verb, things } = ALLOWANCES[allowance];
  const counted = uses.filter((at) => at > now - PERIOD_MS[per]);
  const left = limit - counted.length;
  if (count <= left) return [...counted, ...Array<Instant>(count).fill(now)];

  const advice =
    left > 0
      ? `You have ${left} left.`
      : `Try again in ${formatWait(Math.min(...counted) + PERIOD_MS[per] - now)}.`;
  throw new Refusal(
    `too-many-${allowance}`,
    `You can ${verb} ${limit} ${things} ${per}. ${advice}`,
  );
}
