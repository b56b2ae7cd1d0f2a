import tick from 'ionicons/dist/svg/checkmark-circle.svg';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TitleCard } from '@/domain/entities/title';
import { verdictFor, verdictLine } from '@/domain/policies/whereToWatch';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useWatchContext } from './WatchContextProvider';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 3, flexShrink: 1 },
  words: { flexShrink: 1 },
});

interface Answer {
  included: boolean;
  words: string;
  /** For screen readers, which get no colour or tick. */
  spoken: string;
}

export function useAvailability(card: TitleCard): Answer {
  const { context, serviceOf } = useWatchContext();
  const verdict = verdictFor(card, context);
  const included = verdict.kind === 'included';
  const words = verdictLine(verdict, (id) => serviceOf(id).name);
  return { included, words, spoken: included ? `Included with your ${words}` : words };
}

interface Props {
  card: TitleCard;
  small?: boolean;
  lineCount?: number;
}

export function AvailabilityLine({ card, small, lineCount = 1 }: Props): ReactNode {
  const { included, words } = useAvailability(card);
  const size = small ? 'small' : 'caption';
  return (
    <View style={styles.line}>
      {included && <Icon glyph={tick} size={small ? 13 : 15} tone="owned" />}
      <Text
        variant={included ? `${size}Bold` : size}
        tone={included ? 'owned' : 'faint'}
        numberOfLines={lineCount}
        style={styles.words}
      >
        {words}
      </Text>
    </View>
  );
}
