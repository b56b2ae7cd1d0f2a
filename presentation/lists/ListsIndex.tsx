import { router } from 'expo-router';
import addIcon from 'ionicons/dist/svg/add.svg';
import chevron from 'ionicons/dist/svg/chevron-forward.svg';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FREE_LIST_LIMIT, type NamedList } from '@/domain/entities/namedList';
import { countOf } from '@/domain/policies/wording';
import { Button } from '../components/Button';
import { Divider } from '../components/Divider';
import { Icon } from '../components/Icon';
import { Notice } from '../components/Notice';
import { RecyclingList } from '../components/RecyclingList';
import { ScrollBody, useScrollPadding } from '../components/Screen';
import { Column, Row } from '../components/Stacks';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { useViewer } from '../di/ViewerContext';
import { useWatchable } from '../hooks/useWatchable';
import { OnceSynced } from '../library/OnceSynced';
import { useIsPremium } from '../premium/useIsPremium';
import { CoverFan } from './CoverFan';
import { newestFirst } from './listContents';
import { ListFacts } from './ListFacts';
import { ListNameSheet } from './ListNameSheet';
import { useListActions } from './useListActions';
import { useListContents } from './useListContents';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, paddingVertical: SPACE.md },
});

function ListRow({ list }: { list: NamedList }): ReactNode {
  const contents = useListContents(list.id);
  return (
    <Tappable
      role="link"
      onPress={() => router.push(`/library/lists/${list.id}`)}
      style={styles.row}
    >
      <CoverFan cards={contents.cards} coverWidth={52} />
      <Column fill gap="xs">
        <Text variant="heading" numberOfLines={2}>
          {list.name}
        </Text>
        <ListFacts contents={contents} />
      </Column>
      <Icon glyph={chevron} size={18} tone="muted" />
    </Tappable>
  );
}

export function ListsIndex(): ReactNode {
  const lists = newestFirst(useWatchable(useViewer().store.lists));
  const isPremium = useIsPremium();
  const padding = useScrollPadding();
  const { create } = useListActions();
  const [naming, setNaming] = useState(false);
  const newList = { label: 'New list', icon: addIcon, onPress: () => setNaming(true) };

  return (
    <>
      {lists.length > 0 ? (
        <RecyclingList
          data={lists}
          keyExtractor={(list) => list.id}
          renderItem={({ item }) => <ListRow list={item} />}
          ItemSeparatorComponent={Divider}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={padding}
          ListHeaderComponent={
            <Row spread wrap>
              <Text variant="caption" tone="muted">
                {isPremium || lists.length > FREE_LIST_LIMIT
                  ? countOf(lists.length, 'list')
                  : `${lists.length} of ${FREE_LIST_LIMIT} free lists`}
              </Text>
              <Button kind="link" {...newList} />
            </Row>
          }
        />
      ) : (
        <ScrollBody>
          <OnceSynced>
            <Notice
              drawing={<CoverFan cards={[]} coverWidth={96} />}
              headline="No lists yet"
              detail="Gather titles for a mood, a person or a marathon, in the order you like."
            >
              <Button {...newList} />
            </Notice>
          </OnceSynced>
        </ScrollBody>
      )}
      {naming && <ListNameSheet onSave={create} onClose={() => setNaming(false)} />}
    </>
  );
}
