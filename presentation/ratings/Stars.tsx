import starOutline from 'ionicons/dist/svg/star-outline.svg';
import star from 'ionicons/dist/svg/star.svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countOf } from '@/domain/policies/wording';
import { Icon } from '../components/Icon';
import { Row } from '../components/Stacks';
import { Tappable } from '../components/Tappable';
import { HEIGHT, RADIUS } from '../constants/metrics';

interface Props {
  label: string;
  stars: number | undefined;
  /** Tapping the current rating clears it. */
  onChange: (stars: number | undefined) => void;
  /** For a screen or sheet whose one job is rating. */
  large?: boolean;
}

const styles = StyleSheet.create({
  target: {
    width: HEIGHT.control,
    height: HEIGHT.control,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 56, height: 56 },
});

export function Stars({ label, stars, onChange, large }: Props): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label}>
      {[1, 2, 3, 4, 5].map((value) => {
        const lit = value <= (stars ?? 0);
        return (
          <Tappable
            key={value}
            role="radio"
            aria-label={countOf(value, 'star')}
            aria-checked={value === stars}
            onPress={() => onChange(value === stars ? undefined : value)}
            style={[styles.target, large && styles.large]}
          >
            <Icon
              glyph={lit ? star : starOutline}
              size={large ? 40 : 27}
              tone={lit ? 'accentMark' : 'outline'}
            />
          </Tappable>
        );
      })}
    </Row>
  );
}
