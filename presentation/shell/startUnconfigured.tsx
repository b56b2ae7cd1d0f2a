import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { FONT_FILES } from '../constants/typography';
import { TornTicket } from '../drawings/TornTicket';
import { LoneScreen } from './LoneScreen';

function UnconfiguredScreen({ faults }: { faults: string[] }): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  useEffect(hide, []);
  if (!fontsLoaded && !fontError) return null;
  return (
    <LoneScreen>
      <Notice
        drawing={<TornTicket />}
        headline="This build is not set up"
        detail="These settings are missing or malformed. Copy .env.example to .env, fill it in, and build again."
      >
        <Card>
          <Text variant="bodyBold">{faults.join('\n')}</Text>
        </Card>
      </Notice>
    </LoneScreen>
  );
}

export function startUnconfigured(faults: string[]): void {
  registerRootComponent(() => <UnconfiguredScreen faults={faults} />);
}
