import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { friendCalls } from '@/domain/calls/friendCalls';
import { explainFailure } from '@/domain/calls/Refusal';
import { REPORT_REASONS, reportReasonSchema, type ReportReason } from '@/domain/entities/report';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { FieldError } from '../../components/Field';
import { MenuRow } from '../../components/MenuRow';
import { Sheet } from '../../components/sheet/Sheet';
import { Tick } from '../../components/Tick';
import { showToast } from '../../components/toast/toast';
import { ToggleRow } from '../../components/ToggleRow';
import { usePorts } from '../../di/AppPorts';

interface Props {
  username: string;
  isBlocked: boolean;
  onClose: () => void;
  onBlocked: () => void;
}

export function ReportSheet({ username, isBlocked, onClose, onBlocked }: Props): ReactNode {
  const { backend } = usePorts();
  const [chosen, setChosen] = useState<ReportReason>();
  const [alsoBlock, setAlsoBlock] = useState(!isBlocked);
  const { mutate, isPending, error } = useMutation({
    // The report goes first, because it quotes notes that a block deletes.
    async mutationFn(reason: ReportReason) {
      await backend.call(friendCalls.report, { username, reason });
      if (alsoBlock) await backend.call(friendCalls.block, { username });
    },
    onSuccess() {
      if (alsoBlock) onBlocked();
      else onClose();
      showToast(`${alsoBlock ? 'Reported and blocked' : 'Reported'} @${username}`);
    },
  });

  return (
    <Sheet
      title={`Report @${username}`}
      subtitle="We’ll see the notes they sent you. They won’t be told."
      onClose={onClose}
      footer={
        <>
          <FieldError message={error ? explainFailure(error) : undefined} />
          <Button
            label="Send report"
            disabled={!chosen}
            busy={isPending}
            onPress={() => chosen && mutate(chosen)}
          />
        </>
      }
    >
      <View role="radiogroup" aria-label="Reason">
        {reportReasonSchema.options.map((reason) => (
          <MenuRow
            key={reason}
            role="radio"
            aria-checked={reason === chosen}
            label={REPORT_REASONS[reason]}
            trailing={<Tick on={reason === chosen} />}
            onPress={() => setChosen(reason)}
          />
        ))}
      </View>
      {!isBlocked && (
        <>
          <Divider />
          <ToggleRow label="Block them too" on={alsoBlock} onChange={setAlsoBlock} />
        </>
      )}
    </Sheet>
  );
}
