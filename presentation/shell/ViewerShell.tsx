import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FriendsProvider } from '../friends/FriendsProvider';
import { useLayout } from '../hooks/useLayout';
import { SyncAlerts } from '../sync/SyncAlerts';
import { WatchContextProvider } from '../watch/WatchContextProvider';
import { BackgroundTasks } from './BackgroundTasks';
import { PlainStack } from './PlainStack';
import { SideRail } from './SideRail';

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});

export function ViewerShell(): ReactNode {
  const { hasRail } = useLayout();
  return (
    <WatchContextProvider>
      <FriendsProvider>
        <View style={styles.shell}>
          {hasRail && <SideRail />}
          <View role="main" style={styles.main}>
            <PlainStack />
          </View>
        </View>
        <BackgroundTasks />
        <SyncAlerts />
      </FriendsProvider>
    </WatchContextProvider>
  );
}
