import { maxBy, minBy, union } from 'es-toolkit/array';
import type { SavedTitle } from '@/domain/entities/savedTitle';
import type { Coverage } from '@/domain/entities/service';
import type { Subscription } from '@/domain/entities/subscription';
import { daysBetween } from '../calendar';
import { freshnessOf } from '../coverage';
import { streamsOn, type WatchContext } from '../whereToWatch';
import { isActive, nextRenewal, renewalPhrase } from './renewal';

/** With fewer titles to come than this, an empty service says more about the library than about it. */
export const ENOUGH_TO_JUDGE = 8;
/** Pausing saves nothing until the next charge, so a yearly plan is left alone until that nears. */
const PAUSE_HORIZON_DAYS = 31;

export interface ServiceUse {
  /** The names of the titles being watched on it. */
  watching: string[];
  onWatchlist: number;
  /** Of those on the watchlist, how many no other service of the viewer's has. */
  onlyHere: number;
}

export interface Worth {
  /** Only for services whose availability is fresh. */
  uses: ReadonlyMap<string, ServiceUse>;
  isThin: boolean;
  pause?: { plan: Subscription; reason: string };
  unlock?: { serviceId: string; titles: number };
}

interface Evidence {
  plans: readonly Subscription[];
  saved: readonly SavedTitle[];
  context: WatchContext;
  coverage: Coverage | undefined;
}

export const earnsItsKeep = (use: ServiceUse): boolean =>
  use.watching.length > 0 || use.onlyHere > 0;

function serviceUse(
  serviceId: string,
  mine: string[],
  toCome: SavedTitle[],
  today: string,
): ServiceUse {
  const isOn = ({ card }: SavedTitle, serviceIds: string[]): boolean =>
    card.offers.some((offer) => streamsOn(offer, serviceIds, today));
  const others = mine.filter((id) => id !== serviceId);
  const here = toCome.filter((title) => isOn(title, [serviceId]));
  const watchlist = here.filter(({ entry }) => entry.status === 'watchlist');
  return {
    watching: here.filter(({ entry }) => entry.status === 'watching').map(({ card }) => card.name),
    onWatchlist: watchlist.length,
    onlyHere: watchlist.filter((title) => !isOn(title, others)).length,
  };
}

function pauseSuggestion(
  active: Subscription[],
  uses: Worth['uses'],
  today: string,
): Worth['pause'] {
  const idle = active.flatMap((plan) => {
    const use = uses.get(plan.serviceId ?? '');
    const renewsOn = nextRenewal(plan, today);
    const days = daysBetween(today, renewsOn);
    return use && !earnsItsKeep(use) && plan.price > 0 && days <= PAUSE_HORIZON_DAYS
      ? { plan, use, renewsOn, days }
      : [];
  });
  const soonest = minBy(idle, ({ days }) => days);
  if (!soonest) return undefined;
  const why =
    soonest.use.onWatchlist === 0
      ? 'with nothing from your watchlist on it'
      : 'and your other services have all that it has from your watchlist';
  return {
    plan: soonest.plan,
    reason: `Renews ${renewalPhrase(soonest.renewsOn, today)}, ${why}.`,
  };
}

/** What each service does for the viewer, with at most one to pause and one to add. */
export function judgeWorth({ plans, saved, context, coverage }: Evidence): Worth {
  const toCome = saved.filter(({ entry }) => entry.status !== 'watched');
  const active = plans.filter(isActive);
  const mine = union(
    context.ownedServiceIds,
    active.flatMap((plan) => plan.serviceId ?? []),
  );
  const offersAreLocal = toCome.every(({ card }) => card.country === context.country);
  const uses = new Map(
    Object.keys(coverage?.[context.country] ?? {})
      .filter((id) => offersAreLocal && freshnessOf(coverage, context, id).state === 'fresh')
      .map((id) => [id, serviceUse(id, mine, toCome, context.today)]),
  );
  if (toCome.length < ENOUGH_TO_JUDGE) return { uses, isThin: true };

  const lacked = [...uses].filter(([id, use]) => !mine.includes(id) && use.onlyHere > 0);
  const best = maxBy(lacked, ([, use]) => use.onlyHere);
  return {
    uses,
    isThin: false,
    pause: pauseSuggestion(active, uses, context.today),
    unlock: best && { serviceId: best[0], titles: best[1].onlyHere },
  };
}
