import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { getFocusedRouteNameFromRoute } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabBarHeightContext, useLayout } from '../hooks/useLayout';
import { AdBanner } from '../premium/AdBanner';
import { TABS_PROPS } from './navigatorProps';
import { SECTIONS } from './sections';
import { TabBar } from './TabBar';

const styles = StyleSheet.create({ foot: { position: 'absolute', left: 0, right: 0, bottom: 0 } });

interface FootProps extends BottomTabBarProps {
  onHeight: (height: number) => void;
}

function Foot({ state, navigation, onHeight }: FootProps): ReactNode {
  const { hasRail } = useLayout();
  const tab = state.routes[state.index];
  const section = SECTIONS.find(({ route }) => route === tab?.name);
  const atFirstScreen = !tab || (getFocusedRouteNameFromRoute(tab) ?? 'index') === 'index';
  return (
    <View style={styles.foot} onLayout={({ nativeEvent: { layout } }) => onHeight(layout.height)}>
      {atFirstScreen && section?.adPlacement && <AdBanner placement={section.adPlacement} />}
      {!hasRail && (
        <TabBar activeSection={section} onOpen={({ route }) => navigation.navigate(route)} />
      )}
    </View>
  );
}

export function TabsLayout(): ReactNode {
  const [footHeight, setFootHeight] = useState(0);
  return (
    <TabBarHeightContext value={footHeight}>
      <Tabs
        {...TABS_PROPS}
        backBehavior="history"
        tabBar={(props) => <Foot {...props} onHeight={setFootHeight} />}
      />
    </TabBarHeightContext>
  );
}
