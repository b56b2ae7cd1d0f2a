import chevron from 'ionicons/dist/svg/chevron-down.svg';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countryName } from '@/domain/policies/countries';
import { checkedWhen } from '@/domain/policies/coverage';
import { dotted } from '@/domain/policies/wording';
import { Icon } from '../components/Icon';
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
  words: { justifyContent: 'flex-end', columnGap: SPACE.xs },
  country: { maxWidth: '100%', gap: 1 },
  countryName: { flexShrink: 1 },
});

/** The viewer's country and the date of its last import. Tapping it changes the country. */
export function CountryCheck({ undated }: { undated: boolean }): ReactNode {
  const { country, today } = useWatchContext().context;
  const { checkedOn } = useFreshness()();
  const [asking, setAsking] = useState(false);
  const checked = checkedOn && !undated ? checkedWhen(checkedOn, today) : undefined;
  return (
    <>
      <Tappable
        aria-label={`${dotted(countryName(country), checked)}. Change country`}
        onPress={() => setAsking(true)}
        style={styles.target}
      >
        <Row wrap style={styles.words}>
          <Row style={styles.country}>
            <Text
              variant="smallBold"
              tone="accentText"
              numberOfLines={1}
              style={styles.countryName}
            >
              {countryName(country)}
            </Text>
            <Icon glyph={chevron} size={12} tone="accentText" />
          </Row>
          <Text variant="small" tone="faint">
            {checked}
          </Text>
        </Row>
      </Tappable>
      {asking && <OwnCountrySheet onClose={() => setAsking(false)} />}
    </>
  );
}
