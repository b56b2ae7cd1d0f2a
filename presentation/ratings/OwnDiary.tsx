import calendar from 'ionicons/dist/svg/calendar-clear-outline.svg';
import pencil from 'ionicons/dist/svg/create-outline.svg';
import { useState, type ReactNode } from 'react';
import type { TitleCard } from '@/domain/entities/title';
import { formatDayAndYear } from '@/domain/policies/calendar';
import { Button } from '../components/Button';
import { Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { useEntry } from '../library/useEntryActions';
import { createLazyComponent } from '../shell/createLazyComponent';

const DiarySheet = createLazyComponent('DiarySheet');

/** The day that a saved title was watched, and its private note. */
export function OwnDiary({ card }: { card: TitleCard }): ReactNode {
  const entry = useEntry(card.imdbId);
  const [editing, setEditing] = useState(false);
  if (!entry) return null;
  const { status, watchedOn, note } = entry;
  const edit = (): void => setEditing(true);
  return (
    <>
      {note ? (
        <Text variant="voice" style={{ paddingTop: SPACE.xs }}>
          {note}
        </Text>
      ) : null}
      <Row spread wrap style={{ columnGap: SPACE.sm }}>
        {status === 'watched' && (
          <Button
            kind="link"
            icon={calendar}
            label={watchedOn ? `Watched ${formatDayAndYear(watchedOn)}` : 'Add the date'}
            onPress={edit}
          />
        )}
        <Button
          kind="link"
          icon={pencil}
          label={note ? 'Edit note' : 'Add a note'}
          onPress={edit}
        />
      </Row>
      {editing && <DiarySheet card={card} entry={entry} onClose={() => setEditing(false)} />}
    </>
  );
}
