import close from 'ionicons/dist/svg/close.svg';
import clock from 'ionicons/dist/svg/time-outline.svg';
import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { MenuRow } from '../components/MenuRow';
import { Notice } from '../components/Notice';
import { SectionHeading } from '../components/SectionHeading';
import { Row } from '../components/Stacks';
import { SearchBeam } from '../drawings/SearchBeam';
import { useRecentSearches } from './useRecentSearches';

export function SearchPrompt({ onSearch }: { onSearch: (query: string) => void }): ReactNode {
  const { queries, forget, forgetAll } = useRecentSearches();
  return (
    <>
      <Notice
        // The drawing gives way, so that recent searches show above the keyboard.
        drawing={queries.length === 0 && <SearchBeam />}
        headline="Type to search"
        detail="Any film or series. Add a year to narrow it down."
      />
      {queries.length > 0 && (
        <SectionHeading title="Recent searches">
          <Button kind="link" label="Clear all" onPress={forgetAll} />
        </SectionHeading>
      )}
      {queries.map((query) => (
        <Row key={query}>
          <MenuRow icon={clock} label={query} onPress={() => onSearch(query)} style={{ flex: 1 }} />
          <IconButton
            icon={close}
            label={`Forget ${query}`}
            tone="faint"
            fill="none"
            onPress={() => forget(query)}
          />
        </Row>
      ))}
    </>
  );
}
