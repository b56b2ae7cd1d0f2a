import { Tabs } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabBarHeightContext, useLayout } from '../hooks/useLayout';
import { TabBar } from './TabBar';

const styles = StyleSheet.create({ foot: { position: 'absolute', left: 0, right: 0, bottom: 0 } });

export function TabsLayout(): ReactNode {
  const { hasRail } = useLayout();
  const [footHeight, setFootHeight] = useState(0);
  return (
    <TabBarHeightContext value={footHeight}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={({ navigation }) => (
          <View
            style={styles.foot}
            onLayout={({ nativeEvent }) => setFootHeight(nativeEvent.layout.height)}
          >
            {!hasRail && <TabBar onOpen={(section) => navigation.navigate(section.route)} />}
          </View>
        )}
      />
    </TabBarHeightContext>
  );
}
