import lockIcon from 'ionicons/dist/svg/lock-closed-outline.svg';
import type { ReactNode } from 'react';
import { FREE_ITEM_LIMIT, FREE_LIST_LIMIT } from '@/domain/entities/namedList';
import type { ListPlan } from '@/domain/history/planLists';
import { countOf } from '@/domain/policies/wording';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MenuRow } from '../../components/MenuRow';
import { Column } from '../../components/Stacks';
import { Text } from '../../components/Text';
import { Tick } from '../../components/Tick';
import { SPACE } from '../../constants/metrics';
import { openPaywall } from '../../premium/openPaywall';
import { useIsPremium } from '../../premium/useIsPremium';
import { MenuGroup } from '../../components/MenuGroup';

function describeListPlan({ outcome, addedRows, omittedRows }: ListPlan): string {
  const total = countOf(addedRows.length + omittedRows.length, 'title');
  if (outcome === 'overLimit') return `${total} · past the free limit`;
  if (outcome === 'deselected') return `${total} · library only`;
  if (omittedRows.length > 0)
    return `Room for ${addedRows.length.toLocaleString('en')} of ${total}`;
  if (outcome === 'create') return total;
  return addedRows.length > 0 ? `Adds ${total} to your list` : 'Your list is up to date';
}

interface Props {
  listPlans: ListPlan[];
  onToggle: (listKey: string) => void;
}

function ListRow({ plan, onToggle }: { plan: ListPlan } & Pick<Props, 'onToggle'>): ReactNode {
  const labels = { label: plan.list.name, detail: describeListPlan(plan) };
  if (plan.outcome === 'overLimit') {
    const lock = <Icon glyph={lockIcon} size={24} tone="muted" />;
    return <MenuRow {...labels} trailing={lock} onPress={() => openPaywall('lists')} />;
  }
  const isSelected = plan.outcome !== 'deselected';
  return (
    <MenuRow
      {...labels}
      role="checkbox"
      aria-checked={isSelected}
      trailing={<Tick on={isSelected} />}
      onPress={() => onToggle(plan.key)}
    />
  );
}

export function ListSelection({ listPlans, onToggle }: Props): ReactNode {
  const isPremium = useIsPremium();
  if (listPlans.length === 0) return null;
  const limitedPlan = listPlans.find(
    ({ outcome, omittedRows }) => outcome !== 'deselected' && omittedRows.length > 0,
  );
  return (
    <Column gap="sm">
      <MenuGroup title="Lists">
        {listPlans.map((plan) => (
          <ListRow key={plan.key} plan={plan} onToggle={onToggle} />
        ))}
      </MenuGroup>
      {limitedPlan && !isPremium && (
        <Card look="suggestion" style={{ alignItems: 'flex-start', paddingBottom: SPACE.xs }}>
          <Text variant="caption">
            Free includes {FREE_LIST_LIMIT} lists of {FREE_ITEM_LIMIT} titles, and you can untick
            one to make room for another. Every title still reaches your library.
          </Text>
          <Button
            label="Keep every list with Premium"
            kind="link"
            onPress={() => openPaywall(limitedPlan.outcome === 'overLimit' ? 'lists' : 'items')}
          />
        </Card>
      )}
    </Column>
  );
}
