import { Link } from 'expo-router';
import type { ReactNode } from 'react';
import { Text } from '../components/Text';

const UNDERLINED = { textDecorationLine: 'underline' } as const;

export function LegalLinks({ lead }: { lead: string }): ReactNode {
  return (
    <Text variant="small" tone="faint" centred>
      {lead}{' '}
      <Link href="/legal/terms" style={UNDERLINED}>
        Terms
      </Link>{' '}
      and{' '}
      <Link href="/legal/privacy" style={UNDERLINED}>
        Privacy Policy
      </Link>
      .
    </Text>
  );
}
