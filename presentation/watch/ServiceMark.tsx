import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StreamingService } from '@/domain/entities/service';
import { Text } from '../components/Text';
import { MONOGRAM } from '../constants/typography';
import { markColours, monogramOf } from './monogram';

interface Props {
  service: Pick<StreamingService, 'name' | 'colour' | 'logoUrl'>;
  size: number;
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: '#FFFFFF1F',
  },
});

export function ServiceMark({ service, size }: Props): ReactNode {
  const { fill, ink } = markColours(service);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.26, backgroundColor: fill },
      ]}
    >
      <Text allowFontScaling={false} style={[MONOGRAM.sans(size), { color: ink }]}>
        {monogramOf(service.name)}
      </Text>
      {service.logoUrl ? (
        <Image source={service.logoUrl} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}
