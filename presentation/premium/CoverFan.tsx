import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover } from '../covers/Cover';
import type { CoverSubject } from '../covers/coverSubject';

/** Outermost first, so that the middle one lies on top. */
const FAN: { place: number; title: CoverSubject }[] = [
  { place: -2, title: { imdbId: 'tt2582802', name: '', genres: ['Music'], motif: 'record' } },
  { place: 2, title: { imdbId: 'tt13238346', name: '', genres: ['Romance'], motif: 'valentine' } },
  { place: -1, title: { imdbId: 'tt0113277', name: '', genres: ['Crime'], motif: 'noir' } },
  { place: 1, title: { imdbId: 'tt6751668', name: '', genres: ['Thriller'], motif: 'dunes' } },
  { place: 0, title: { imdbId: 'tt1049413', name: '', genres: ['Animation'], motif: 'balloons' } },
];

const styles = StyleSheet.create({
  fan: { height: 192, alignItems: 'center' },
  cover: { position: 'absolute', borderRadius: 10, boxShadow: '0 4px 16px #00000066' },
});

export function CoverFan(): ReactNode {
  return (
    <View aria-hidden style={styles.fan}>
      {FAN.map(({ place, title }) => (
        <View
          key={place}
          style={[
            styles.cover,
            {
              top: Math.abs(place) * 21,
              transform: [{ translateX: place * 62 }, { rotate: `${place * 8}deg` }],
            },
          ]}
        >
          <Cover textFree title={title} width={114 - Math.abs(place) * 12} radius={10} />
        </View>
      ))}
    </View>
  );
}
