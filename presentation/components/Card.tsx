import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '../constants/metrics';
import { themedStyles } from '../theme/theme';

const useStyles = themedStyles((colours) => ({
  card: { padding: SPACE.lg, borderRadius: RADIUS.card, borderWidth: 1 },
  plain: { backgroundColor: colours.surface, borderColor: colours.cardEdge },
  suggestion: { backgroundColor: colours.accentSoft, borderColor: colours.accentSoft },
  owned: { backgroundColor: colours.ownedSoft, borderColor: colours.ownedSoft },
  danger: { backgroundColor: colours.dangerSoft, borderColor: colours.dangerSoft },
}));

interface Props extends ViewProps {
  look?: 'plain' | 'suggestion' | 'owned' | 'danger';
}

export function Card({ look = 'plain', style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, styles[look], style]} />;
}
