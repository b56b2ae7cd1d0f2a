import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { historyCalls } from '@/domain/calls/historyCalls';
import type { History } from '@/domain/history/historyFile';
import { matchHistory, type TitleMatches } from '@/domain/history/matchHistory';
import { readHistory } from '@/domain/history/read/readHistory';
import type { PickedFile } from '@/domain/services/FileTransfer';
import { showToast } from '../components/toast/toast';
import { usePorts } from '../di/AppPorts';
import { callQuery } from '../hooks/useCall';
import { useWatchContext } from '../watch/WatchContextProvider';

/** The part of the progress bar that reading the files accounts for. */
const READING_FRACTION = 0.25;

export interface MatchedHistory extends History {
  matches: TitleMatches;
}

interface HistoryLoader {
  history: MatchedHistory | undefined;
  /** From 0 to 1 while files are being read and matched. */
  progress: number | undefined;
  error: Error | null;
  pickFiles: () => void;
  retry: () => void;
  reset: () => void;
}

export function useHistoryLoader(): HistoryLoader {
  const { backend, fileTransfer } = usePorts();
  const { country } = useWatchContext().context;
  const queries = useQueryClient();
  const [progress, setProgress] = useState(0);
  // Makes the function load the catalogue and index its names while the viewer finds their file.
  const warmUpQuery = callQuery(backend, historyCalls.matchTitles, {
    country,
    titles: [{ name: '' }],
  });
  useQuery(warmUpQuery);

  const loading = useMutation({
    gcTime: 0,
    async mutationFn(pickedFiles: PickedFile[]): Promise<MatchedHistory> {
      setProgress(0);
      const history = await readHistory(pickedFiles);
      const onProgress = (fraction: number): void =>
        setProgress(READING_FRACTION + fraction * (1 - READING_FRACTION));
      onProgress(0);
      // A call that overlaps the warm-up can start a second cold instance.
      await queries.prefetchQuery(warmUpQuery);
      const matches = await matchHistory(history.files, { backend, country, onProgress });
      return { ...history, matches };
    },
  });

  function loadFiles(pickedFiles: PickedFile[] = []): void {
    if (pickedFiles.length > 0) loading.mutate(pickedFiles);
  }

  return {
    history: loading.data,
    progress: loading.isPending ? progress : undefined,
    error: loading.error,
    pickFiles() {
      fileTransfer.pickFiles().then(loadFiles, () => showToast('That file could not be opened.'));
    },
    retry: () => loadFiles(loading.variables),
    reset: loading.reset,
  };
}
