import refresh from 'ionicons/dist/svg/refresh-outline.svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/metrics';
import { TestCardTv } from '../drawings/TestCardTv';
import { Button } from './Button';
import { Column } from './Stacks';
import { Text } from './Text';

interface Props {
  drawing: ReactNode;
  headline: string;
  detail?: string;
  /** The one thing to do next. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    paddingVertical: SPACE.xxl,
  },
  words: { maxWidth: '100%' },
});

/** An empty, error or offline state: one drawing, one headline, one action. */
export function Notice({ drawing, headline, detail, children }: Props): ReactNode {
  return (
    <Column gap="lg" style={styles.notice}>
      {drawing}
      <Column role="status" gap="sm" style={styles.words}>
        <Text variant="title" level={2} centred>
          {headline}
        </Text>
        {detail ? (
          <Text tone="muted" centred>
            {detail}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

interface OfflineProps extends Omit<Props, 'drawing'> {
  onRetry: () => unknown;
}

export function OfflineNotice({ onRetry, children, ...words }: OfflineProps): ReactNode {
  return (
    <Notice drawing={<TestCardTv />} {...words}>
      <Button label="Try again" kind="secondary" small icon={refresh} onPress={() => onRetry()} />
      {children}
    </Notice>
  );
}
