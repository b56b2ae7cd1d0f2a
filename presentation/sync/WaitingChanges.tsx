import cloudOffline from 'ionicons/dist/svg/cloud-offline-outline.svg';
import cloudUpload from 'ionicons/dist/svg/cloud-upload-outline.svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countOf } from '@/domain/policies/wording';
import { Icon } from '../components/Icon';
import { Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { useViewer } from '../di/ViewerContext';
import { useOnline } from '../hooks/useOnline';
import { useSettled } from '../hooks/useSettled';
import { useSelected } from '../hooks/useWatchable';

/** An edit sent sooner than this shows no line, which would only jolt the screen. */
const USUAL_WAIT_MS = 3000;

const styles = StyleSheet.create({
  line: { paddingVertical: SPACE.sm },
  words: { flexShrink: 1 },
});

/** The quiet line that says how many changes have not reached the server. */
export function WaitingChanges(): ReactNode {
  const online = useOnline();
  const waiting = useSelected(useViewer().store.sync, (sync) => sync.waiting);
  const isOverdue = useSettled(waiting > 0, USUAL_WAIT_MS);
  if (waiting === 0 || (online && !isOverdue)) return null;
  return (
    <Row role="status" gap="sm" style={styles.line}>
      <Icon glyph={online ? cloudUpload : cloudOffline} size={16} tone="muted" />
      <Text variant="caption" tone="muted" style={styles.words}>
        {`${countOf(waiting, 'change')} waiting to sync`}
      </Text>
    </Row>
  );
}
