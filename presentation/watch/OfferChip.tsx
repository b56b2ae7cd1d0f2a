import tick from 'ionicons/dist/svg/checkmark-circle.svg';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Offer } from '@/domain/entities/offer';
import { KIND_LABELS, leavesWhen, priceOf } from '@/domain/policies/offers/offerWording';
import { isIncluded } from '@/domain/policies/whereToWatch';
import { dotted } from '@/domain/policies/wording';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { HEIGHT, RADIUS, SPACE } from '../constants/metrics';
import { themedStyles } from '../theme/theme';
import { ServiceMark } from './ServiceMark';
import { useOpenOffer } from './useOpenOffer';
import { useWatchContext } from './WatchContextProvider';

/** A chip and the gap around it, all of which takes a tap. */
export const OFFER_LINE_HEIGHT = HEIGHT.serviceChip + SPACE.sm;

const useStyles = themedStyles((colours) => ({
  target: { paddingVertical: SPACE.xs, borderRadius: RADIUS.field, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: HEIGHT.serviceChip,
    paddingLeft: 5,
    paddingRight: 10,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colours.raised,
    backgroundColor: colours.raised,
  },
  included: { borderColor: colours.owned, backgroundColor: colours.ownedSoft },
  words: { flexShrink: 1 },
  terms: { marginTop: -1, marginBottom: 1 },
}));

export function OfferChip({ offer }: { offer: Offer }): ReactNode {
  const styles = useStyles();
  const openOffer = useOpenOffer();
  const { context, serviceOf } = useWatchContext();
  const service = serviceOf(offer.serviceId);
  const included = isIncluded(offer, context);
  const yoursAtAPrice = !included && context.ownedServiceIds.includes(service.id);
  const price = priceOf(offer);
  const leaves = offer.leavesOn && leavesWhen(offer.leavesOn, context.today);
  const terms = dotted(included ? 'Included' : price, yoursAtAPrice && 'Yours', leaves);
  const spoken = included
    ? [service.name, 'included with your subscription', leaves]
    : [service.name, KIND_LABELS[offer.kind], price, yoursAtAPrice && 'your service', leaves];
  return (
    <Tappable
      role="link"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => openOffer(offer)}
      style={styles.target}
    >
      <View style={[styles.chip, included && styles.included]}>
        <ServiceMark service={service} size={28} />
        <View style={styles.words}>
          <Text variant="chip" tone={included ? 'owned' : 'text'} numberOfLines={1}>
            {service.name}
          </Text>
          {terms ? (
            <Text variant="small" tone={included ? 'owned' : 'muted'} style={styles.terms}>
              {terms}
            </Text>
          ) : null}
        </View>
        {included && <Icon glyph={tick} size={18} tone="owned" />}
      </View>
    </Tappable>
  );
}
