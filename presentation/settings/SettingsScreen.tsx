import { router } from 'expo-router';
import ban from 'ionicons/dist/svg/ban-outline.svg';
import terms from 'ionicons/dist/svg/document-text-outline.svg';
import download from 'ionicons/dist/svg/download-outline.svg';
import lock from 'ionicons/dist/svg/lock-closed-outline.svg';
import plane from 'ionicons/dist/svg/paper-plane-outline.svg';
import refresh from 'ionicons/dist/svg/refresh-outline.svg';
import share from 'ionicons/dist/svg/share-outline.svg';
import bin from 'ionicons/dist/svg/trash-outline.svg';
import type { ReactNode } from 'react';
import { explainFailure } from '@/domain/calls/Refusal';
import { restorePremium } from '@/domain/policies/purchasing';
import { BackHeader } from '../components/BackHeader';
import { MenuRow } from '../components/MenuRow';
import { Screen, ScrollBody } from '../components/Screen';
import { Text } from '../components/Text';
import { showToast } from '../components/toast/toast';
import { ToggleRow } from '../components/ToggleRow';
import { WIDTH } from '../constants/metrics';
import { usePorts } from '../di/AppPorts';
import { useOwnPreferences } from '../hooks/useOwnPreferences';
import { useCheckout } from '../premium/useCheckout';
import { ReminderSetting } from '../reminders/ReminderSetting';
import { ProfileHeader } from './ProfileHeader';
import { MenuGroup } from '../components/MenuGroup';
import { SignOutRow } from './SignOutRow';
import { WatchingSettings } from './WatchingSettings';

export function SettingsScreen(): ReactNode {
  const { device } = usePorts();
  const [{ notifyRecommendations }, change] = useOwnPreferences();
  const checkout = useCheckout();
  const restore = (): void =>
    checkout.mutate(restorePremium, {
      onSuccess: () => showToast('Your Premium is restored.'),
      onError: (error) => showToast(explainFailure(error)),
    });

  return (
    <Screen title="Settings">
      <BackHeader title="Settings" maxWidth={WIDTH.dialog} />
      <ScrollBody maxWidth={WIDTH.dialog}>
        <ProfileHeader />
        <WatchingSettings />
        <MenuGroup title="Notifications">
          <ReminderSetting />
          <ToggleRow
            icon={plane}
            label="Recommendations"
            detail="A banner and a badge when a friend sends one"
            on={notifyRecommendations}
            onChange={(on) => change({ notifyRecommendations: on })}
          />
        </MenuGroup>
        <MenuGroup title="Your data">
          <MenuRow
            icon={download}
            label="Import your history"
            value=""
            onPress={() => router.push('/import')}
          />
          <MenuRow
            icon={share}
            label="Export your data"
            value=""
            onPress={() => router.push('/export')}
          />
          <MenuRow
            icon={ban}
            label="Blocked people"
            value=""
            onPress={() => router.push('/blocked')}
          />
          <MenuRow
            icon={lock}
            label="Privacy Policy"
            value=""
            onPress={() => router.push('/legal/privacy')}
          />
          <MenuRow
            icon={terms}
            label="Terms"
            value=""
            onPress={() => router.push('/legal/terms')}
          />
        </MenuGroup>
        <MenuGroup title="Account">
          <MenuRow
            icon={refresh}
            label={checkout.isPending ? 'Restoring…' : 'Restore purchases'}
            disabled={checkout.isPending}
            onPress={restore}
          />
          <SignOutRow />
          <MenuRow
            icon={bin}
            label="Delete my account"
            tone="danger"
            onPress={() => router.push('/settings/delete')}
          />
        </MenuGroup>
        <Text variant="caption" tone="faint" centred>
          Houselights {device.appVersion}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
