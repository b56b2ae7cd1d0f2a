import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import back from 'ionicons/dist/svg/chevron-back.svg';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FadeIn } from '../components/FadeIn';
import { GlassBar } from '../components/GlassBar';
import { IconButton } from '../components/IconButton';
import { Screen, ScrollBody } from '../components/Screen';
import { Text } from '../components/Text';
import { HEIGHT, SPACE } from '../constants/metrics';
import { goBack } from '../hooks/goBack';
import { SchemeContext, themedStyles } from '../theme/theme';
import { HasScrolledContext } from './HasScrolledContext';
import { TITLE_WIDTH, useTitleLayout } from './useTitleLayout';

const useStyles = themedStyles((colours) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  glass: {
    flex: 1,
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
  },
}));

/** The artwork is dark in both themes, so until it has scrolled away the bar is dressed for that. */
function TopBar({ name, scrolled }: { name: string | undefined; scrolled: boolean }): ReactNode {
  const styles = useStyles();
  const scheme = use(SchemeContext);
  const focused = useIsFocused();
  const { top, margin } = useTitleLayout();
  const overArt = name !== undefined && !scrolled;
  const besideBack = margin + HEIGHT.control + SPACE.sm;
  return (
    <View style={[styles.bar, { height: top + HEIGHT.topBar, paddingTop: top }]}>
      {focused && overArt && <StatusBar style="light" />}
      {scrolled && (
        <FadeIn aria-hidden testID="title-bar" style={StyleSheet.absoluteFill}>
          <GlassBar style={[styles.glass, { paddingTop: top, paddingHorizontal: besideBack }]}>
            <Text variant="heading" centred numberOfLines={1}>
              {name}
            </Text>
          </GlassBar>
        </FadeIn>
      )}
      <SchemeContext value={overArt ? 'dark' : scheme}>
        <IconButton
          icon={back}
          label="Back"
          fill={scrolled ? 'raised' : 'glass'}
          onPress={() => goBack()}
          style={{ marginLeft: margin }}
        />
      </SchemeContext>
    </View>
  );
}

interface Props {
  /** Absent while the title loads. */
  name?: string;
  children: ReactNode;
}

export function TitleFrame({ name, children }: Props): ReactNode {
  const { artHeight } = useTitleLayout();
  const [isPastArtwork, setIsPastArtwork] = useState(false);
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <Screen title={name ?? 'Title'} fullBleed>
      <TopBar name={name} scrolled={isPastArtwork} />
      <ScrollBody
        maxWidth={TITLE_WIDTH}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          setHasScrolled(true);
          setIsPastArtwork(nativeEvent.contentOffset.y > artHeight - HEIGHT.topBar / 2);
        }}
      >
        <HasScrolledContext value={hasScrolled}>{children}</HasScrolledContext>
      </ScrollBody>
    </Screen>
  );
}
