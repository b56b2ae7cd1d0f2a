import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../components/BackHeader';
import { Button } from '../components/Button';
import { Screen, ScrollBody } from '../components/Screen';
import { WIDTH } from '../constants/metrics';
import { LampBeam } from '../drawings/LampBeam';
import { useLayout } from '../hooks/useLayout';
import { useColours } from '../theme/theme';
import { CoverFan } from './CoverFan';
import { paywallReasonSchema } from './openPaywall';
import { PaywallOffers } from './PaywallOffers';
import { PaywallPitch } from './PaywallPitch';
import { usePaywall } from './usePaywall';

const styles = StyleSheet.create({
  beam: { position: 'absolute', top: 0, alignSelf: 'center' },
  content: { flexGrow: 1 },
});

export function PaywallScreen(): ReactNode {
  const reason = paywallReasonSchema.catch('upgrade').parse(useLocalSearchParams().reason);
  const { screenWidth } = useLayout();
  const { accent } = useColours();
  const model = usePaywall();
  return (
    <Screen title="Premium">
      <View style={styles.beam}>
        <LampBeam width={Math.min(screenWidth, WIDTH.dialog)} height={420} colour={accent} />
      </View>
      <BackHeader closes maxWidth={WIDTH.form}>
        <Button kind="link" label="Restore" disabled={model.busy} onPress={model.restore} />
      </BackHeader>
      <ScrollBody maxWidth={WIDTH.form} contentContainerStyle={styles.content}>
        <CoverFan />
        <PaywallPitch reason={reason} />
        <PaywallOffers {...model} />
      </ScrollBody>
    </Screen>
  );
}
