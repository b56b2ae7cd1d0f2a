import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/theme';

const useStyles = themedStyles((colours) => ({
  line: { height: 1, backgroundColor: colours.line },
}));

export function Divider(): ReactNode {
  return <View style={useStyles().line} />;
}
