import { usePathname } from 'expo-router';
import flask from 'ionicons/dist/svg/flask-outline.svg';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Field } from '@/presentation/components/Field';
import { IconButton } from '@/presentation/components/IconButton';
import { Segmented } from '@/presentation/components/Segmented';
import { Sheet } from '@/presentation/components/sheet/Sheet';
import { Column } from '@/presentation/components/Stacks';
import { Text } from '@/presentation/components/Text';
import { SPACE } from '@/presentation/constants/metrics';
import { useWatchable } from '@/presentation/hooks/useWatchable';
import { billingMood } from './localBilling';
import { notifierRecord } from './localNotifier';

const MOODS = [
  { value: 'works', label: 'Works' },
  { value: 'slow', label: 'Slow' },
  { value: 'fails', label: 'Fails' },
] as const;
const ANSWERS = [
  { value: 'granted', label: 'Allow' },
  { value: 'denied', label: 'Deny' },
] as const;

/** Sets how the stand-ins behave. It opens from the corner of Settings. */
export function StandInPanel(): ReactNode {
  const { top } = useSafeAreaInsets();
  const [open, setOpen] = useState(false);
  const mood = useWatchable(billingMood);
  const { answer, calls } = useWatchable(notifierRecord);
  if (usePathname() !== '/settings') return null;

  return (
    <View
      role="complementary"
      aria-label="Development"
      style={{ position: 'absolute', top: top + SPACE.sm, right: SPACE.lg }}
    >
      <IconButton icon={flask} label="Stand-ins" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Stand-ins" onClose={() => setOpen(false)}>
          <Column gap="lg">
            <Field label="The test store">
              <Segmented
                label="The test store"
                segments={MOODS}
                value={mood}
                onChange={(next) => billingMood.setState(next)}
              />
            </Field>
            <Field label="When asked for notification permission">
              <Segmented
                label="Notification permission"
                segments={ANSWERS}
                value={answer}
                onChange={(next) => notifierRecord.setState({ answer: next })}
              />
            </Field>
            <Field label="Calls to the notifier">
              <Text variant="caption">{calls.join('\n') || 'None yet.'}</Text>
            </Field>
          </Column>
        </Sheet>
      )}
    </View>
  );
}
