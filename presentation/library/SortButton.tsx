import arrows from 'ionicons/dist/svg/swap-vertical-outline.svg';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { WatchStatus } from '@/domain/entities/libraryEntry';
import type { EntrySort } from '@/domain/policies/library/entrySorter';
import { Icon } from '../components/Icon';
import { MenuRow } from '../components/MenuRow';
import { Segmented } from '../components/Segmented';
import { Sheet } from '../components/sheet/Sheet';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { Tick } from '../components/Tick';
import { HEIGHT, SPACE } from '../constants/metrics';
import { SORT_LOOKS, sortsOn } from './sortLooks';
import type { ChangeParams } from './useLibraryParams';

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: HEIGHT.control,
    minWidth: HEIGHT.control,
  },
});

interface Props {
  status: WatchStatus;
  sort: EntrySort;
  reversed: boolean;
  change: ChangeParams;
}

export function SortButton({ status, sort, reversed, change }: Props): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const look = SORT_LOOKS[sort];
  const words = reversed ? `${look.label} · ${look.reversed}` : look.label;

  function choose(next: EntrySort, backwards = false): void {
    setChoosing(false);
    change({ sort: next, order: backwards ? 'reversed' : undefined });
  }

  return (
    <>
      <Tappable
        aria-label={`Sort: ${words}`}
        onPress={() => setChoosing(true)}
        style={styles.button}
      >
        <Icon glyph={arrows} size={15} />
        <Text variant="captionBold">{words}</Text>
      </Tappable>
      {choosing && (
        <Sheet
          title="Sort by"
          onClose={() => setChoosing(false)}
          footer={
            <Segmented
              label="Order"
              value={reversed}
              segments={[
                { value: false, label: look.usual },
                { value: true, label: look.reversed },
              ]}
              onChange={(backwards) => choose(sort, backwards)}
            />
          }
        >
          {sortsOn(status).map((option) => (
            <MenuRow
              key={option}
              role="radio"
              aria-checked={option === sort}
              label={SORT_LOOKS[option].label}
              trailing={<Tick on={option === sort} />}
              onPress={() => choose(option)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
