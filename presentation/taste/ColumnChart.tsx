import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../components/Icon';
import { Row } from '../components/Stacks';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { themedStyles } from '../theme/theme';
import { linkProps, tallestOf, type Bar } from './bars';

const FULL_HEIGHT = 84;
const HALF_GAP = 4;

const useStyles = themedStyles((colours) => ({
  chart: { flexDirection: 'row', marginHorizontal: -HALF_GAP },
  column: {
    flex: 1,
    maxWidth: '25%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    paddingHorizontal: HALF_GAP,
    borderRadius: SPACE.sm,
  },
  bar: {
    alignSelf: 'stretch',
    minHeight: 2,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colours.chart,
  },
  tallest: { backgroundColor: colours.accentMark },
  label: { gap: 2 },
}));

export function ColumnChart({ bars, unit }: { bars: Bar[]; unit?: Glyph }): ReactNode {
  const styles = useStyles();
  const tallest = tallestOf(bars);
  return (
    <View style={styles.chart}>
      {bars.map((bar) => (
        <Tappable key={bar.name} {...linkProps(bar)} style={styles.column}>
          <Text
            variant="smallBold"
            tone={bar.count === tallest ? 'accentText' : 'muted'}
            maxFontSizeMultiplier={1.2}
          >
            {bar.count.toLocaleString('en')}
          </Text>
          <View
            style={[
              styles.bar,
              bar.count === tallest && styles.tallest,
              { height: (FULL_HEIGHT * bar.count) / tallest },
            ]}
          />
          <Row style={styles.label}>
            <Text variant="small" tone="muted" maxFontSizeMultiplier={1.2}>
              {bar.label}
            </Text>
            {unit && <Icon glyph={unit} size={11} tone="muted" />}
          </Row>
        </Tappable>
      ))}
    </View>
  );
}
