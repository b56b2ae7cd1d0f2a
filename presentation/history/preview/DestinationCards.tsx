import type { ReactNode } from 'react';
import { removeDirectory } from '@/domain/history/destination';
import type { Destination, HistoryFile } from '@/domain/history/historyFile';
import { countOf } from '@/domain/policies/wording';
import { Segmented, type Segment } from '../../components/Segmented';
import { Column, Row } from '../../components/Stacks';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/metrics';
import { MenuGroup } from '../../components/MenuGroup';
import { Footnote } from '../Footnote';

const SEGMENTS: Segment<Destination>[] = [
  { value: 'watched', label: 'Watched' },
  { value: 'watchlist', label: 'Watchlist' },
  { value: 'list', label: 'A list' },
];

interface Props {
  files: HistoryFile[];
  onChange: (file: HistoryFile, destination: Destination) => void;
}

export function DestinationCards({ files, onChange }: Props): ReactNode {
  const ambiguousFiles = files.filter((file) => file.destination);
  if (ambiguousFiles.length === 0) return null;
  const hasRatings = ambiguousFiles.some(({ rows }) => rows.some((row) => row.fields.userRating));
  return (
    <Column gap="sm">
      <MenuGroup title="Read as">
        {ambiguousFiles.map((file, index) => (
          <Column key={index} gap="sm" style={{ paddingVertical: SPACE.lg }}>
            <Row gap="sm">
              <Column fill>
                <Text variant="button" numberOfLines={2}>
                  {removeDirectory(file.name)}
                </Text>
              </Column>
              <Text variant="caption" tone="muted">
                {countOf(file.rows.length, 'row')}
              </Text>
            </Row>
            <Segmented
              label={`Read ${file.name} as`}
              segments={SEGMENTS}
              value={file.destination}
              onChange={(destination) => onChange(file, destination)}
            />
          </Column>
        ))}
      </MenuGroup>
      <Footnote>
        Only a file’s name told us this, so change it if we’re wrong.
        {hasRatings && ' Titles that you rated are Watched either way.'}
      </Footnote>
    </Column>
  );
}
