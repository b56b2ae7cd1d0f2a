import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { SearchBeam } from '../drawings/SearchBeam';

interface Props {
  onClear: () => void;
  /** Ways to matches elsewhere. */
  children?: ReactNode;
}

export function NoMatches({ onClear, children }: Props): ReactNode {
  return (
    <Notice drawing={<SearchBeam />} headline="Nothing here matches">
      {children}
      <Button label="Show all" kind="secondary" small onPress={onClear} />
    </Notice>
  );
}
