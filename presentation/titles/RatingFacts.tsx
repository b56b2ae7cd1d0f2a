import star from 'ionicons/dist/svg/star.svg';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dotted } from '@/domain/policies/wording';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import type { Tone } from '../constants/colours';

interface Props {
  rating: number | undefined;
  facts: (string | undefined)[];
  variant?: 'small' | 'caption' | 'captionBold';
  tone?: Tone;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  words: { flexShrink: 1 },
});

/** "★ 8.7 · 2014 · 2h 49m" */
export function RatingFacts({
  rating,
  facts,
  variant = 'caption',
  tone = 'muted',
}: Props): ReactNode {
  const small = variant === 'small';
  return (
    <View style={styles.line}>
      {rating !== undefined && <Icon glyph={star} size={small ? 11 : 13} tone="accentMark" />}
      <Text
        variant={variant}
        tone={tone}
        numberOfLines={small ? 1 : undefined}
        style={styles.words}
      >
        {dotted(rating?.toFixed(1), ...facts)}
      </Text>
    </View>
  );
}
