import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { HEIGHT, LARGE_FONT_SCALE, SPACE } from '../constants/metrics';
import { useLayout } from '../hooks/useLayout';
import { AccountButton } from './AccountButton';

const styles = StyleSheet.create({
  header: { minHeight: HEIGHT.topBar },
  besideRail: { marginTop: SPACE.lg },
  title: { flex: 1 },
});

/** The large title that opens a tab, with its actions on the right. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  const { hasRail, hasLargeText, screenWidth } = useLayout();
  return (
    <Row gap="sm" style={[styles.header, hasRail && styles.besideRail]}>
      <Text
        variant={screenWidth < 360 || hasLargeText ? 'title' : 'display'}
        level={1}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
      <AccountButton />
    </Row>
  );
}
