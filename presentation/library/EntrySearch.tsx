import { useEffect, useState, type ReactNode } from 'react';
import { SearchField } from '../components/SearchField';
import type { ChangeParams } from './useLibraryParams';

/** Browsers limit how often a page may rewrite its address. */
const PAUSE_MS = 120;
const MAX_LENGTH = 100;

export function EntrySearch({ q = '', change }: { q?: string; change: ChangeParams }): ReactNode {
  const [unsent, setUnsent] = useState<string>();
  useEffect(() => {
    if (unsent === undefined) return undefined;
    const timer = setTimeout(() => {
      change({ q: unsent || undefined });
      setUnsent((latest) => (latest === unsent ? undefined : latest));
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [unsent, change]);

  return (
    <SearchField
      label="Search your library"
      value={unsent ?? q}
      onChangeText={setUnsent}
      maxLength={MAX_LENGTH}
    />
  );
}
