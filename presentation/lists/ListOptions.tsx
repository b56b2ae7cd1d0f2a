import pencil from 'ionicons/dist/svg/create-outline.svg';
import more from 'ionicons/dist/svg/ellipsis-horizontal.svg';
import trash from 'ionicons/dist/svg/trash-outline.svg';
import { useState, type ReactNode } from 'react';
import type { NamedList } from '@/domain/entities/namedList';
import { exceededLimit } from '@/domain/policies/listLimits';
import { countOf } from '@/domain/policies/wording';
import { IconButton } from '../components/IconButton';
import { MenuRow } from '../components/MenuRow';
import { QuestionSheet } from '../components/sheet/QuestionSheet';
import { Sheet } from '../components/sheet/Sheet';
import { useViewer } from '../di/ViewerContext';
import { useSelected } from '../hooks/useWatchable';
import { useIsPremium } from '../premium/useIsPremium';
import { ListNameSheet } from './ListNameSheet';
import { useListActions } from './useListActions';

interface Props {
  list: NamedList;
  size: number;
  onDeleted: () => void;
}

export function ListOptions({ list, size, onDeleted }: Props): ReactNode {
  const { rename, discard } = useListActions();
  const lists = useSelected(useViewer().store.lists, (all) => all.length);
  const isPremium = useIsPremium();
  const [step, setStep] = useState<'menu' | 'rename' | 'confirm'>();
  const close = (): void => setStep(undefined);
  const undoNeedsPremium = exceededLimit({ lists, items: size }, isPremium) !== undefined;

  function deleteList(): void {
    close();
    onDeleted();
    discard(list);
  }

  return (
    <>
      <IconButton icon={more} label="List options" onPress={() => setStep('menu')} />
      {step === 'menu' && (
        <Sheet title={list.name} subtitle={countOf(size, 'title')} onClose={close}>
          <MenuRow icon={pencil} label="Rename" onPress={() => setStep('rename')} />
          <MenuRow
            icon={trash}
            label="Delete list"
            tone="danger"
            onPress={() => (undoNeedsPremium ? setStep('confirm') : deleteList())}
          />
        </Sheet>
      )}
      {step === 'rename' && (
        <ListNameSheet renaming={list} onSave={(name) => rename(list, name)} onClose={close} />
      )}
      {step === 'confirm' && (
        <QuestionSheet
          title={`Delete ${list.name}?`}
          message="You are past the free limits, so bringing it back would need Premium. Its titles keep their status in your library."
          yesLabel="Delete list"
          destructive
          onYes={deleteList}
          onNo={close}
        />
      )}
    </>
  );
}
