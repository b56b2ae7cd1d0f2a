import cloud from 'ionicons/dist/svg/cloud-offline-outline.svg';
import type { ReactNode } from 'react';
import { Icon } from '../components/Icon';
import { Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { RADIUS, SPACE } from '../constants/metrics';
import { useOnline } from '../hooks/useOnline';
import { themedStyles } from '../theme/theme';

const useStyles = themedStyles((colours) => ({
  strip: {
    marginVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colours.raised,
  },
  words: { flex: 1 },
}));

/** Stands over content that was loaded earlier, for as long as nothing newer can be fetched. */
export function OfflineStrip({ failed, words }: { failed: boolean; words: string }): ReactNode {
  const styles = useStyles();
  if (useOnline() && !failed) return null;
  return (
    <Row role="status" gap="sm" style={styles.strip}>
      <Icon glyph={cloud} size={16} tone="muted" />
      <Text variant="caption" tone="muted" style={styles.words}>
        {words}
      </Text>
    </Row>
  );
}
