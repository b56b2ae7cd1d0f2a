import { uniq } from 'es-toolkit/array';
import clock from 'ionicons/dist/svg/time-outline.svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../components/Icon';
import { Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { useFreshness } from './useFreshness';
import { useWatchContext } from './WatchContextProvider';

const styles = StyleSheet.create({ note: { paddingVertical: SPACE.xs }, words: { flex: 1 } });

/** A country counts as checked when any one service was, so a service left behind is named. */
export function OldInfoNote({ serviceIds }: { serviceIds: string[] }): ReactNode {
  const { serviceOf } = useWatchContext();
  const freshness = useFreshness();
  const allOld = freshness().state === 'old';
  const behind = uniq(serviceIds).filter((id) => freshness(id).state === 'old');
  if (!allOld && behind.length === 0) return null;
  const subject = allOld
    ? 'This info'
    : `The info for ${behind.map((id) => serviceOf(id).name).join(' and ')}`;
  return (
    <Row gap="sm" style={styles.note}>
      <Icon glyph={clock} size={16} tone="accentMark" />
      <Text variant="caption" tone="muted" style={styles.words}>
        {`${subject} is over a month old, so it may have changed.`}
      </Text>
    </Row>
  );
}
