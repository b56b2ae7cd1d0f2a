import type { ReactNode } from 'react';
import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  message: string;
  yesLabel: string;
  noLabel?: string;
  destructive?: boolean;
  onYes: () => void;
  onNo: () => void;
}

export function QuestionSheet({
  title,
  message,
  yesLabel,
  noLabel = 'Cancel',
  destructive,
  onYes,
  onNo,
}: Props): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onNo}
      footer={
        <>
          <Button label={yesLabel} kind={destructive ? 'danger' : 'primary'} onPress={onYes} />
          <Button label={noLabel} kind="secondary" onPress={onNo} />
        </>
      }
    >
      <Text tone="muted">{message}</Text>
    </Sheet>
  );
}
