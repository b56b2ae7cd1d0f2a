import type { TextFile } from '@/domain/services/FileTransfer';
import { showToast } from '../components/toast/toast';
import { usePorts } from '../di/AppPorts';

export function useSaveFile(): (file: TextFile) => void {
  const { fileTransfer } = usePorts();
  return (file) => {
    fileTransfer
      .saveFile(file)
      .catch(() => showToast('The file could not be saved. Free some space and try again.'));
  };
}
