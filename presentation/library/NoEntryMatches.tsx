import type { ReactNode } from 'react';
import { countOf } from '@/domain/policies/wording';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { SearchBeam } from '../drawings/SearchBeam';
import { NoMatches } from '../filters/NoMatches';
import { STATUS_LOOKS } from './statusLooks';
import type { EntryListModel } from './useEntryList';
import { STATUS_TABS } from './useLibraryParams';

/** Links to the other tabs that have matches, if there are any. */
export function NoEntryMatches({ model }: { model: EntryListModel }): ReactNode {
  const matchCounts = model.countMatchesByStatus();
  const otherTabs = STATUS_TABS.filter((tab) => matchCounts[tab] > 0);
  if (otherTabs.length === 0) {
    return (
      <NoMatches
        filter={model.filter}
        detail="No title in your library matches."
        onClear={model.clearFilters}
      />
    );
  }
  return (
    <Notice drawing={<SearchBeam />} headline={`No match in ${STATUS_LOOKS[model.status].label}`}>
      {otherTabs.map((tab) => (
        <Button
          key={tab}
          small
          label={`${countOf(matchCounts[tab], 'match', 'matches')} in ${STATUS_LOOKS[tab].label}`}
          onPress={() => model.changeParams({ tab })}
        />
      ))}
      <Button label="Clear filters" kind="secondary" small onPress={model.clearFilters} />
    </Notice>
  );
}
