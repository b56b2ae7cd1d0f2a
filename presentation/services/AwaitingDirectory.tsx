import type { ReactNode } from 'react';
import { OfflineNotice } from '../components/Notice';
import { Bone, Skeleton } from '../components/Skeleton';
import { Column, Row } from '../components/Stacks';
import { RADIUS, SPACE } from '../constants/metrics';
import type { DirectoryModel } from './useDirectory';

type Props = Omit<DirectoryModel, 'directory'> & { rows: number };

export function AwaitingDirectory({ failed, retry, rows }: Props): ReactNode {
  if (failed) {
    return (
      <OfflineNotice
        headline="You’re offline"
        detail="The list of services needs a connection."
        onRetry={retry}
      />
    );
  }
  return (
    <Skeleton style={{ gap: SPACE.lg }}>
      {Array.from({ length: rows }, (_, index) => (
        <Row key={index} gap="md">
          <Bone width={44} height={44} radius={RADIUS.field} />
          <Column fill gap="sm">
            <Bone width="40%" height={14} />
            <Bone width="55%" height={10} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}
