import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { ToastHost } from '../components/toast/ToastHost';
import { COLOURS } from '../constants/colours';
import { FONT_FILES } from '../constants/typography';
import { usePorts } from '../di/AppPorts';
import { useChosenScheme } from '../theme/appearance';
import { applyScheme } from '../theme/applyScheme';
import { SchemeContext } from '../theme/theme';
import { PlainStack } from './PlainStack';

export function RootLayout(): ReactNode {
  const { Overlay } = usePorts();
  const scheme = useChosenScheme();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = scheme !== undefined && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (scheme) applyScheme(scheme);
    if (ready) hide();
  }, [scheme, ready]);
  if (!ready) return null;

  const { bg } = COLOURS[scheme];
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: bg } }}>
        <View style={{ flex: 1, backgroundColor: bg }}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <PlainStack />
          <ToastHost />
          {Overlay && <Overlay />}
        </View>
      </ThemeProvider>
    </SchemeContext>
  );
}
