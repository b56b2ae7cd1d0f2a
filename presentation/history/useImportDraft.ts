import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import type { TitleCard } from '@/domain/entities/title';
import { classifyRows, type ClassifiedRows, type Selections } from '@/domain/history/classifyRows';
import type { Destination, HistoryFile } from '@/domain/history/historyFile';
import { planImport, type ImportPlan } from '@/domain/history/planImport';
import { summarizeImport, type ImportSummary } from '@/domain/history/summarizeImport';
import { useViewer } from '../di/ViewerContext';
import { useWatchable } from '../hooks/useWatchable';
import { useIsPremium } from '../premium/useIsPremium';
import { useWatchContext } from '../watch/WatchContextProvider';
import type { MatchedHistory } from './useHistoryLoader';

export interface ImportDraft {
  files: HistoryFile[];
  selections: Selections;
  rows: ClassifiedRows;
  plan: ImportPlan;
  summary: ImportSummary;
  setDestination: (file: HistoryFile, destination: Destination) => void;
  selectTitles: (selected: [titleKey: string, card: TitleCard | null][]) => void;
  toggleList: (listKey: string) => void;
}

/** The import as the viewer has adjusted it, planned against their current data. Writes nothing. */
export function useImportDraft(history: MatchedHistory): ImportDraft {
  const { store } = useViewer();
  const { context } = useWatchContext();
  const isPremium = useIsPremium();
  const entries = useWatchable(store.entries);
  const lists = useWatchable(store.lists);
  const listItems = useWatchable(store.listItems);
  const subscriptions = useWatchable(store.subscriptions);
  const hiddenTitles = useWatchable(store.hiddenTitles);
  const [now] = useState(store.now);
  const [files, setFiles] = useState(history.files);
  const [selections, setSelections] = useState<Selections>(new Map());
  const [deselectedListKeys, setDeselectedListKeys] = useState<string[]>([]);

  const rows = classifyRows(files, history.matches, selections);
  const plan = planImport(files, rows.matched, {
    entries,
    lists,
    listItems,
    subscriptions,
    hiddenTitles,
    isPremium,
    deselectedListKeys,
    now,
  });
  return {
    files,
    selections,
    rows,
    plan,
    summary: summarizeImport(plan, rows.cards, context),
    setDestination: (file, destination) =>
      setFiles(files.map((each) => (each === file ? { ...file, destination } : each))),
    selectTitles: (selected) => setSelections((previous) => new Map([...previous, ...selected])),
    toggleList: (listKey) => setDeselectedListKeys((previous) => xor(previous, [listKey])),
  };
}
