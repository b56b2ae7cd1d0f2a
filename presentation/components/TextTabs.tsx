import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HEIGHT, LARGE_FONT_SCALE, SPACE } from '../constants/metrics';
import { useLayout } from '../hooks/useLayout';
import { themedStyles } from '../theme/theme';
import { Badge } from './Badge';
import { SideScroller } from './SideScroller';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface TextTab<Value> {
  value: Value;
  label: string;
  badge?: number;
  /** Number of items in the tab, shown under its label. */
  count?: number;
}

interface Props<Value> {
  label: string;
  tabs: readonly TextTab<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** From this many tabs, the default gap overflows a phone, so they share its width instead. */
const MIN_SPREAD_TAB_COUNT = 4;
const MIN_FULL_SIZE_WIDTH = 375;

const useStyles = themedStyles((colours) => ({
  list: { flexDirection: 'row', gap: SPACE.lg },
  spreadList: { flexGrow: 1, justifyContent: 'space-between', gap: SPACE.sm },
  labels: { alignItems: 'center' },
  count: { paddingBottom: SPACE.xs },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs + 2,
    minHeight: HEIGHT.control,
    minWidth: HEIGHT.control,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  chosen: { borderBottomColor: colours.accentMark },
}));

export function TextTabs<Value extends string>({
  label,
  tabs,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const { isNarrow, screenWidth } = useLayout();
  const isSpread = isNarrow && tabs.length >= MIN_SPREAD_TAB_COUNT;
  const variant = isSpread && screenWidth < MIN_FULL_SIZE_WIDTH ? 'subheading' : 'heading';
  return (
    <SideScroller>
      <View role="tablist" aria-label={label} style={[styles.list, isSpread && styles.spreadList]}>
        {tabs.map((tab) => (
          <Tappable
            key={tab.value}
            role="tab"
            aria-selected={tab.value === value}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, tab.value === value && styles.chosen]}
          >
            <View style={styles.labels}>
              <Text
                variant={variant}
                maxFontSizeMultiplier={LARGE_FONT_SCALE}
                tone={tab.value === value ? 'text' : 'faint'}
              >
                {tab.label}
              </Text>
              {tab.count !== undefined && (
                <Text
                  variant="smallBold"
                  maxFontSizeMultiplier={LARGE_FONT_SCALE}
                  tone={tab.value === value ? 'accentText' : 'faint'}
                  style={styles.count}
                >
                  {tab.count.toLocaleString('en')}
                </Text>
              )}
            </View>
            <Badge count={tab.badge ?? 0} />
          </Tappable>
        ))}
      </View>
    </SideScroller>
  );
}
