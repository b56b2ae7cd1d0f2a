import { router, useLocalSearchParams } from 'expo-router';
import bin from 'ionicons/dist/svg/trash-outline.svg';
import { useState, type ReactNode } from 'react';
import type { Subscription } from '@/domain/entities/subscription';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Gutters, Screen, ScrollBody } from '../../components/Screen';
import { LeaveGuard } from '../../components/sheet/LeaveGuard';
import { SPACE, WIDTH } from '../../constants/metrics';
import { useViewer } from '../../di/ViewerContext';
import { TornTicket } from '../../drawings/TornTicket';
import { useBottomInset } from '../../hooks/useLayout';
import { useRecord, useSelected } from '../../hooks/useWatchable';
import { PlanPreview } from './PlanPreview';
import { PriceFields } from './PriceFields';
import { ServiceFields } from './ServiceFields';
import { TimingFields } from './TimingFields';
import { usePlanEditor } from './usePlanEditor';

function Editor({
  existing,
  serviceId,
}: {
  existing?: Subscription;
  serviceId?: string;
}): ReactNode {
  const { control, save, remove, question, hasUnsavedChanges } = usePlanEditor(existing, serviceId);
  const title = existing ? 'Edit subscription' : 'New subscription';
  return (
    <Screen title={title}>
      <BackHeader closes title={title} fallback="/subscriptions" maxWidth={WIDTH.form}>
        {existing && (
          <IconButton icon={bin} label="Delete" tone="danger" onPress={() => remove(existing)} />
        )}
      </BackHeader>
      <ScrollBody maxWidth={WIDTH.form}>
        <ServiceFields control={control} />
        <PriceFields control={control} />
        <TimingFields control={control} />
        <PlanPreview control={control} />
      </ScrollBody>
      <Gutters
        maxWidth={WIDTH.form}
        style={{ paddingTop: SPACE.sm, paddingBottom: useBottomInset() + SPACE.lg }}
      >
        <Button label="Save" onPress={save} />
      </Gutters>
      {question}
      <LeaveGuard
        isEnabled={hasUnsavedChanges}
        title="Discard your changes?"
        message="This subscription has changes that are not saved."
        yesLabel="Discard"
        noLabel="Keep editing"
      />
    </Screen>
  );
}

export function PlanEditorScreen(): ReactNode {
  const { id, service } = useLocalSearchParams<{ id: string; service?: string }>();
  const { store } = useViewer();
  const stored = useRecord(store.subscriptions, id);
  const complete = useSelected(store.sync, (sync) => sync.complete);
  // Held on to, so that the editor outlasts the deletion of its plan.
  const [opened, setOpened] = useState(stored);
  if (stored && !opened) setOpened(stored);

  if (opened || id === 'new') return <Editor existing={stored ?? opened} serviceId={service} />;
  return (
    <Screen title="Subscription">
      <BackHeader closes title="Subscription" fallback="/subscriptions" />
      {complete && (
        <Notice
          drawing={<TornTicket />}
          headline="This subscription is gone"
          detail="It may have been deleted on another device."
        >
          <Button label="Go to Subscriptions" onPress={() => router.dismissTo('/subscriptions')} />
        </Notice>
      )}
    </Screen>
  );
}
