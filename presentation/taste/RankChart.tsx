import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { Row } from '../components/Stacks';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { HEIGHT, SPACE } from '../constants/metrics';
import { themedStyles } from '../theme/theme';
import { linkProps, tallestOf, type Bar } from './bars';

const FIRST_BARS = 4;
const MORE_BARS = 10;
/** Of the row's width. The rest is for the count. */
const FULL_PERCENT = 80;

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: HEIGHT.control,
    borderRadius: SPACE.sm,
  },
  bar: {
    height: 14,
    minWidth: SPACE.xs,
    borderTopRightRadius: 7,
    borderBottomRightRadius: 7,
    backgroundColor: colours.chart,
  },
  longest: { backgroundColor: colours.accentMark },
  more: { alignSelf: 'flex-start' },
}));

interface Props {
  /** Longest first. */
  bars: Bar[];
  labelWidth: `${number}%`;
  moreLabel: string;
}

export function RankChart({ bars, labelWidth, moreLabel }: Props): ReactNode {
  const styles = useStyles();
  const [limit, setLimit] = useState(FIRST_BARS);
  const shown = bars.slice(0, limit);
  const longest = tallestOf(shown);
  return (
    <View style={{ marginVertical: -SPACE.sm }}>
      {shown.map((bar) => (
        <Tappable key={bar.label} {...linkProps(bar)} style={styles.row}>
          <Text variant="captionBold" numberOfLines={2} style={{ width: labelWidth }}>
            {bar.label}
          </Text>
          <Row fill gap="sm">
            <View
              style={[
                styles.bar,
                bar.count === longest && styles.longest,
                { width: `${(FULL_PERCENT * bar.count) / longest}%` },
              ]}
            />
            <Text variant="smallBold" tone={bar.count === longest ? 'accentText' : 'muted'}>
              {bar.count.toLocaleString('en')}
            </Text>
          </Row>
        </Tappable>
      ))}
      {bars.length > limit && (
        <Button
          kind="link"
          label={moreLabel}
          onPress={() => setLimit(limit + MORE_BARS)}
          style={styles.more}
        />
      )}
    </View>
  );
}
