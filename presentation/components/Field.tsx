import alert from 'ionicons/dist/svg/alert-circle.svg';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Row role="alert" gap="xs">
      <Icon glyph={alert} size={16} tone="danger" />
      <Text variant="caption" tone="danger" style={{ flexShrink: 1 }}>
        {message}
      </Text>
    </Row>
  );
}

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

/** A control with its label above, and its error or hint beneath. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column style={{ gap: 6 }}>
      <Text variant="captionBold" tone="muted">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="faint">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
