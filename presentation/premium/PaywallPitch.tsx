import albums from 'ionicons/dist/svg/albums-outline.svg';
import noAds from 'ionicons/dist/svg/eye-off-outline.svg';
import infinite from 'ionicons/dist/svg/infinite-outline.svg';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FREE_ITEM_LIMIT, FREE_LIST_LIMIT, LIST_ITEM_CEILING } from '@/domain/entities/namedList';
import { countOf } from '@/domain/policies/wording';
import { Icon } from '../components/Icon';
import { Column, Row } from '../components/Stacks';
import { Text } from '../components/Text';
import { RADIUS } from '../constants/metrics';
import { themedStyles } from '../theme/theme';
import type { PaywallReason } from './openPaywall';

const LIMITS_MET = {
  lists: `You’ve used all ${FREE_LIST_LIMIT} of your free lists.`,
  items: `That list has the ${FREE_ITEM_LIMIT} titles that a free list holds.`,
  upgrade: undefined,
};

const BENEFITS = [
  { icon: noAds, name: 'No ads', detail: 'Discover and Library, banner-free' },
  { icon: albums, name: 'As many lists as you like', detail: `Free includes ${FREE_LIST_LIMIT}` },
  {
    icon: infinite,
    name: `Up to ${countOf(LIST_ITEM_CEILING, 'title')} a list`,
    detail: `Free includes ${FREE_ITEM_LIMIT} titles each`,
  },
];

const useStyles = themedStyles((colours) => ({
  disc: { padding: 11, borderRadius: RADIUS.pill, backgroundColor: colours.accentSoft },
}));

export function PaywallPitch({ reason }: { reason: PaywallReason }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Column gap="sm">
        <Text variant="overline" tone="accentText" centred>
          Houselights Premium
        </Text>
        <Text variant="display" level={1} centred>
          {'No interruptions.\nNo limits.'}
        </Text>
        {LIMITS_MET[reason] ? (
          <Text tone="muted" centred>
            {LIMITS_MET[reason]}
          </Text>
        ) : null}
      </Column>
      <Column gap="md">
        {BENEFITS.map(({ icon, name, detail }) => (
          <Row key={name} gap="md">
            <View style={styles.disc}>
              <Icon glyph={icon} size={22} tone="accentText" />
            </View>
            <Column fill>
              <Text variant="button">{name}</Text>
              <Text variant="caption" tone="muted">
                {detail}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </>
  );
}
