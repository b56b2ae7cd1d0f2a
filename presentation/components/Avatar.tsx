import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AVATAR_COLOURS } from '../constants/colours';
import { RADIUS } from '../constants/metrics';
import { MONOGRAM } from '../constants/typography';
import { Text } from './Text';

interface Props {
  name: string;
  size: number;
  photoUrl?: string;
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});

export function Avatar({ name, size, photoUrl }: Props): ReactNode {
  const letters = [...name.trim()];
  const seed = letters.reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const backgroundColor = AVATAR_COLOURS[seed % AVATAR_COLOURS.length];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Text tone="onAccent" allowFontScaling={false} style={MONOGRAM.serif(size)}>
        {letters[0]?.toUpperCase()}
      </Text>
      {photoUrl ? (
        <Image source={photoUrl} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}
