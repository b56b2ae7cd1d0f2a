import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { MAX_PRIVATE_NOTE_LENGTH, type LibraryEntry } from '@/domain/entities/libraryEntry';
import type { TitleCard } from '@/domain/entities/title';
import { diarySchema, withDiary, type Diary } from '@/domain/policies/diary';
import { dotted } from '@/domain/policies/wording';
import { Button } from '../components/Button';
import { DateField } from '../components/DateField';
import { QuestionSheet } from '../components/sheet/QuestionSheet';
import { Sheet } from '../components/sheet/Sheet';
import { Column } from '../components/Stacks';
import { TextField } from '../components/TextField';
import { Cover } from '../covers/Cover';
import { useViewer } from '../di/ViewerContext';
import { useToday } from '../hooks/useToday';

interface Props {
  card: TitleCard;
  entry: LibraryEntry;
  onClose: () => void;
}

export function DiarySheet({ card, entry, onClose }: Props): ReactNode {
  const { store } = useViewer();
  const today = useToday();
  const { watchedOn = '', note = '' } = entry;
  // A day recorded further east can still lie ahead here.
  const latestDay = watchedOn > today ? watchedOn : today;
  const { control, handleSubmit, getValues } = useForm<Diary>({
    defaultValues: { watchedOn, note },
    resolver: zodResolver(diarySchema(latestDay, watchedOn !== '')),
  });
  const [leaving, setLeaving] = useState(false);

  const save = handleSubmit((diary) => {
    store.entries.put(withDiary(entry, diary, store.now()));
    onClose();
  });

  function leave(): void {
    const draft = getValues();
    if (draft.note === note && draft.watchedOn === watchedOn) onClose();
    else setLeaving(true);
  }

  if (leaving) {
    return (
      <QuestionSheet
        destructive
        title="Discard your changes?"
        message="What you changed has not been saved."
        yesLabel="Discard"
        noLabel="Keep editing"
        onYes={onClose}
        onNo={() => setLeaving(false)}
      />
    );
  }
  return (
    <Sheet
      title="Your diary"
      subtitle={dotted(card.name, card.year)}
      leading={<Cover title={card} width={44} />}
      footer={<Button label="Save" onPress={() => void save()} />}
      onClose={leave}
    >
      <Column gap="lg">
        {entry.status === 'watched' && (
          <Controller
            control={control}
            name="watchedOn"
            render={({ field, fieldState }) => (
              <DateField
                label="Watched on"
                value={field.value || undefined}
                max={latestDay}
                error={fieldState.error?.message}
                onChange={(day) => field.onChange(day ?? '')}
              />
            )}
          />
        )}
        <Controller
          control={control}
          name="note"
          render={({ field, fieldState }) => (
            <TextField
              multiline
              label="Private note"
              hint={`Only you can see this · ${field.value.length} / ${MAX_PRIVATE_NOTE_LENGTH}`}
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
            />
          )}
        />
      </Column>
    </Sheet>
  );
}
