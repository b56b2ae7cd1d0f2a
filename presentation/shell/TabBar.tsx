import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '../components/Badge';
import { GlassBar } from '../components/GlassBar';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { RADIUS, SPACE } from '../constants/metrics';
import { themedStyles } from '../theme/theme';
import { SECTIONS, type Section } from './sections';
import { useSectionBadges } from './useSectionBadges';

const useStyles = themedStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  pill: {
    width: 52,
    height: 30,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: 3, left: '50%', marginLeft: 6 },
  activePill: { backgroundColor: colours.accentSoft },
}));

interface Props {
  activeSection: Section | undefined;
  onOpen: (section: Section) => void;
}

/** A tab opens as it was left. Pressing the open one goes back to its first screen. */
export function TabBar({ activeSection, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const badges = useSectionBadges();
  return (
    <GlassBar
      role="navigation"
      aria-label="Sections"
      style={[styles.bar, { paddingBottom: bottom }]}
    >
      {SECTIONS.map((section) => {
        const active = section === activeSection;
        const tone = active ? 'accentText' : 'muted';
        return (
          <Tappable
            key={section.route}
            role="link"
            aria-current={active ? 'page' : undefined}
            accessibilityState={{ selected: active }}
            onPress={() =>
              active && router.canDismiss() ? router.dismissTo(section.href) : onOpen(section)
            }
            style={styles.tab}
          >
            <View style={[styles.pill, active && styles.activePill]}>
              <Icon glyph={active ? section.activeIcon : section.icon} size={22} tone={tone} />
            </View>
            <Text variant="tab" tone={tone}>
              {section.label}
            </Text>
            <View style={styles.badge}>
              <Badge count={badges[section.route] ?? 0} />
            </View>
          </Tappable>
        );
      })}
    </GlassBar>
  );
}
