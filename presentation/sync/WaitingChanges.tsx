import alertCircle from 'ionicons/dist/svg/alert-circle-outline.svg';
import cloudOffline from 'ionicons/dist/svg/cloud-offline-outline.svg';
import cloudUpload from 'ionicons/dist/svg/cloud-upload-outline.svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countRefusedEdits } from '@/domain/policies/refusedChanges';
import { countOf } from '@/domain/policies/wording';
import { STORAGE_FULL } from '@/domain/repositories/ViewerStore';
import { Button } from '../components/Button';
import { Icon, type Glyph } from '../components/Icon';
import { Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { useViewer } from '../di/ViewerContext';
import { useOnline } from '../hooks/useOnline';
import { useSettled } from '../hooks/useSettled';
import { useSelected } from '../hooks/useWatchable';
import { reviewRefusals } from './refusalReview';

/** An edit sent sooner than this shows no line, which would only shift the layout. */
const DISPLAY_DELAY_MS = 3000;

const styles = StyleSheet.create({
  message: { flexShrink: 1, paddingVertical: SPACE.sm },
});

interface StatusLineProps {
  icon: Glyph;
  tone: 'muted' | 'danger';
  message: string;
  children?: ReactNode;
}

function StatusLine({ icon, tone, message, children }: StatusLineProps): ReactNode {
  return (
    <Row role="status" gap="sm">
      <Icon glyph={icon} size={16} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.message}>
        {message}
      </Text>
      {children}
    </Row>
  );
}

/** Status lines for edits that have not reached the server: pending, refused, or not stored. */
export function WaitingChanges(): ReactNode {
  const online = useOnline();
  const { sync, refused } = useViewer().store;
  const pendingCount = useSelected(sync, ({ waiting }) => waiting);
  const storageFull = useSelected(sync, (state) => state.storageFull);
  const refusedCount = useSelected(refused, countRefusedEdits);
  const isOverdue = useSettled(pendingCount > 0, DISPLAY_DELAY_MS);
  return (
    <>
      {pendingCount > 0 && (!online || isOverdue) && (
        <StatusLine
          icon={online ? cloudUpload : cloudOffline}
          tone="muted"
          message={`${countOf(pendingCount, 'change')} waiting to sync`}
        />
      )}
      {refusedCount > 0 && (
        <StatusLine
          icon={alertCircle}
          tone="danger"
          message={`${countOf(refusedCount, 'change')} not saved`}
        >
          <Button label="Review" kind="link" onPress={() => reviewRefusals(refused.getState())} />
        </StatusLine>
      )}
      {storageFull && <StatusLine icon={alertCircle} tone="danger" message={STORAGE_FULL} />}
    </>
  );
}
