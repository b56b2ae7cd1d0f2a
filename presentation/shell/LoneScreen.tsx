import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Text } from '../components/Text';
import { SPACE } from '../constants/metrics';
import { themedStyles } from '../theme/theme';

const useStyles = themedStyles((colours) => ({
  screen: { backgroundColor: colours.bg },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xl },
}));

/** A whole screen given to one notice, with no navigation around it. */
export function LoneScreen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.content}>
      <Text variant="overline" tone="accentText" level={1} centred>
        Houselights
      </Text>
      {children}
    </ScrollView>
  );
}
