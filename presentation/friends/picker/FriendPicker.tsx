import { router } from 'expo-router';
import plane from 'ionicons/dist/svg/paper-plane.svg';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OVERLAP_PAGE_SIZE } from '@/domain/calls/friendCalls';
import { MAX_NOTE_LENGTH } from '@/domain/entities/recommendation';
import { matchFriends } from '@/domain/policies/friends/matchFriends';
import { dotted } from '@/domain/policies/wording';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { FieldError } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/sheet/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { SPACE } from '../../constants/metrics';
import { Cover } from '../../covers/Cover';
import { EmptySeat } from '../../drawings/EmptySeat';
import { FriendsOffline } from '../FriendsOffline';
import { getOverlapPage } from '../getOverlapPage';
import { PeopleSkeleton } from '../PersonLine';
import { useContacts } from '../useContacts';
import { FriendCheckbox } from './FriendCheckbox';
import { useFriendPicker, type FriendPickerProps } from './useFriendPicker';

const MOST_WITHOUT_SEARCH = 8;

const styles = StyleSheet.create({
  counter: { alignSelf: 'flex-end', paddingBottom: SPACE.md },
});

function NobodyToPick({ onClose }: { onClose: () => void }): ReactNode {
  const { loaded, offline } = useContacts();
  if (!loaded) return offline ? <FriendsOffline /> : <PeopleSkeleton />;
  return (
    <Notice
      drawing={<EmptySeat />}
      headline="Add a friend first"
      detail="Recommendations go only to your friends."
    >
      <Button
        label="Find friends"
        onPress={() => {
          onClose();
          router.dismissTo('/friends?tab=people');
        }}
      />
    </Notice>
  );
}

export function FriendPicker(props: FriendPickerProps): ReactNode {
  const { card, draft, onChange, onClose } = props;
  const { friends } = useContacts();
  const picker = useFriendPicker(props, friends);
  const [typed, setTyped] = useState('');
  const hasMany = friends.length > MOST_WITHOUT_SEARCH;
  const [rowCount, setRowCount] = useState(OVERLAP_PAGE_SIZE);
  const matches = matchFriends(friends, typed);
  // The sheet does not virtualise, so rows are paged. A selected friend is always rendered.
  const shown = matches.filter(({ uid }, index) => index < rowCount || draft.toIds.includes(uid));

  return (
    <Sheet
      title="Recommend"
      subtitle={dotted(card.name, card.year)}
      leading={<Cover title={card} width={44} />}
      tall={hasMany}
      pinned={
        hasMany && <SearchField label="Search friends" value={typed} onChangeText={setTyped} />
      }
      onClose={onClose}
      footer={
        friends.length > 0 && (
          <>
            <TextField
              label="Note (optional)"
              placeholder="Why should they watch it?"
              multiline
              maxLength={MAX_NOTE_LENGTH}
              value={draft.note}
              onChangeText={(note) => onChange({ ...draft, note })}
              trailing={
                <Text variant="small" tone="faint" style={styles.counter}>
                  {draft.note.length} / {MAX_NOTE_LENGTH}
                </Text>
              }
            />
            <FieldError message={picker.failure} />
            <Button
              label={
                picker.recipients ? `Send to ${picker.recipients}` : 'Choose who to send it to'
              }
              icon={plane}
              disabled={!picker.recipients}
              busy={picker.sending}
              onPress={picker.send}
            />
          </>
        )
      }
    >
      {friends.length === 0 && <NobodyToPick onClose={onClose} />}
      {friends.length > 0 && shown.length === 0 && (
        <Text tone="muted">No friend has that name.</Text>
      )}
      {shown.map((friend, index) => (
        <Fragment key={friend.uid}>
          {index > 0 && <Divider />}
          <FriendCheckbox
            friend={friend}
            pageIds={getOverlapPage(friends, friend)}
            imdbId={card.imdbId}
            checked={draft.toIds.includes(friend.uid)}
            onToggle={() => picker.toggle(friend)}
          />
        </Fragment>
      ))}
      {shown.length < matches.length && (
        <Button
          label="Show more"
          kind="link"
          onPress={() => setRowCount(rowCount + OVERLAP_PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
