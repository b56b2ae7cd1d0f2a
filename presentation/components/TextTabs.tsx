import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HEIGHT, SPACE } from '../constants/metrics';
import { themedStyles } from '../theme/theme';
import { Badge } from './Badge';
import { SideScroller } from './SideScroller';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface TextTab<Value> {
  value: Value;
  label: string;
  badge?: number;
}

interface Props<Value> {
  label: string;
  tabs: readonly TextTab<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const useStyles = themedStyles((colours) => ({
  list: { flexDirection: 'row', gap: 20 },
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
  return (
    <SideScroller>
      <View role="tablist" aria-label={label} style={styles.list}>
        {tabs.map((tab) => (
          <Tappable
            key={tab.value}
            role="tab"
            aria-selected={tab.value === value}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, tab.value === value && styles.chosen]}
          >
            <Text variant="heading" tone={tab.value === value ? 'text' : 'faint'}>
              {tab.label}
            </Text>
            <Badge count={tab.badge ?? 0} />
          </Tappable>
        ))}
      </View>
    </SideScroller>
  );
}
