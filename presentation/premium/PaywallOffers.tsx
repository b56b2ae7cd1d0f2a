import type { ReactNode } from 'react';
import { formatMoney } from '@/domain/policies/money';
import { monthlyCost } from '@/domain/policies/subscriptions/totals';
import type { BillingOffer } from '@/domain/services/Billing';
import { Button } from '../components/Button';
import { ProblemCard } from '../components/ProblemCard';
import { Bone, Skeleton } from '../components/Skeleton';
import { Column, Row } from '../components/Stacks';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { Tick } from '../components/Tick';
import { RADIUS, SPACE } from '../constants/metrics';
import { LegalLinks } from '../legal/LegalLinks';
import { themedStyles } from '../theme/theme';
import type { PaywallModel } from './usePaywall';

const CYCLES = {
  yearly: { name: 'Yearly', each: 'a year' },
  monthly: { name: 'Monthly', each: 'a month' },
};

const useStyles = themedStyles((colours) => ({
  foot: { marginTop: 'auto' },
  offer: {
    flex: 1,
    alignSelf: 'stretch',
    padding: SPACE.md,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  chosen: { borderColor: colours.accentMark },
}));

const priceOf = ({ price, currency }: BillingOffer): string => formatMoney(price, currency);

export function PaywallOffers({
  offers,
  chosen,
  choose,
  busy,
  problem,
  buy,
}: PaywallModel): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.foot}>
      {!offers && (
        <Skeleton>
          <Bone height={164} radius={RADIUS.tile} />
        </Skeleton>
      )}
      <ProblemCard message={problem} />
      {chosen && (
        <>
          <Row role="radiogroup" aria-label="Plans" gap="sm">
            {offers?.map((offer) => {
              const on = offer.id === chosen.id;
              return (
                <Tappable
                  key={offer.id}
                  role="radio"
                  aria-checked={on}
                  onPress={() => choose(offer)}
                  style={[styles.offer, on && styles.chosen]}
                >
                  <Row spread>
                    <Text variant="bodyBold">{CYCLES[offer.cycle].name}</Text>
                    <Tick on={on} />
                  </Row>
                  <Text variant="title">{priceOf(offer)}</Text>
                  <Text variant="caption" tone="muted">
                    {offer.cycle === 'yearly'
                      ? `${formatMoney(monthlyCost([offer]), offer.currency)} a month`
                      : 'Billed each month'}
                  </Text>
                </Tappable>
              );
            })}
          </Row>
          <Button
            label={`Upgrade for ${priceOf(chosen)} ${CYCLES[chosen.cycle].each}`}
            busy={busy}
            onPress={() => buy(chosen)}
          />
        </>
      )}
      <LegalLinks lead="Renews until you cancel. See the" />
    </Column>
  );
}
