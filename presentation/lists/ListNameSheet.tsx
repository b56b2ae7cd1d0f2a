import { useState, type ReactNode } from 'react';
import { MAX_LIST_NAME_LENGTH, type NamedList } from '@/domain/entities/namedList';
import { listNameSchema } from '@/domain/policies/library/listName';
import { maxLists } from '@/domain/policies/listLimits';
import { Button } from '../components/Button';
import { QuestionSheet } from '../components/sheet/QuestionSheet';
import { Sheet } from '../components/sheet/Sheet';
import { TextField } from '../components/TextField';
import { useViewer } from '../di/ViewerContext';
import { useWatchable } from '../hooks/useWatchable';
import { useIsPremium } from '../premium/useIsPremium';

interface Props {
  /** Left out for a new list. */
  renaming?: NamedList;
  onSave: (name: string) => void;
  onClose: () => void;
}

export function ListNameSheet({ renaming, onSave, onClose }: Props): ReactNode {
  const lists = useWatchable(useViewer().store.lists);
  const allowed = maxLists(useIsPremium());
  const savedName = renaming?.name ?? '';
  const [typed, setTyped] = useState(savedName);
  const [error, setError] = useState<string>();
  const [leaving, setLeaving] = useState(false);
  const needsPremium = !renaming && lists.length >= allowed;

  function submit(): void {
    const otherNames = lists.filter(({ id }) => id !== renaming?.id).map(({ name }) => name);
    const checked = listNameSchema(otherNames).safeParse(typed);
    if (!checked.success) return setError(checked.error.issues[0]?.message);
    onClose();
    onSave(checked.data);
  }

  if (leaving) {
    return (
      <QuestionSheet
        title="Discard this name?"
        message="What you typed has not been saved."
        yesLabel="Discard"
        noLabel="Keep editing"
        destructive
        onYes={onClose}
        onNo={() => setLeaving(false)}
      />
    );
  }
  return (
    <Sheet
      title={renaming ? 'Rename list' : 'New list'}
      subtitle={needsPremium ? `More than ${allowed} lists needs Premium.` : undefined}
      onClose={() => (typed.trim() && typed !== savedName ? setLeaving(true) : onClose())}
      footer={<Button label={renaming ? 'Save' : 'Create list'} onPress={submit} />}
    >
      <TextField
        label="List name"
        placeholder="Rainy Sundays"
        hint={`${typed.length} / ${MAX_LIST_NAME_LENGTH} · Friends can see your lists.`}
        error={error}
        value={typed}
        onChangeText={(text) => {
          setError(undefined);
          setTyped(text);
        }}
        onSubmitEditing={submit}
        autoFocus
        selectTextOnFocus={typed === savedName}
        enterKeyHint="done"
      />
    </Sheet>
  );
}
