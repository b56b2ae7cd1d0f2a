import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countryName } from '@/domain/policies/countries';
import { checkedWhen } from '@/domain/policies/coverage';
import { Row } from '../components/Stacks';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { HEIGHT, SPACE } from '../constants/metrics';
import { OwnCountrySheet } from '../preferences/OwnCountrySheet';
import { useFreshness } from './useFreshness';
import { useWatchContext } from './WatchContextProvider';

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    minHeight: HEIGHT.control,
    minWidth: HEIGHT.control,
    justifyContent: 'center',
    borderRadius: SPACE.xs,
  },
  words: { justifyContent: 'flex-end' },
});

/** "United States · checked 2 days ago". Tapping it changes the country. */
export function CountryCheck({ undated }: { undated: boolean }): ReactNode {
  const { country, today } = useWatchContext().context;
  const { checkedOn } = useFreshness()();
  const [asking, setAsking] = useState(false);
  const checked = checkedOn && !undated ? ` · ${checkedWhen(checkedOn, today)}` : '';
  return (
    <>
      <Tappable
        aria-label={`${countryName(country)}${checked}. Change country`}
        onPress={() => setAsking(true)}
        style={styles.target}
      >
        <Row wrap style={styles.words}>
          <Text variant="smallBold" tone="accentText">
            {countryName(country)}
          </Text>
          <Text variant="small" tone="faint">
            {checked}
          </Text>
        </Row>
      </Tappable>
      {asking && <OwnCountrySheet onClose={() => setAsking(false)} />}
    </>
  );
}
