import bookmark from 'ionicons/dist/svg/bookmark.svg';
import eye from 'ionicons/dist/svg/eye-outline.svg';
import open from 'ionicons/dist/svg/open-outline.svg';
import play from 'ionicons/dist/svg/play.svg';
import shuffle from 'ionicons/dist/svg/shuffle.svg';
import thumbDown from 'ionicons/dist/svg/thumbs-down-outline.svg';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { verdictFor } from '@/domain/policies/whereToWatch';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Icon, type Glyph } from '../components/Icon';
import { Row } from '../components/Stacks';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { HEIGHT, RADIUS, SPACE } from '../constants/metrics';
import { usePorts } from '../di/AppPorts';
import { useEntry } from '../library/useEntryActions';
import { useColours } from '../theme/theme';
import { useOpenTitle } from '../titles/useOpenTitle';
import { useWatchContext } from '../watch/WatchContextProvider';
import { WHY_HEIGHT } from './SuggestionParts';
import type { Answers } from './useAnswers';

const styles = StyleSheet.create({
  another: { flexGrow: 1, paddingHorizontal: SPACE.md },
  main: { flexGrow: 8, flexShrink: 1, flexBasis: 0, paddingHorizontal: SPACE.md },
  wing: { alignItems: 'center', gap: SPACE.xs, borderRadius: RADIUS.field },
  disc: {
    width: HEIGHT.control,
    height: HEIGHT.control,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  taken: { justifyContent: 'center', paddingVertical: SPACE.xs },
  takenWords: { flex: 1 },
});

interface SideAnswer {
  label: string;
  icon: Glyph;
  disabled: boolean;
  onPress: () => void;
}

export function sideAnswers({ given, give, notForMe }: Answers): [SideAnswer, SideAnswer] {
  const disabled = given !== undefined;
  return [
    { label: 'Not for me', icon: thumbDown, disabled, onPress: notForMe },
    { label: 'Seen it', icon: eye, disabled, onPress: () => give('watched') },
  ];
}

/** Narrow enough to stand beside the cover. */
export function WingButton({ label, icon, ...press }: SideAnswer): ReactNode {
  return (
    <Tappable {...press} style={styles.wing}>
      <View style={[styles.disc, { backgroundColor: useColours().raised }]}>
        <Icon glyph={icon} size={20} />
      </View>
      <Text variant="small" tone="muted" centred maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Tappable>
  );
}

function useMainAnswer({ card, given, give }: Answers): ComponentProps<typeof Button> {
  const { device } = usePorts();
  const { context, serviceOf } = useWatchContext();
  const openTitle = useOpenTitle();
  const listed = useEntry(card.imdbId)?.status === 'watchlist';
  const { kind, offer } = verdictFor(card, context);

  if (!given || given === 'watched') {
    return listed
      ? { label: 'Start watching', icon: play, onPress: () => give('watching') }
      : { label: 'Accept', icon: bookmark, onPress: () => give('watchlist') };
  }
  if (kind !== 'included' && kind !== 'free') {
    return { label: 'Where to watch', onPress: () => openTitle(card) };
  }
  const service = serviceOf(offer.serviceId);
  return {
    label: `Open ${service.name}`,
    trailingIcon: open,
    onPress: () => void device.openLink(offer.url ?? service.homeUrl),
  };
}

export function MainAnswers({ answers }: { answers: Answers }): ReactNode {
  return (
    <Row gap="sm">
      <Button
        label="Another"
        kind="secondary"
        icon={shuffle}
        onPress={answers.another}
        style={styles.another}
      />
      <Button {...useMainAnswer(answers)} style={styles.main} />
    </Row>
  );
}

export function TakenNote({ answers, small }: { answers: Answers; small: boolean }): ReactNode {
  return (
    <Card look="suggestion" style={[styles.taken, !small && { minHeight: WHY_HEIGHT }]}>
      <Row gap="md">
        <Text variant="voice" style={styles.takenWords}>
          {answers.given === 'watching' ? 'Moved to Watching.' : 'Added to your watchlist.'}
        </Text>
        <Button kind="link" label="Undo" onPress={answers.undoStatus} />
      </Row>
    </Card>
  );
}
