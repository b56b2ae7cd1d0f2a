import bell from 'ionicons/dist/svg/notifications-outline.svg';
import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { Column } from '../components/Stacks';
import { Text } from '../components/Text';
import { ToggleRow } from '../components/ToggleRow';
import { SPACE } from '../constants/metrics';
import { useOwnPreferences } from '../hooks/useOwnPreferences';
import { useNotificationPermission } from './useNotificationPermission';

const HELP = {
  unasked: { words: 'Reminders show in Subscriptions.', action: 'Also notify me on this device' },
  unavailable: { words: 'Reminders show in Subscriptions, three days ahead.', action: undefined },
  denied: {
    words:
      'Notifications are off for Houselights, so reminders show in the app only. To enable them, open your device’s Settings, choose Houselights and allow Notifications.',
    action: 'Check again',
  },
};

export function ReminderSetting(): ReactNode {
  const [{ notifyRenewals }, change] = useOwnPreferences();
  const { permission, ask, askOnce } = useNotificationPermission();
  const help = notifyRenewals && permission !== 'granted' && HELP[permission];
  return (
    <Column>
      <ToggleRow
        icon={bell}
        label="Renewal reminders"
        on={notifyRenewals}
        onChange={(on) => {
          change({ notifyRenewals: on });
          if (on) askOnce();
        }}
      />
      {help && (
        <Column
          style={{
            alignItems: 'flex-start',
            paddingLeft: 34,
            paddingBottom: help.action ? 0 : SPACE.md,
          }}
        >
          <Text variant="caption" tone="muted">
            {help.words}
          </Text>
          {help.action ? <Button kind="link" label={help.action} onPress={ask} /> : null}
        </Column>
      )}
    </Column>
  );
}
