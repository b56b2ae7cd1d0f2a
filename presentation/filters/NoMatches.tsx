import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { TitleFilter } from '@/domain/entities/titleFilter';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { SearchBeam } from '../drawings/SearchBeam';
import { useWatchContext } from '../watch/WatchContextProvider';

interface Props {
  filter: TitleFilter;
  detail?: string;
  onClear: () => void;
}

/** For a filter that left nothing. */
export function NoMatches({
  filter,
  detail = 'Remove one, or start afresh.',
  onClear,
}: Props): ReactNode {
  const { ownedServiceIds } = useWatchContext().context;
  if (filter.myServices && ownedServiceIds.length === 0) {
    return (
      <Notice
        drawing={<SearchBeam />}
        headline="No services yet"
        detail="Say which ones you have, and see only what they include."
      >
        <Button label="Choose my services" onPress={() => router.push('/services')} />
      </Notice>
    );
  }
  return (
    <Notice drawing={<SearchBeam />} headline="Nothing fits these filters" detail={detail}>
      <Button label="Clear filters" onPress={onClear} />
    </Notice>
  );
}
