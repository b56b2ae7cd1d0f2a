import { router } from 'expo-router';
import cog from 'ionicons/dist/svg/settings-outline.svg';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Avatar } from '../components/Avatar';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { MenuRow } from '../components/MenuRow';
import { Column, Row } from '../components/Stacks';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { HEIGHT, RADIUS, SPACE, WIDTH } from '../constants/metrics';
import { useViewer } from '../di/ViewerContext';
import { Logo } from '../drawings/Logo';
import { useWatchable } from '../hooks/useWatchable';
import { RailSummary } from '../subscriptions/RailSummary';
import { themedStyles } from '../theme/theme';
import { SECTIONS, useActiveSection } from './sections';
import { useSectionBadges } from './useSectionBadges';

const useStyles = themedStyles((colours) => ({
  rail: { width: WIDTH.rail, borderRightWidth: 1, borderRightColor: colours.line },
  content: { flexGrow: 1, padding: SPACE.lg, gap: SPACE.md },
  brand: { paddingLeft: SPACE.sm, paddingTop: SPACE.md, paddingBottom: 20 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: HEIGHT.control,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  activeLink: { backgroundColor: colours.accentSoft },
  label: { flex: 1 },
  account: { paddingHorizontal: SPACE.sm },
}));

export function SideRail(): ReactNode {
  const styles = useStyles();
  const { displayName, avatarUrl } = useWatchable(useViewer().account);
  const badges = useSectionBadges();
  const activeSection = useActiveSection();
  // From a screen that lies over the tabs, going to one closes that screen.
  const open = activeSection ? router.navigate : router.dismissTo;
  return (
    <View role="navigation" aria-label="Sections" style={styles.rail}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row gap="sm" style={styles.brand}>
          <Logo size={32} />
          <Text variant="title" allowFontScaling={false}>
            Houselights
          </Text>
        </Row>
        <Column fill gap="xs">
          {SECTIONS.map((section) => {
            const active = section === activeSection;
            const tone = active ? 'accentText' : 'muted';
            return (
              <Tappable
                key={section.route}
                role="link"
                aria-current={active ? 'page' : undefined}
                onPress={() => open(section.href)}
                style={[styles.link, active && styles.activeLink]}
              >
                <Icon glyph={active ? section.activeIcon : section.icon} size={22} tone={tone} />
                <Text variant="bodyBold" tone={tone} numberOfLines={1} style={styles.label}>
                  {section.label}
                </Text>
                <Badge count={badges[section.route] ?? 0} />
              </Tappable>
            );
          })}
        </Column>
        <RailSummary />
        <MenuRow
          aria-label={`Settings, ${displayName}`}
          label={displayName}
          leading={<Avatar name={displayName} photoUrl={avatarUrl} size={36} />}
          trailing={<Icon glyph={cog} tone="muted" />}
          onPress={() => router.navigate('/settings')}
          style={styles.account}
        />
      </ScrollView>
    </View>
  );
}
