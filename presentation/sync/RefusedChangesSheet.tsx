import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import {
  countRefusedEdits,
  groupRefusedLists,
  retryRefusedEdits,
  selectRetryableEdits,
} from '@/domain/policies/refusedChanges';
import { Button } from '../components/Button';
import { Divider } from '../components/Divider';
import { Sheet } from '../components/sheet/Sheet';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { useViewer } from '../di/ViewerContext';
import { useWatchable } from '../hooks/useWatchable';
import { openPaywall } from '../premium/openPaywall';
import { useIsPremium } from '../premium/useIsPremium';
import { describeRefusals } from './describeRefusals';
import { dismissRefusals } from './refusalReview';

/** Shows what the server refused. Closing it keeps the edits on the device. */
export function RefusedChangesSheet(): ReactNode {
  const { store, catalogue } = useViewer();
  const isPremium = useIsPremium();
  const refused = useWatchable(store.refused);
  const cards = useWatchable(catalogue.cards);
  const accepted = { lists: useWatchable(store.lists), listItems: useWatchable(store.listItems) };
  // The sheet would cover the paywall that it opens.
  if (usePathname() === '/paywall') return null;

  const refusedLists = groupRefusedLists(refused, accepted, isPremium);
  const descriptions = describeRefusals(refused, refusedLists, cards);
  const freeLimit = refusedLists
    .map(({ blocker }) => blocker)
    .find((blocker) => blocker === 'lists' || blocker === 'items');
  const canRetry = countRefusedEdits(selectRetryableEdits(refused, accepted, isPremium)) > 0;
  const dismissSheet = (): void => dismissRefusals(refused);
  const retryEdits = (hasPremium: boolean): void =>
    retryRefusedEdits(store, store.refused.getState(), hasPremium);

  return (
    <Sheet
      title="Changes not saved"
      subtitle="They stay on this device until you decide."
      onClose={dismissSheet}
      footer={
        <>
          {canRetry && <Button label="Try again" onPress={() => retryEdits(isPremium)} />}
          {freeLimit && !canRetry && (
            <Button
              label="Keep with Premium"
              onPress={() => openPaywall(freeLimit, () => retryEdits(true))}
            />
          )}
          <Row gap="sm">
            <Column fill>
              <Button label="Decide later" kind="secondary" small onPress={dismissSheet} />
            </Column>
            <Column fill>
              <Button label="Discard" kind="danger" small onPress={store.discardRefused} />
            </Column>
          </Row>
        </>
      }
    >
      <Column gap="md">
        {descriptions.map(({ key, heading, contents, reason }) => (
          <Column key={key} gap="sm">
            <Divider />
            <Text variant="heading">{heading}</Text>
            <Text>{reason}</Text>
            {contents ? (
              <Text variant="caption" tone="muted">
                {contents}
              </Text>
            ) : null}
          </Column>
        ))}
      </Column>
    </Sheet>
  );
}
