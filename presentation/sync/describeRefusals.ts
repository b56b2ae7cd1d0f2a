import { FREE_ITEM_LIMIT, FREE_LIST_LIMIT, LIST_ITEM_CEILING } from '@/domain/entities/namedList';
import type { TitleCard } from '@/domain/entities/title';
import type { RefusedList, RetryBlocker } from '@/domain/policies/refusedChanges';
import { countOf } from '@/domain/policies/wording';
import type { RefusedEdits } from '@/domain/repositories/ViewerStore';

interface RefusalDescription {
  key: string;
  heading: string;
  /** What the viewer entered. Empty when the heading says it all. */
  contents: string;
  reason: string;
}

const MAX_NAMED_TITLES = 20;
const REASONS: Record<RetryBlocker, string> = {
  lists: `The free plan has ${FREE_LIST_LIMIT} lists, and your account had them all by the time this one synced. Delete a list to make room, or keep them all with Premium.`,
  items: `A free list holds ${FREE_ITEM_LIMIT} titles, and there was no room for these. Remove some titles, or keep them all with Premium.`,
  ceiling: `A list holds at most ${countOf(LIST_ITEM_CEILING, 'title')}. Remove some to make room.`,
  deletedList: 'The list was deleted before these changes synced.',
};
const ROOM_AVAILABLE = 'There is room for this now. Try again to save it.';
const NOT_ACCEPTED =
  'Houselights couldn’t save this. Try again, or discard it and enter it afresh.';

export function describeRefusals(
  refused: RefusedEdits,
  refusedLists: RefusedList[],
  cards: ReadonlyMap<string, TitleCard>,
): RefusalDescription[] {
  function formatTitles(records: readonly { imdbId: string }[]): string {
    const names = records
      .slice(0, MAX_NAMED_TITLES)
      .map(({ imdbId }) => cards.get(imdbId)?.name ?? `Title ${imdbId}`);
    const omittedCount = records.length - names.length;
    return names.concat(omittedCount > 0 ? countOf(omittedCount, 'more', 'more') : []).join(' · ');
  }

  const { entries, hiddenTitles, subscriptions, preferences } = refused;
  const planNames = subscriptions.map((plan) => plan.customName ?? plan.serviceId);
  const otherTables = [
    { records: entries, heading: 'Library', contents: formatTitles(entries) },
    { records: hiddenTitles, heading: 'Hidden titles', contents: formatTitles(hiddenTitles) },
    { records: subscriptions, heading: 'Subscriptions', contents: planNames.join(' · ') },
    { records: preferences, heading: 'Settings', contents: '' },
  ];

  return [
    ...refusedLists.map(({ id, list, items, blocker }) => ({
      key: id,
      heading: list?.name ?? 'A deleted list',
      contents: formatTitles(items),
      reason: blocker ? REASONS[blocker] : ROOM_AVAILABLE,
    })),
    ...otherTables
      .filter(({ records }) => records.length > 0)
      .map(({ heading, contents }) => ({ key: heading, heading, contents, reason: NOT_ACCEPTED })),
  ];
}
